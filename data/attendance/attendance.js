import { limit, orderBy, query, where } from "firebase/firestore";
import { MAX_LOG_SHIFT_COUNT } from "../../domain/attendance/attendance.js";
import { callOperation } from "../callOperation.js";
import { whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

function queryShifts(client, ...constraints) {
  return query(
    getBusinessCollection(client, "attendance"),
    where("kind", "==", "in"),
    orderBy("at", "desc"),
    ...constraints,
  );
}

export function queryOwnShifts(client) {
  return queryShifts(client, where("staffId", "==", client.userId));
}

/** One record beyond MAX_LOG_SHIFT_COUNT tells the caller that the result is truncated. */
export function queryBranchShifts(client, { branchId, period, timeZone }) {
  return queryShifts(
    client,
    where("branchId", "==", branchId),
    ...whereInPeriod("at", period, timeZone),
    limit(MAX_LOG_SHIFT_COUNT + 1),
  );
}

/** `input` matches `attendanceSchema`. Returns `{ distanceM }`. */
export function recordAttendance(client, input) {
  return callOperation(client, "attendance", "recordAttendance", input);
}
