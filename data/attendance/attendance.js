import { limit, orderBy, query, where } from "firebase/firestore";
import { MAX_LOG_SHIFT_COUNT, MAX_SHIFT_DURATION_MS } from "../../domain/attendance/attendance.js";
import { getPeriodRange } from "../../domain/businessDate.js";
import { DAY_MS } from "../../domain/duration.js";
import { callOperation } from "../callOperation.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

const MISSED_CLOCK_OUT_LIMIT = 3;
const MISSED_CLOCK_OUT_WINDOW_MS = 7 * DAY_MS;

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

export function queryLastOwnShift(client) {
  return query(queryOwnShifts(client), where("isVoided", "==", false), limit(1));
}

/**
 * Covers `period` in each of `timeZones`. A null `branchId` is all branches. One record beyond
 * MAX_LOG_SHIFT_COUNT tells the caller that the result is truncated.
 */
export function queryBranchShifts(client, { branchId, period, timeZones }) {
  const ranges = timeZones.map((timeZone) => getPeriodRange(period, timeZone));
  return queryShifts(
    client,
    ...whereEqualUnlessNull("branchId", branchId),
    where("at", ">=", new Date(Math.min(...ranges.map(({ start }) => start)))),
    where("at", "<", new Date(Math.max(...ranges.map(({ end }) => end)))),
    limit(MAX_LOG_SHIFT_COUNT + 1),
  );
}

/** Returns the newest shifts of the week before `nowMs` that can no longer be clocked out. */
export function queryMissedClockOuts(client, { branchId, nowMs }) {
  return queryShifts(
    client,
    ...whereEqualUnlessNull("branchId", branchId),
    where("clockOut", "==", null),
    where("isVoided", "==", false),
    where("at", ">=", new Date(nowMs - MISSED_CLOCK_OUT_WINDOW_MS)),
    where("at", "<", new Date(nowMs - MAX_SHIFT_DURATION_MS)),
    limit(MISSED_CLOCK_OUT_LIMIT),
  );
}

/** `input` matches `attendanceSchema`. Returns `{ distanceM }`. */
export function recordAttendance(client, input) {
  return callOperation(client, "attendance", "recordAttendance", input);
}

export function addShift(client, input) {
  return callOperation(client, "attendance", "addShift", input);
}

export function editShift(client, input) {
  return callOperation(client, "attendance", "editShift", input);
}

export function voidShift(client, input) {
  return callOperation(client, "attendance", "voidShift", input);
}
