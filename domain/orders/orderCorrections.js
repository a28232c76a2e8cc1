import { DomainError } from "../DomainError.js";
import { createStaffStamp } from "../stamp.js";

// An order document holds its corrections, and every list downloads it.
const MAX_CORRECTION_COUNT = 50;

/**
 * Returns the order fields that append a correction to the history of `records.order`. The `kind` of
 * `details` is "correction", "customerChange", "writeOff" or "writeOffReversal", and is also that of
 * its audit event.
 */
export function appendCorrection({ staff, order }, { saveId, reason }, { at, ...details }) {
  if (Object.keys(order.corrections).length >= MAX_CORRECTION_COUNT) {
    throw new DomainError(
      "order/too-many-corrections",
      `order ${order.code} has ${MAX_CORRECTION_COUNT} corrections`,
      { maxCount: MAX_CORRECTION_COUNT },
    );
  }
  const correction = { ...createStaffStamp(staff, at), ...details, reason };
  return { lastCorrectionId: saveId, corrections: { ...order.corrections, [saveId]: correction } };
}

export function assertExpectedRevision({ code, revision, totalIdr, paidIdr }, expectedRevision) {
  if (revision === expectedRevision) return;
  throw new DomainError(
    "order/revision-changed",
    `order ${code} has revision ${revision}, not expectedRevision ${expectedRevision}`,
    { revision, totalIdr, paidIdr },
  );
}

/** Whether `saveError` reports a revision after that of `order`. */
export function isRevisionOutdated(order, saveError) {
  return (
    saveError?.code === "order/revision-changed" && order.revision < saveError.details.revision
  );
}
