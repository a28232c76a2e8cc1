import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { DAY_MS } from "../duration.js";
import { noteSchema, rupiahSchema } from "../fieldSchemas.js";
import { planCreate } from "../writes.js";

/** A remainder that no opening claims within this time becomes a cash drop. */
export const REMAINDER_TTL_MS = 3 * DAY_MS;

export const DASHBOARD_DROP_COUNT = 2;

export const dropConfirmationSchema = z.object({
  receivedIdr: rupiahSchema,
  reason: noteSchema.default(""),
});

/** `source` is "movement", with the movement's id, or "closing" or "remainder", with the session's. */
export function formatDropId(source, sourceId) {
  return `${sourceId}-${source}`;
}

/** Returns the write of a pending drop, for which `cashSession`'s staff member is responsible. */
export function planCashDrop(cashSession, { source, sourceId, amountIdr, note = "", at }) {
  const { id: sessionId, branchId, staffId, staffName } = cashSession;
  return planCreate(`cashDrops/${formatDropId(source, sourceId)}`, {
    branchId,
    sessionId,
    staffId,
    staffName,
    source,
    amountIdr,
    note,
    status: "pending",
    receivedIdr: null,
    resolution: null,
    correctedSessionId: null,
    createdAt: at,
  });
}

export function planCashRemainder({ id, branchId, staffId, staffName }, amountIdr, leftAt) {
  return planCreate(`cashRemainders/${id}`, { branchId, staffId, staffName, amountIdr, leftAt });
}

/** An owner voids any drop. A cashier voids their own pending one while its session is open. */
export function isDropVoidable(cashDrop, cashSession, staff) {
  if (cashDrop.status === "voided") return false;
  if (staff.role === "owner") return true;
  return (
    cashDrop.status === "pending" && cashDrop.staffId === staff.id && cashSession.status === "open"
  );
}

/** Throws unless `cashDrop` is as the user saw it: `expectedReceivedIdr` is null for a pending one. */
export function assertDropUnchanged({ id, status, receivedIdr }, expectedReceivedIdr) {
  if (status === "voided") throw new DomainError("cash-drop/voided", `cash drop ${id} is voided`);
  if (receivedIdr !== expectedReceivedIdr) {
    throw new DomainError(
      "cash-drop/changed",
      `receivedIdr ${receivedIdr} differs from expectedReceivedIdr ${expectedReceivedIdr}`,
      { receivedIdr },
    );
  }
}
