import { planAuditEvent } from "../audit/auditEvent.js";
import { noteSchema, parseInput, reasonSchema } from "../fieldSchemas.js";
import { assertPositiveRupiah } from "../money.js";
import { planCreate, planUpdate } from "../writes.js";
import { describeCashOut } from "./auditEvents.js";
import { formatDropId, planCashDrop } from "./cashDrop.js";
import { assertOpenCashSession, assertSufficientCash } from "./cashSession.js";

export function createMovement({ id: sessionId, branchId, staffId, staffName }, movement) {
  return { branchId, sessionId, staffId, staffName, ...movement };
}

/** Adds `movement`, `{ id, amountIdr, reason, dropId, createdAt }`, to `cashSession` without checks. */
export function planMovementWrites(cashSession, movement) {
  const { id, ...fields } = createMovement(cashSession, movement);
  return [
    planUpdate(
      `cashSessions/${cashSession.id}`,
      { lastEntryId: id },
      { movementsIdr: fields.amountIdr },
    ),
    planCreate(`cashMovements/${id}`, fields),
  ];
}

/**
 * Returns the writes of a movement in `staff`'s open `cashSession`. `amountIdr` is negative for cash
 * out, which is a cash drop with `isDrop`, and otherwise an audit event.
 */
export function planCashMovement({ cashSession, staff }, input, at) {
  const { saveId: id, amountIdr, isDrop = false } = input;
  const reason = parseInput(isDrop ? noteSchema : reasonSchema, input.reason);
  assertPositiveRupiah(isDrop ? -amountIdr : Math.abs(amountIdr));
  assertOpenCashSession(cashSession, staff, cashSession?.branchId);
  assertSufficientCash(cashSession, { movementsIdr: cashSession.movementsIdr + amountIdr });

  const dropId = isDrop ? formatDropId("movement", id) : null;
  const movement = { id, staffName: staff.name, amountIdr, reason, dropId, createdAt: at };
  const writes = planMovementWrites(cashSession, movement);
  if (isDrop) {
    const drop = { source: "movement", sourceId: id, amountIdr: -amountIdr, note: reason, at };
    writes.push(planCashDrop(cashSession, drop));
  } else if (amountIdr < 0) {
    writes.push(planAuditEvent(describeCashOut(createMovement(cashSession, movement))));
  }
  return writes;
}
