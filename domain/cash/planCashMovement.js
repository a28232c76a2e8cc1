import { planAuditEvent } from "../audit/auditEvent.js";
import { noteSchema, parseInput, reasonSchema } from "../fieldSchemas.js";
import { assertPositiveRupiah } from "../money.js";
import { planCreate, planUpdate } from "../writes.js";
import { describeCashOut } from "./auditEvents.js";
import { formatDropId, planCashDrop } from "./cashDrop.js";
import { assertOpenCashSession, assertSufficientCash } from "./cashSession.js";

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

  const movement = {
    branchId: cashSession.branchId,
    sessionId: cashSession.id,
    staffId: staff.id,
    staffName: staff.name,
    amountIdr,
    reason,
    dropId: isDrop ? formatDropId("movement", id) : null,
    createdAt: at,
  };
  const writes = [
    planUpdate(`cashSessions/${cashSession.id}`, { lastEntryId: id }, { movementsIdr: amountIdr }),
    planCreate(`cashMovements/${id}`, movement),
  ];
  if (isDrop) {
    const drop = { source: "movement", sourceId: id, amountIdr: -amountIdr, note: reason, at };
    writes.push(planCashDrop(cashSession, drop));
  } else if (amountIdr < 0) {
    writes.push(planAuditEvent(describeCashOut({ ...movement, id })));
  }
  return writes;
}
