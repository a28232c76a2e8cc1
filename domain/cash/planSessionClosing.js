import { DomainError } from "../DomainError.js";
import { planUpdate } from "../writes.js";
import { planCashDrop, planCashRemainder } from "./cashDrop.js";
import { calculateVariance } from "./cashSession.js";

/**
 * Returns the writes that close `cashSession`. Of the counted cash, `remainderIdr` waits for a later
 * opening, and the rest is a cash drop. The caller deletes the session's lock.
 */
export function planSessionClosing({ cashSession, staff }, input, at) {
  const { closingCountIdr, remainderIdr, closingNote, expectedVarianceIdr } = input;
  const { id } = cashSession;
  const varianceIdr = calculateVariance(cashSession, closingCountIdr);
  if (varianceIdr !== (expectedVarianceIdr ?? varianceIdr)) {
    throw new DomainError(
      "cash-session/variance-changed",
      `varianceIdr ${varianceIdr} differs from expectedVarianceIdr ${expectedVarianceIdr}`,
    );
  }

  const writes = [
    planUpdate(`cashSessions/${id}`, {
      status: "closed",
      closingCountIdr,
      remainderIdr,
      varianceIdr,
      closingNote,
      closedById: staff.id,
      closedByName: staff.name,
      closedAt: at,
    }),
  ];
  if (remainderIdr > 0) writes.push(planCashRemainder(cashSession, remainderIdr, at));
  if (remainderIdr < closingCountIdr) {
    const amountIdr = closingCountIdr - remainderIdr;
    writes.push(planCashDrop(cashSession, { source: "closing", sourceId: id, amountIdr, at }));
  }
  return writes;
}
