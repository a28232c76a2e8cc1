import { getPeriodUnit } from "../../domain/businessDate.js";
import { html } from "../../domain/html.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import { WORK_STAGES } from "../../domain/orders/workCredits.js";
import { createA4Document, renderFigures, renderTable } from "../../utils/a4Document.js";
import { listPrepaidTables } from "../prepaid/prepaidTables.js";
import {
  describeBreakdowns,
  formatComparison,
  formatSeriesKey,
  listWorkQuantities,
} from "./reportLabels.js";

const FIGURE_FIELDS = ["revenueIdr", "salesIdr", "expensesIdr", "netIdr"];

function listTables(report, context) {
  const { t, formatPeriod, getCategoryName } = context;
  const unit = getPeriodUnit(report.period);
  const branchTable = {
    title: t("reports.branches"),
    headers: [
      t("common.branch"),
      t("exports.columns.orders"),
      ...FIGURE_FIELDS.map((field) => t(`reports.figures.${field}`)),
    ],
    rows: report.branches.map((branch) => [
      branch.name,
      formatInteger(branch.orderCount),
      ...FIGURE_FIELDS.map((field) => formatRupiah(branch[field])),
    ]),
  };
  const breakdownTables = Object.values(describeBreakdowns(report, { t, getCategoryName })).map(
    ({ title, rows }) => ({
      title,
      rows: rows.map(({ label, amountIdr }) => [label, formatRupiah(amountIdr)]),
    }),
  );
  const staffTable = {
    title: t("reports.staff"),
    headers: [
      t("exports.columns.staff"),
      t("exports.columns.orders"),
      ...WORK_STAGES.map((stage) => t(`reports.stages.${stage}`)),
      t("reports.figures.revenueIdr"),
    ],
    rows: report.staff.map(({ name, orderCount, work, revenueIdr }) => [
      name,
      formatInteger(orderCount),
      ...WORK_STAGES.map((stage) => listWorkQuantities(work[stage]).join(" + ")),
      formatRupiah(revenueIdr),
    ]),
  };
  const seriesTable = {
    title: t("reports.figures.revenueIdr"),
    rows: report.series
      .filter(({ revenueIdr }) => revenueIdr !== 0)
      .map(({ key, revenueIdr }) => [
        formatSeriesKey(key, unit, formatPeriod),
        formatRupiah(revenueIdr),
      ]),
  };
  return [
    branchTable,
    ...breakdownTables,
    ...listPrepaidTables(report, context),
    staffTable,
    seriesTable,
  ];
}

/** Returns `{ html, width, height }` for `sharePdf`. */
export function createReportDocument(report, context) {
  const { t, businessName, scopeText } = context;
  const figures = FIGURE_FIELDS.map((field) => ({
    label: t(`reports.figures.${field}`),
    value: formatRupiah(report[field]),
  }));
  return createA4Document({
    heading: businessName,
    subheading: `${t("reports.title")} · ${scopeText}`,
    body: [
      renderFigures(figures),
      html`<p>${formatComparison(report, t)}</p>`,
      listTables(report, context).map(renderTable),
    ],
  });
}
