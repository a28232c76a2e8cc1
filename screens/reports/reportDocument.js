import { getPeriodUnit } from "../../domain/businessDate.js";
import { html, trustMarkup } from "../../domain/html.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import { WORK_STAGES } from "../../domain/orders/workCredits.js";
import { colors, tones } from "../../theme/index.js";
import { listPrepaidTables } from "../prepaid/prepaidTables.js";
import {
  describeBreakdowns,
  formatComparison,
  formatSeriesKey,
  formatWorkQuantities,
} from "./reportLabels.js";

const A4_SIZE = { width: 595, height: 842 };
const FIGURE_FIELDS = ["revenueIdr", "salesIdr", "expensesIdr", "netIdr"];
// iOS can ignore the margin of @page, so the side margins are the body's padding.
const STYLESHEET = trustMarkup(`
  @page { margin: 14mm 0; }
  body { margin: 0; padding: 0 14mm; font: 12px sans-serif; color: ${colors.text}; -webkit-print-color-adjust: exact; }
  header { padding: 18px; border-radius: 14px; background: ${colors.primary}; color: ${colors.onPrimary}; }
  h1 { margin: 0 0 4px; font-size: 22px; }
  h2 { margin: 20px 0 6px; font-size: 14px; }
  section { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 5px 8px; border-bottom: 1px solid ${colors.border}; text-align: right; }
  th { color: ${colors.textSecondary}; }
  th:first-child, td:first-child { text-align: left; }
  .figures { display: flex; gap: 8px; margin-top: 10px; }
  .figures div { flex: 1; padding: 12px; border-radius: 12px; background: ${tones.primary.tint}; }
  .figures strong { display: block; margin-top: 4px; font-size: 15px; }
`);

function renderTable({ title, headers = [], rows }) {
  if (rows.length === 0) return null;
  const headerCells = headers.map((header) => html`<th>${header}</th>`);
  const bodyRows = rows.map((cells) => cells.map((cell) => html`<td>${cell}</td>`));
  return html`<section>
    <h2>${title}</h2>
    <table>
      ${[headerCells, ...bodyRows].map(
        (cells) =>
          html`<tr>
            ${cells}
          </tr>`,
      )}
    </table>
  </section>`;
}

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
      ...WORK_STAGES.map((stage) => formatWorkQuantities(work[stage])),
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
  const figures = FIGURE_FIELDS.map(
    (field) =>
      html`<div>
        ${t(`reports.figures.${field}`)}<strong>${formatRupiah(report[field])}</strong>
      </div>`,
  );
  const markup = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        <header>
          <h1>${businessName}</h1>
          ${t("reports.title")} · ${scopeText}
        </header>
        <div class="figures">${figures}</div>
        <p>${formatComparison(report, t)}</p>
        ${listTables(report, context).map(renderTable)}
      </body>
    </html>`;
  return { html: markup, ...A4_SIZE };
}
