import { sumBy } from "../collections.js";
import { createStatement, listCashBookPeriods } from "./cashBook.js";
import { listPeriods } from "./duesPlan.js";
import { getTotalArrears } from "./overview.js";

/**
 * Returns the cash book's statement of `year`, up to `today`. `months` holds a monthly statement for
 * each month since the cash book began. `arrears` is what members owe `today`.
 */
export function createYearlyStatement({ cashBook, overview, year, today }) {
  const currentPeriod = today.slice(0, "YYYY-MM".length);
  const [firstPeriod = currentPeriod] = listCashBookPeriods(cashBook);
  const months = listPeriods(`${year}-01`, `${year}-12`)
    .filter((period) => period >= firstPeriod && period <= currentPeriod)
    .map((period) => ({ period, ...createStatement(cashBook, period) }));
  const sumMonths = (field) => sumBy(months, (month) => month[field]);
  return {
    year,
    date: today,
    months,
    openingIdr: months[0].openingIdr,
    duesIdr: sumMonths("duesIdr"),
    incomeIdr: sumMonths("incomeIdr"),
    expenseIdr: sumMonths("expenseIdr"),
    correctionIdr: sumMonths("correctionIdr"),
    closingIdr: months.at(-1).closingIdr,
    arrears: getTotalArrears(overview, today),
  };
}

/** Returns the inclusive bounds of the years that have a statement. */
export function getStatementYearRange(cashBook, today) {
  const [firstPeriod = today] = listCashBookPeriods(cashBook);
  return { min: firstPeriod.slice(0, "YYYY".length), max: today.slice(0, "YYYY".length) };
}
