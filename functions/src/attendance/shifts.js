import {
  assertValidShift,
  getShiftTimes,
  hasSameTimes,
} from "../../../domain/attendance/shiftCorrection.js";
import { getBusinessDate } from "../../../domain/businessDate.js";
import { DomainError } from "../../../domain/DomainError.js";
import { DAY_MS } from "../../../domain/duration.js";
import { toRecord } from "../../../domain/record.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { writeAuditEvent } from "../audit/writeAuditEvents.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { writeRecheckDates } from "../wages/writeRecheckDates.js";

const AUDIT_KINDS = { added: "shiftAddition", edited: "shiftEdit", voided: "shiftVoid" };

export function getAttendanceCollection(businessId) {
  return getBusinessReference(businessId).collection("attendance");
}

/** Returns the staff member's shifts that are not voided, newest first. */
export function queryStaffShifts(businessId, staffId) {
  return getAttendanceCollection(businessId)
    .where("kind", "==", "in")
    .where("staffId", "==", staffId)
    .where("isVoided", "==", false)
    .orderBy("at", "desc");
}

export async function validateShift(transaction, businessId, shift) {
  const { docs } = await transaction.get(
    queryStaffShifts(businessId, shift.staffId)
      .where("at", ">", new Date(shift.at.getTime() - DAY_MS))
      .where("at", "<", new Date(shift.at.getTime() + DAY_MS)),
  );
  const otherShifts = docs.map(toRecord).filter(({ id }) => id !== shift.id);
  assertValidShift(shift, { otherShifts, now: new Date() });
}

/** Stores `shift` with `owner`'s `correction` appended, and that correction's audit event. */
export async function writeCorrectedShift(
  transaction,
  { owner, shift: { id, ...shift }, correction },
) {
  const { businessId } = owner;
  const branch = await transaction.get(
    getBusinessReference(businessId).collection("branches").doc(shift.branchId),
  );
  const stamp = createStaffStamp(owner, new Date());
  const getDate = ({ at }) => getBusinessDate(at, branch.get("timeZone"));
  const dates = [shift, correction.previousTimes].filter(Boolean).map(getDate);

  writeRecheckDates(transaction, { businessId, staffId: shift.staffId, dates });
  transaction.set(getAttendanceCollection(businessId).doc(id), {
    ...shift,
    corrections: [...shift.corrections, { ...correction, ...stamp }],
  });
  writeAuditEvent(transaction, businessId, {
    sourceId: correction.id,
    kind: AUDIT_KINDS[correction.kind],
    group: "other",
    stamp,
    branchId: shift.branchId,
    reason: correction.reason,
    subject: shift.staffName,
    attendanceDate: getDate(shift),
  });
}

/** Applies `getChanges(shift)` to a stored shift. A repeated `correctionId` changes nothing. */
export function commitShiftCorrection({ owner, kind, input, getChanges }) {
  const { correctionId, shiftId, expectedCorrectionCount, reason } = input;

  return firestore.runTransaction(async (transaction) => {
    const savedShift = toRecord(
      await transaction.get(getAttendanceCollection(owner.businessId).doc(shiftId)),
    );
    if (savedShift?.kind !== "in")
      throw new DomainError("input/invalid", `shiftId ${shiftId} is not a shift`);
    const shift = { ...savedShift, ...getChanges(savedShift) };
    const isRepeat =
      savedShift.corrections.at(-1)?.id === correctionId && hasSameTimes(savedShift, shift);
    if (isRepeat) return;
    if (savedShift.isVoided || savedShift.corrections.length !== expectedCorrectionCount) {
      throw new DomainError(
        "attendance/shift-changed",
        `shift ${shiftId} is voided or does not have ${expectedCorrectionCount} corrections`,
      );
    }

    if (!shift.isVoided) await validateShift(transaction, owner.businessId, shift);
    const correction = { id: correctionId, kind, reason, previousTimes: getShiftTimes(savedShift) };
    await writeCorrectedShift(transaction, { owner, shift, correction });
  });
}
