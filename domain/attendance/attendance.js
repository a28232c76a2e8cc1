// A shift is an Attendance record of kind "in". Its `clockOut` is null or `{ at, distanceM }`.
// A shift with `isVoided` counts nowhere. shiftCorrection.js describes its `corrections`.
import { z } from "zod";
import { getBusinessDate } from "../businessDate.js";
import { groupBy, sumBy } from "../collections.js";
import {
  calculateDistance,
  coordinatesSchema,
  formatDistance,
  getCoordinates,
} from "../coordinates.js";
import { DomainError } from "../DomainError.js";
import { HOUR_MS, MINUTE_MS } from "../duration.js";
import { idSchema } from "../fieldSchemas.js";

export const MAX_LOG_SHIFT_COUNT = 1500;
export const MAX_SHIFT_DURATION_MS = 16 * HOUR_MS;
export const INITIAL_SHIFT_FIELDS = {
  clockOut: null,
  isSuperseded: false,
  isVoided: false,
  corrections: [],
};

const MAX_ACCURACY_M = 80;
const MIN_USUAL_DURATION_MS = 5 * MINUTE_MS;
const MAX_USUAL_DURATION_MS = 12 * HOUR_MS;

export const attendanceSchema = coordinatesSchema.extend({
  attendanceId: idSchema,
  kind: z.enum(["in", "out"]),
  branchId: idSchema,
  accuracyM: z.int().nonnegative(),
  isMocked: z.boolean(),
  isConfirmed: z.boolean().default(false),
});

/** Returns "voided", "closed", "open", or "incomplete" for a forgotten clock-out. */
export function getShiftStatus(shift, now) {
  if (shift.isVoided) return "voided";
  if (shift.clockOut) return "closed";
  return shift.isSuperseded || now - shift.at > MAX_SHIFT_DURATION_MS ? "incomplete" : "open";
}

export function canClockOut(lastShift, now) {
  return Boolean(lastShift) && getShiftStatus(lastShift, now) === "open";
}

export function isFromEarlierDate(shift, now, timeZone) {
  return getBusinessDate(shift.at, timeZone) < getBusinessDate(now, timeZone);
}

/** An open shift from an earlier date may be a night shift or a forgotten one, so both are allowed. */
export function canClockIn(lastShift, now, timeZone) {
  return !canClockOut(lastShift, now) || isFromEarlierDate(lastShift, now, timeZone);
}

/** Returns false for staff who have clocked in today, or who are probably on a night shift. */
export function shouldOfferClockIn(lastShift, now, timeZone) {
  if (!lastShift) return true;
  const isWorking = canClockOut(lastShift, now) && now - lastShift.at <= MAX_USUAL_DURATION_MS;
  return !isWorking && isFromEarlierDate(lastShift, now, timeZone);
}

function assertInsideGeofence(branch, { distanceM, accuracyM }) {
  if (distanceM === null) {
    throw new DomainError("attendance/no-coordinates", `branch ${branch.id} has no coordinates`);
  }
  if (accuracyM > MAX_ACCURACY_M) {
    throw new DomainError(
      "attendance/inaccurate",
      `accuracyM ${accuracyM} exceeds ${MAX_ACCURACY_M}`,
      {
        accuracy: formatDistance(accuracyM),
      },
    );
  }
  if (distanceM > branch.geofenceM) {
    throw new DomainError(
      "attendance/outside-geofence",
      `distanceM ${distanceM} exceeds geofenceM ${branch.geofenceM}`,
      { distance: formatDistance(distanceM), geofence: formatDistance(branch.geofenceM) },
    );
  }
}

/** A very short shift is usually a second tap, and a very long one a forgotten clock-out. */
function assertUsualDuration({ id, at }, now) {
  const details = { durationMs: getShiftDuration({ at, clockOut: { at: now } }) };
  const message = `shift ${id} has durationMs ${details.durationMs}, and isConfirmed is false`;
  if (now - at <= MIN_USUAL_DURATION_MS)
    throw new DomainError("attendance/short-shift", message, details);
  if (now - at > MAX_USUAL_DURATION_MS)
    throw new DomainError("attendance/long-shift", message, details);
}

/** Checks a clock-in or clock-out, and returns `distanceM`: null when `branch` has no coordinates. */
export function validateAttendance({ kind, position, branch, lastShift, now, isConfirmed }) {
  if (position.isMocked) throw new DomainError("attendance/mocked", "position.isMocked is true");
  if (kind === "out" && !canClockOut(lastShift, now)) {
    throw new DomainError("attendance/not-clocked-in", "lastShift is missing or not open");
  }
  if (kind === "out" && !isConfirmed) assertUsualDuration(lastShift, now);
  if (kind === "in" && !canClockIn(lastShift, now, branch.timeZone)) {
    throw new DomainError("attendance/already-clocked-in", `shift ${lastShift.id} is open`);
  }
  const distanceM = getCoordinates(branch) && calculateDistance(branch, position);
  if (kind === "in") assertInsideGeofence(branch, { distanceM, accuracyM: position.accuracyM });
  return distanceM;
}

export function truncateToMinute(date) {
  return new Date(Math.floor(date / MINUTE_MS) * MINUTE_MS);
}

/** Returns the milliseconds between the two times as they are shown, without their seconds. */
export function getShiftDuration({ at, clockOut }) {
  return clockOut ? truncateToMinute(clockOut.at) - truncateToMinute(at) : 0;
}

/** Returns one total for each staff member, longest first. Only closed shifts add time. */
export function summarizeShifts(shifts, { now, getTimeZone }) {
  const getDate = ({ at, branchId }) => getBusinessDate(at, getTimeZone(branchId));
  const validShifts = shifts.filter((shift) => !shift.isVoided);
  return [...groupBy(validShifts, (shift) => shift.staffId)]
    .map(([staffId, staffShifts]) => ({
      staffId,
      staffName: staffShifts[0].staffName,
      durationMs: sumBy(staffShifts, getShiftDuration),
      dayCount: new Set(staffShifts.map(getDate)).size,
      incompleteCount: staffShifts.filter((shift) => getShiftStatus(shift, now) === "incomplete")
        .length,
    }))
    .sort((first, second) => second.durationMs - first.durationMs);
}
