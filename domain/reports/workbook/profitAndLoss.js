import { getEnclosingPeriod } from "../../businessDate.js";
import { groupBy } from "../../collections.js";
import { formatPeriod } from "../../dateFormat.js";
import { includesDate } from "../../dateRange.js";
import { PAYMENT_METHODS } from "../../payments/payment.js";
import { getFigures, getPackageSales, sumSummaries } from "../report.js";
import { createBusinessDateCell, createHeadingCell, createTotalCell } from "./cells.js";

/** Returns no column for a single group, which would repeat the total. */
function listGroupColumns(summaries, getTitle) {
  const groups = [...groupBy(summaries, getTitle)];
  return groups.length > 1 ? groups : [];
}

function listColumns({ summaries, range }, { t, language, getBranch }) {
  const partSummaries = summaries.filter(({ period }) => includesDate(range, period));
  const isSplit = partSummaries.length < summaries.length;
  return [
    [t("exports.columns.total"), partSummaries],
    ...listGroupColumns(partSummaries, ({ period }) =>
      formatPeriod(getEnclosingPeriod(period, "month"), "monthYear", language),
    ),
    ...listGroupColumns(partSummaries, ({ branchId }) => getBranch(branchId).name),
    ...(isSplit ? [[t("workbook.rows.allFiles"), summaries]] : []),
  ].map(([title, columnSummaries]) => ({ title, totals: sumSummaries(columnSummaries) }));
}

/**
 * Returns the report's figures for `range`, in total, by month and by branch. `summaries` are the
 * day summaries of the whole export in date order, of which `range` can be one part.
 */
export function listProfitAndLossRows({ summaries, range, scopeText }, context) {
  const { t, getCategoryName } = context;
  const columns = listColumns({ summaries, range }, context);
  const categories = new Set(
    columns.flatMap(({ totals }) => Object.keys(totals.categoriesIdr ?? {})),
  );
  const createRow = (label, getValue) => [
    label,
    ...columns.map(({ totals }) => getValue(totals) ?? 0),
  ];
  const createFigureRow = (name) =>
    createRow(t(`reports.figures.${name}`), (totals) => getFigures(totals)[name]).map(
      createTotalCell,
    );

  return [
    [createTotalCell(scopeText)],
    [t("workbook.firstDate"), createBusinessDateCell(range.firstDate)],
    [t("workbook.lastDate"), createBusinessDateCell(range.lastDate)],
    [],
    [t("workbook.sheets.profitAndLoss"), ...columns.map(({ title }) => title)].map(
      createHeadingCell,
    ),
    ...PAYMENT_METHODS.map((method) =>
      createRow(t(`paymentMethods.${method}`), ({ methodsIdr }) => methodsIdr?.[method]),
    ),
    createFigureRow("revenueIdr"),
    [],
    ...[...categories].map((category) =>
      createRow(getCategoryName(category), ({ categoriesIdr }) => categoriesIdr?.[category]),
    ),
    createFigureRow("expensesIdr"),
    [],
    createFigureRow("netIdr"),
    [],
    createRow(
      t("workbook.rows.orderSales"),
      (totals) => getFigures(totals).salesIdr - getPackageSales(totals),
    ),
    createRow(t("prepaid.report.rows.packageSale"), getPackageSales),
    createFigureRow("salesIdr"),
    createRow(t("workbook.rows.orderCount"), ({ orderCount }) => orderCount),
  ];
}
