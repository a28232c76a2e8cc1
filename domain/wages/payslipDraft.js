// `records` is `{ staff, account, range, today, leaveDate, inactiveRanges, pieceRatesIdr, workByDate,
// attendanceDates, missedClockOutDates }`. `leaveDate` is the last day of deactivated staff, or null,
// and `inactiveRanges` are the days of their earlier deactivations. `workByDate` covers `range` and
// every paid period. The two lists of dates cover `range` and the account's `recheckDates`.
import { sumBy } from "../collections.js";
import { includesDate } from "../dateRange.js";
import { listCorrections, listPeriodLines, sumWork } from "./payslipLines.js";
import { findSkippedRange } from "./payslipRange.js";
import { listAdvances } from "./wageAccount.js";

export function createPeriod({
  account: { base },
  range,
  pieceRatesIdr,
  workByDate,
  attendanceDates,
}) {
  return {
    ...range,
    ratesIdr: { ...pieceRatesIdr, attendance: base.kind === "daily" ? base.amountIdr : 0 },
    quantities: sumWork(workByDate, range),
    attendanceDates: attendanceDates.filter((date) => includesDate(range, date)),
  };
}

function isEntryDue({ kind, date }, range) {
  return kind === "carryOver" || date <= range.lastDate;
}

/** Returns the fields that a payment freezes. `carryOverIdr` is the part of the deductions that exceeds the pay. */
export function calculatePayslip(records) {
  const { staff, account, range, leaveDate, inactiveRanges } = records;
  const isAfterLeaving = Boolean(leaveDate) && range.firstDate > leaveDate;
  const lines = listPeriodLines(createPeriod(records), account.base, inactiveRanges).filter(
    ({ item }) => item !== "monthlyBase" || !isAfterLeaving,
  );
  const corrections = account.periods.flatMap((period) => listCorrections(period, records));
  const entries = account.entries.filter((entry) => isEntryDue(entry, range));
  const wageIdr = sumBy([...lines, ...corrections], ({ amountIdr }) => amountIdr);
  const balanceIdr = wageIdr + sumBy(entries, ({ amountIdr }) => amountIdr);
  return {
    staffId: staff.id,
    staffName: staff.name,
    role: staff.role,
    branchId: staff.branchId,
    ...range,
    lines,
    corrections,
    entries,
    wageIdr,
    netIdr: Math.max(balanceIdr, 0),
    carryOverIdr: Math.max(-balanceIdr, 0),
  };
}

export function isEmptyPayslip({ lines, corrections, entries }) {
  return lines.length + corrections.length + entries.length === 0;
}

/** Returns the payslip, with what its reader should know before it is paid. */
export function createPayslipDraft(records) {
  const { account, range, inactiveRanges, attendanceDates, missedClockOutDates } = records;
  const laterAdvances = listAdvances(account.entries).filter((entry) => !isEntryDue(entry, range));
  return {
    ...calculatePayslip(records),
    status: "draft",
    hasAttendance: attendanceDates.some((date) => includesDate(range, date)),
    missedClockOutDates: missedClockOutDates.filter((date) => includesDate(range, date)),
    skippedRange: findSkippedRange(range, account, inactiveRanges),
    laterAdvancesIdr: sumBy(laterAdvances, ({ amountIdr }) => -amountIdr),
  };
}

/**
 * Returns whether the month's list includes `draft`. An owner's own work is not a wage until they
 * have a base, an entry or a payslip.
 */
export function isListedDraft(draft, { staff, account }) {
  if (staff.role === "owner" && account.base.amountIdr === 0) {
    return account.entries.length + account.periods.length > 0 && !isEmptyPayslip(draft);
  }
  return staff.active || draft.hasAttendance || !isEmptyPayslip(draft);
}
