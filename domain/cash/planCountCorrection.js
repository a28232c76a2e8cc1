import { planAuditEvent } from "../audit/auditEvent.js";
import { DomainError } from "../DomainError.js";
import { formatRupiah } from "../money.js";
import { createStaffStamp } from "../stamp.js";
import { describeOpeningCorrection, describeVarianceCorrection } from "./auditEvents.js";
import {
  getCorrectedCount,
  listCorrectableFields,
  planCorrectionWrite,
  sumVarianceDeltas,
} from "./cashCorrection.js";
import { assertSufficientCash } from "./cashSession.js";
import { planMovementWrites } from "./planCashMovement.js";
import { planCountedCashChange } from "./planCountedCashChange.js";

function planOpeningChange(records, change) {
  const { cashSession } = records;
  const { sourceId: id, deltaIdr, reason, at } = change;
  const auditWrite = planAuditEvent(describeOpeningCorrection(records, change));
  if (cashSession.status === "closed") {
    const varianceChange = { ...change, deltaIdr: -deltaIdr };
    return [auditWrite, planAuditEvent(describeVarianceCorrection(records, varianceChange))];
  }
  assertSufficientCash(cashSession, { movementsIdr: cashSession.movementsIdr + deltaIdr });
  const movement = { id, amountIdr: deltaIdr, reason, dropId: null, createdAt: at };
  return [auditWrite, ...planMovementWrites(cashSession, movement)];
}

function planClosingChange(records, change) {
  return [
    planAuditEvent({ ...describeVarianceCorrection(records, change), kind: "closingCorrection" }),
    ...planCountedCashChange(records, change),
  ];
}

/**
 * Returns the writes that correct a mistyped `field` of a session, and none for a repeat. `records`
 * is `{ staff, cashSession, correction }`, and those of `planCountedCashChange`.
 */
export function planCountCorrection(records, input, { sourceId, at }) {
  const { staff, cashSession, correction } = records;
  const { field, expectedIdr, amountIdr, reason } = input;
  if (!listCorrectableFields(cashSession, staff).includes(field)) {
    throw new DomainError(
      "cash-session/not-correctable",
      `staff ${staff.id} cannot correct ${field} of cash session ${cashSession.id}`,
    );
  }
  const previousIdr = getCorrectedCount(cashSession, correction, field);
  if (previousIdr === amountIdr) return [];
  if (previousIdr !== expectedIdr) {
    throw new DomainError(
      "cash-session/count-changed",
      `${field} ${previousIdr} differs from expectedIdr ${expectedIdr}`,
      { amountIdr: previousIdr },
    );
  }

  const isAfterClosing = cashSession.status === "closed";
  const countEntries = [
    { ...createStaffStamp(staff, at), field, previousIdr, amountIdr, isAfterClosing, reason },
  ];
  // The events name the session's staff member, so their subject names the correction's author.
  const subject = `${formatRupiah(previousIdr)} → ${formatRupiah(amountIdr)} · ${staff.name}`;
  const change = { sourceId, previousIdr, deltaIdr: amountIdr - previousIdr, subject, reason, at };
  const planChange = field === "openingIdr" ? planOpeningChange : planClosingChange;
  return [
    planCorrectionWrite(records, {
      countEntries,
      varianceDeltaIdr: sumVarianceDeltas(countEntries),
    }),
    ...planChange(records, change),
  ];
}
