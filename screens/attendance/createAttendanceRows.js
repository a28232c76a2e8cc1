import { getShiftDuration, getShiftStatus } from "../../domain/attendance/attendance.js";
import { getBusinessDate, toZonedMoment } from "../../domain/businessDate.js";
import { HOUR_MS } from "../../domain/duration.js";

const COLUMNS = [
  "date",
  "staff",
  "in",
  "inDistance",
  "out",
  "outDistance",
  "hours",
  "status",
  "branch",
  "correction",
];

function createRow(shift, { t, now, getBranch }) {
  const { name: branchName, timeZone } = getBranch(shift.branchId);
  const status = getShiftStatus(shift, now);
  // A spreadsheet reads a time only with a colon.
  const formatTime = (date) => toZonedMoment(date, timeZone).format("HH:mm");
  return [
    getBusinessDate(shift.at, timeZone),
    shift.staffName,
    formatTime(shift.at),
    shift.distanceM,
    shift.clockOut && formatTime(shift.clockOut.at),
    shift.clockOut?.distanceM,
    status === "closed" ? Math.round((getShiftDuration(shift) / HOUR_MS) * 100) / 100 : null,
    t(`attendance.statuses.${status}`),
    branchName,
    shift.corrections.map(({ reason }) => reason).join(", "),
  ];
}

/** Returns CSV rows, oldest first, for `shifts` that are newest first. */
export function createAttendanceRows(shifts, context) {
  const header = COLUMNS.map((column) => context.t(`attendance.columns.${column}`));
  return [header, ...shifts.map((shift) => createRow(shift, context)).reverse()];
}
