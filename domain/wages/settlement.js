import { shiftPeriod } from "../businessDate.js";
import { listPeriods } from "../dateRange.js";
import { DomainError } from "../DomainError.js";
import { assertRupiah } from "../money.js";
import { sumTotals } from "../reports/totals.js";
import { calculatePayslip, createPeriod, isEmptyPayslip } from "./payslipDraft.js";
import { createEntry, isLatestPayslip } from "./wageAccount.js";

function mergeDates(...dateLists) {
  return [...new Set(dateLists.flat())].sort();
}

function applyCorrection(period, { item, hundredths, firstDate: date }) {
  if (item !== "attendance") {
    return { ...period, quantities: sumTotals([period.quantities, { [item]: hundredths }]) };
  }
  const otherDates = period.attendanceDates.filter((otherDate) => otherDate !== date);
  return {
    ...period,
    attendanceDates: hundredths > 0 ? mergeDates(otherDates, [date]) : otherDates,
  };
}

function applyCorrections(periods, corrections) {
  return periods.map((period) =>
    corrections
      .filter(({ payslipId }) => payslipId === period.payslipId)
      .reduce(applyCorrection, period),
  );
}

/**
 * Returns the fields of the paid `payslip` of `records`, and the `account` after it. `paid` is the
 * owner's stamp. The payslip's expense has the id `payslipId` too.
 */
export function settlePayslip(records, { payslipId, paid }) {
  const { account, range, today } = records;
  const payslip = calculatePayslip(records);
  if (isEmptyPayslip(payslip)) {
    throw new DomainError("wages/empty", `the payslip of staffId ${payslip.staffId} has no line`);
  }
  assertRupiah(payslip.netIdr);

  const entries = account.entries.filter((entry) => !payslip.entries.includes(entry));
  if (payslip.carryOverIdr > 0) {
    entries.push(
      createEntry({
        id: payslipId,
        kind: "carryOver",
        amountIdr: payslip.carryOverIdr,
        date: range.lastDate,
      }),
    );
  }
  // A clock-in can still occur on these dates. In another branch's zone it may be yesterday.
  const recheckDates = mergeDates(account.recheckDates, listPeriods(range, "day")).filter(
    (date) => date >= shiftPeriod(today, -1),
  );
  const periods = [
    ...applyCorrections(account.periods, payslip.corrections),
    { ...createPeriod(records), payslipId },
  ];
  return {
    payslip: {
      ...payslip,
      status: "paid",
      paid,
      voided: null,
      voidReason: null,
      expenseId: payslip.netIdr > 0 ? payslipId : null,
    },
    account: { ...account, entries, periods, recheckDates },
  };
}

/** Returns `account` as if `payslip` had not been paid. A later payslip would depend on it. */
export function reversePayslip(account, payslip) {
  if (!isLatestPayslip(account, payslip.id)) {
    throw new DomainError(
      "wages/not-latest",
      `payslip ${payslip.id} is not the latest of staffId ${payslip.staffId}`,
    );
  }
  const reversals = payslip.corrections.map((line) => ({ ...line, hundredths: -line.hundredths }));
  const correctedDates = reversals
    .filter(({ item }) => item === "attendance")
    .map(({ firstDate }) => firstDate);
  return {
    ...account,
    entries: [...payslip.entries, ...account.entries.filter(({ id }) => id !== payslip.id)],
    periods: applyCorrections(account.periods.slice(0, -1), reversals),
    recheckDates: mergeDates(account.recheckDates, correctedDates),
  };
}
