import { getShiftStatus } from "../../../domain/attendance/attendance.js";
import { getBusinessDate, getPeriodRange } from "../../../domain/businessDate.js";
import { includesDate, listPeriods } from "../../../domain/dateRange.js";
import { formatWorkSummaryId } from "../../../domain/wages/contributions.js";
import {
  assertPayableRange,
  findDefaultRange,
  listInactiveRanges,
} from "../../../domain/wages/payslipRange.js";
import { listAdvances } from "../../../domain/wages/wageAccount.js";
import { queryStaffShifts } from "../attendance/shifts.js";

/** Returns what the payslips of all staff share. `timeZones` is a Map by branch id. */
export async function readWageSettings(transaction) {
  const [pieceRatesIdr, branches] = await Promise.all([
    transaction.readPieceRates(),
    transaction.listCollection("branches"),
  ]);
  return { pieceRatesIdr, timeZones: new Map(branches.map(({ id, timeZone }) => [id, timeZone])) };
}

async function readWorkByDate(transaction, staff, ranges) {
  const years = [...new Set(ranges.flatMap((range) => listPeriods(range, "year")))];
  const summaries = await Promise.all(
    years.map((year) =>
      transaction.read(`summaries/${formatWorkSummaryId("workYear", staff.id, year)}`),
    ),
  );
  return Object.assign({}, ...summaries.map((summary) => summary?.totals.dates));
}

/** A shift counts on the date of its clock-in, in the time zone of its branch. */
async function readShifts(transaction, staff, range, timeZones) {
  const zones = [...timeZones.values()];
  const startMs = Math.min(...zones.map((zone) => getPeriodRange(range.firstDate, zone).start));
  const endMs = Math.max(...zones.map((zone) => getPeriodRange(range.lastDate, zone).end));
  const shifts = await transaction.list(
    queryStaffShifts(staff.businessId, staff.id)
      .where("at", ">=", new Date(startMs))
      .where("at", "<", new Date(endMs)),
  );
  return shifts
    .map((shift) => ({ ...shift, date: getBusinessDate(shift.at, timeZones.get(shift.branchId)) }))
    .filter(({ date }) => includesDate(range, date));
}

async function readAttendance(transaction, { staff, account, range, timeZones, now }) {
  const dailyPeriods = account.periods.filter(({ ratesIdr }) => ratesIdr.attendance > 0);
  const recheckRanges = account.recheckDates
    .filter((date) => dailyPeriods.some((period) => includesDate(period, date)))
    .map((date) => ({ firstDate: date, lastDate: date }));
  const shiftLists = await Promise.all(
    [range, ...recheckRanges].map((shiftRange) =>
      readShifts(transaction, staff, shiftRange, timeZones),
    ),
  );
  const shifts = shiftLists.flat();
  const listDates = (selectedShifts) => [...new Set(selectedShifts.map(({ date }) => date))].sort();
  return {
    attendanceDates: listDates(shifts),
    missedClockOutDates: listDates(
      shifts.filter((shift) => getShiftStatus(shift, now) === "incomplete"),
    ),
  };
}

/** Until a payslip deducts it, an advance is voided like any other expense. */
async function readValidEntries(transaction, { entries }) {
  const expenses = await Promise.all(
    listAdvances(entries).map(({ id }) => transaction.read(`expenses/${id}`)),
  );
  const voidedIds = expenses.filter(({ voided }) => voided).map(({ id }) => id);
  return entries.filter(({ id }) => !voidedIds.includes(id));
}

/**
 * Returns the `records` of domain/wages/payslipDraft.js for `chosenRange`. Without one it uses the
 * first unpaid dates of `month`, and returns null when there are none.
 */
export async function readPayslipRecords(transaction, { staff, settings, month, chosenRange }) {
  const { pieceRatesIdr, timeZones } = settings;
  const now = new Date();
  const timeZone = timeZones.get(staff.branchId);
  const today = getBusinessDate(now, timeZone);
  const joinDate = getBusinessDate(staff.createdAt, timeZone);
  const leaveDate = staff.deactivatedAt && getBusinessDate(staff.deactivatedAt, timeZone);
  const account = await transaction.readAccount(staff.id);
  const range = chosenRange ?? findDefaultRange(month, { account, today, joinDate, leaveDate });
  if (!range) return null;
  assertPayableRange(range, { account, today });

  const [workByDate, attendance, entries] = await Promise.all([
    readWorkByDate(transaction, staff, [range, ...account.periods]),
    readAttendance(transaction, { staff, account, range, timeZones, now }),
    readValidEntries(transaction, account),
  ]);
  return {
    staff,
    account: { ...account, entries },
    range,
    today,
    leaveDate,
    inactiveRanges: listInactiveRanges(staff, timeZone),
    pieceRatesIdr,
    workByDate,
    ...attendance,
  };
}
