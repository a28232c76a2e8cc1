import { getShiftDuration, getShiftStatus } from "../../domain/attendance/attendance.js";
import { getBusinessDate, toZonedMoment } from "../../domain/businessDate.js";
import { HOUR_MS } from "../../domain/duration.js";

const COLUMNS = ["date", "staff", "in", "inDistance", "out", "outDistance", "hours", "status"];

/** Returns CSV rows, oldest first, for `shifts` that are newest first. */
export function createAttendanceRows(shifts, { t, now, timeZone }) {
  // A spreadsheet reads a time only with a colon.
  const formatTime = (date) => toZonedMoment(date, timeZone).format("HH:mm");
  const rows = shifts.map((shift) => [
    getBusinessDate(shift.at, timeZone),
    shift.staffName,
    formatTime(shift.at),
    shift.distanceM,
    shift.clockOut && formatTime(shift.clockOut.at),
    shift.clockOut?.distanceM,
    shift.clockOut && Math.round((getShiftDuration(shift) / HOUR_MS) * 100) / 100,
    t(`attendance.statuses.${getShiftStatus(shift, now)}`),
  ]);
  return [COLUMNS.map((column) => t(`attendance.columns.${column}`)), ...rows.reverse()];
}
