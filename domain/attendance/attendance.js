// A shift is an Attendance record of kind "in". Its `clockOut` is null or `{ at, distanceM }`.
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
import { MINUTE_MS } from "../duration.js";
import { idSchema } from "../fieldSchemas.js";

export const MAX_LOG_SHIFT_COUNT = 1500;

const MAX_ACCURACY_M = 80;
const MAX_SHIFT_DURATION_MS = 16 * 60 * MINUTE_MS;

export const attendanceSchema = coordinatesSchema.extend({
  attendanceId: idSchema,
  kind: z.enum(["in", "out"]),
  branchId: idSchema,
  accuracyM: z.int().nonnegative(),
  isMocked: z.boolean(),
});

/** Returns "closed", "open", or "incomplete" for a forgotten clock-out. */
export function getShiftStatus(shift, now) {
  if (shift.clockOut) return "closed";
  return shift.isSuperseded || now - shift.at > MAX_SHIFT_DURATION_MS ? "incomplete" : "open";
}

export function canClockOut(lastShift, now) {
  return Boolean(lastShift) && getShiftStatus(lastShift, now) === "open";
}

/** An open shift from an earlier date may be a night shift or a forgotten one, so both are allowed. */
export function canClockIn(lastShift, now, timeZone) {
  return (
    !canClockOut(lastShift, now) ||
    getBusinessDate(lastShift.at, timeZone) < getBusinessDate(now, timeZone)
  );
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

/** Checks a clock-in or clock-out, and returns `distanceM`: null when `branch` has no coordinates. */
export function validateAttendance({ kind, position, branch, lastShift, now }) {
  if (position.isMocked) throw new DomainError("attendance/mocked", "position.isMocked is true");
  if (kind === "out" && !canClockOut(lastShift, now)) {
    throw new DomainError("attendance/not-clocked-in", "lastShift is missing or not open");
  }
  if (kind === "in" && !canClockIn(lastShift, now, branch.timeZone)) {
    throw new DomainError("attendance/already-clocked-in", `shift ${lastShift.id} is open`);
  }
  const distanceM = getCoordinates(branch) && calculateDistance(branch, position);
  if (kind === "in") assertInsideGeofence(branch, { distanceM, accuracyM: position.accuracyM });
  return distanceM;
}

/** Returns milliseconds, rounded down to minutes so that totals equal the sum of the listed rows. */
export function getShiftDuration({ at, clockOut }) {
  return clockOut ? Math.floor((clockOut.at - at) / MINUTE_MS) * MINUTE_MS : 0;
}

/** Returns one total for each staff member, longest first. Only closed shifts add time. */
export function summarizeShifts(shifts, { now, timeZone }) {
  return [...groupBy(shifts, (shift) => shift.staffId)]
    .map(([staffId, staffShifts]) => ({
      staffId,
      staffName: staffShifts[0].staffName,
      durationMs: sumBy(staffShifts, getShiftDuration),
      dayCount: new Set(staffShifts.map(({ at }) => getBusinessDate(at, timeZone))).size,
      incompleteCount: staffShifts.filter((shift) => getShiftStatus(shift, now) === "incomplete")
        .length,
    }))
    .sort((first, second) => second.durationMs - first.durationMs);
}
