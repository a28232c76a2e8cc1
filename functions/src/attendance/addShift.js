import { INITIAL_SHIFT_FIELDS } from "../../../domain/attendance/attendance.js";
import {
  hasSameTimes,
  newShiftSchema,
  toShiftTimeFields,
} from "../../../domain/attendance/shiftCorrection.js";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { readCurrentStaff } from "../staff/staffRecords.js";
import { getAttendanceCollection, validateShift, writeCorrectedShift } from "./shifts.js";

/** Adds a shift in the staff member's branch. Repeating the same input changes nothing. */
export const addShift = defineOperation(
  { schema: newShiftSchema, roles: OWNER_ROLES },
  ({ shiftId, staffId, times, reason }, { staff: owner }) =>
    firestore.runTransaction(async (transaction) => {
      const staff = await readCurrentStaff(transaction, owner.businessId, staffId);
      const shift = {
        ...INITIAL_SHIFT_FIELDS,
        ...toShiftTimeFields(times),
        id: shiftId,
        kind: "in",
        staffId,
        staffName: staff.name,
        branchId: staff.branchId,
        lat: null,
        lng: null,
        accuracyM: null,
        distanceM: null,
      };
      const savedShift = toRecord(
        await transaction.get(getAttendanceCollection(owner.businessId).doc(shiftId)),
      );
      if (savedShift?.staffId === staffId && hasSameTimes(savedShift, shift)) return;
      if (savedShift)
        throw new DomainError("attendance/shift-changed", `shift ${shiftId} has other values`);

      await validateShift(transaction, owner.businessId, shift);
      const correction = { id: shiftId, kind: "added", reason, previousTimes: null };
      await writeCorrectedShift(transaction, { owner, shift, correction });
    }),
);
