// A session's own figures never change. `cashCorrections/{sessionId}` holds what corrects them, and
// does not exist until something does, so each `correction` below can be null.
import { sumBy } from "../collections.js";
import { planCreate, planUpdate } from "../writes.js";

/** The session's fields that a user types. */
export const COUNT_FIELDS = ["openingIdr", "closingCountIdr"];

/** An owner corrects either count. A cashier corrects the opening of their own open session. */
export function listCorrectableFields({ status, staffId }, staff) {
  if (staff.role === "owner") return status === "closed" ? COUNT_FIELDS : ["openingIdr"];
  return status === "open" && staffId === staff.id ? ["openingIdr"] : [];
}

/** An entry is `{ field, previousIdr, amountIdr, isAfterClosing, reason, staffId, staffName, at }`. */
export function listCountEntries(correction) {
  return correction?.countEntries ?? [];
}

export function getCorrectedCount(cashSession, correction, field) {
  const entries = listCountEntries(correction).filter((entry) => entry.field === field);
  return entries.at(-1)?.amountIdr ?? cashSession[field];
}

export function getNetVariance({ varianceIdr }, correction) {
  return varianceIdr + (correction?.varianceDeltaIdr ?? 0);
}

/** Returns the corrected opening cash less the corrected remainder that the session claimed. */
export function getNetOpeningDifference(cashSession, correction) {
  const claimedIdr = cashSession.claimedRemainder.amountIdr + (correction?.claimDeltaIdr ?? 0);
  return getCorrectedCount(cashSession, correction, "openingIdr") - claimedIdr;
}

/** An entry from before closing is a movement of the session, so its variance includes that. */
export function sumVarianceDeltas(countEntries) {
  return sumBy(
    countEntries.filter(({ isAfterClosing }) => isAfterClosing),
    ({ field, previousIdr, amountIdr }) =>
      field === "closingCountIdr" ? amountIdr - previousIdr : previousIdr - amountIdr,
  );
}

/** Returns the write that appends `countEntries` to `correction`, and adds the deltas to it. */
export function planCorrectionWrite({ cashSession, correction }, changes) {
  const { countEntries = [], varianceDeltaIdr = 0, claimDeltaIdr = 0 } = changes;
  const { id, branchId, staffId, openedAt } = cashSession;
  const path = `cashCorrections/${id}`;
  const fields = { countEntries: [...listCountEntries(correction), ...countEntries] };
  const deltas = { varianceDeltaIdr, claimDeltaIdr };
  return correction
    ? planUpdate(path, fields, deltas)
    : planCreate(path, { branchId, staffId, openedAt, ...fields, ...deltas });
}
