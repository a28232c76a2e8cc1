import {
  attendanceSchema,
  INITIAL_SHIFT_FIELDS,
  validateAttendance,
} from "../../../domain/attendance/attendance.js";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { ALL_ROLES, assertBranchAccess } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { getAttendanceCollection, queryStaffShifts } from "./shifts.js";

async function readLastShift(transaction, { id, businessId }) {
  const { docs } = await transaction.get(queryStaffShifts(businessId, id).limit(1));
  return docs.length > 0 ? toRecord(docs[0]) : null;
}

async function readBranch(transaction, business, branchId) {
  const branch = toRecord(await transaction.get(business.collection("branches").doc(branchId)));
  if (!branch) throw new DomainError("access/branch", `branchId ${branchId} does not exist`);
  return branch;
}

/** Clocks the caller in or out at the server's time. A repeated `attendanceId` changes nothing. */
export const recordAttendance = defineOperation(
  { schema: attendanceSchema, roles: ALL_ROLES },
  ({ attendanceId, kind, branchId, isConfirmed, ...position }, { staff }) => {
    assertBranchAccess(staff, ALL_ROLES, branchId);
    const business = getBusinessReference(staff.businessId);
    const collection = getAttendanceCollection(staff.businessId);

    return firestore.runTransaction(async (transaction) => {
      const savedAttendance = toRecord(await transaction.get(collection.doc(attendanceId)));
      if (savedAttendance?.staffId === staff.id) return { distanceM: savedAttendance.distanceM };

      const lastShift = await readLastShift(transaction, staff);
      // A shift ends in the branch where it began.
      const shiftBranchId = kind === "out" && lastShift ? lastShift.branchId : branchId;
      const branch = await readBranch(transaction, business, shiftBranchId);
      const at = new Date();
      const distanceM = validateAttendance({
        kind,
        position,
        branch,
        lastShift,
        now: at,
        isConfirmed,
      });

      transaction.create(collection.doc(attendanceId), {
        staffId: staff.id,
        staffName: staff.name,
        branchId: branch.id,
        kind,
        lat: position.lat,
        lng: position.lng,
        accuracyM: position.accuracyM,
        distanceM,
        at,
        ...(kind === "in" && INITIAL_SHIFT_FIELDS),
      });
      if (lastShift && !lastShift.clockOut) {
        const changes = kind === "out" ? { clockOut: { at, distanceM } } : { isSuperseded: true };
        transaction.update(collection.doc(lastShift.id), changes);
      }
      return { distanceM };
    });
  },
);
