// A closing divides its count into a remainder and a drop, so a corrected count corrects those too.
// Otherwise the mistyped amount would return as a shortage of the next opening or of the drop.
import { planAuditEvent } from "../audit/auditEvent.js";
import { planDelete, planUpdate } from "../writes.js";
import { describeDropAmountChange, describeOpeningCorrection } from "./auditEvents.js";
import { planCorrectionWrite } from "./cashCorrection.js";
import { planCashRemainder } from "./cashDrop.js";

function planDropChange(cashDrop, change) {
  if (change.deltaIdr === 0 || cashDrop.status === "voided") return [];
  const write = planUpdate(`cashDrops/${cashDrop.id}`, {}, { amountIdr: change.deltaIdr });
  if (cashDrop.status === "pending") return [write];
  return [write, planAuditEvent(describeDropAmountChange(cashDrop, change))];
}

/** Adds `change.deltaIdr` to the cash that a session left, in whichever record holds it now. */
export function planRemainderChange({ cashSession, remainder, remainderDrop, claimant }, change) {
  const { deltaIdr, at } = change;
  if (deltaIdr === 0) return [];
  if (remainderDrop) return planDropChange(remainderDrop, change);
  if (claimant) {
    return [
      planCorrectionWrite(claimant, { claimDeltaIdr: deltaIdr }),
      planAuditEvent({
        ...describeOpeningCorrection(claimant, { ...change, deltaIdr: -deltaIdr }),
        kind: "remainderCorrection",
      }),
    ];
  }
  if (!remainder) return deltaIdr > 0 ? [planCashRemainder(cashSession, deltaIdr, at)] : [];
  const path = `cashRemainders/${remainder.id}`;
  const amountIdr = remainder.amountIdr + deltaIdr;
  return [amountIdr > 0 ? planUpdate(path, { amountIdr }) : planDelete(path)];
}

/**
 * `records` is `{ cashSession, closingDrop, remainder, remainderDrop, claimant }`, where `claimant` is
 * the `{ cashSession, correction }` that claimed the remainder. All but the first can be null.
 * With a drop, the user typed the remainder, so the drop takes as much of the change as it can.
 */
export function planCountedCashChange(records, change) {
  const { cashSession, closingDrop } = records;
  const { previousIdr, deltaIdr } = change;
  const hasDrop = closingDrop !== null && closingDrop.status !== "voided";
  const getDropShare = (countIdr) =>
    hasDrop ? Math.max(countIdr - cashSession.remainderIdr, 0) : 0;
  const dropDeltaIdr = getDropShare(previousIdr + deltaIdr) - getDropShare(previousIdr);
  return [
    ...planDropChange(closingDrop, { ...change, deltaIdr: dropDeltaIdr }),
    ...planRemainderChange(records, { ...change, deltaIdr: deltaIdr - dropDeltaIdr }),
  ];
}
