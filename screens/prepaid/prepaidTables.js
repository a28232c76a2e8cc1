import { sumBy } from "../../domain/collections.js";
import { formatRupiah, formatSignedRupiah } from "../../domain/money.js";
import { listPrepaidMovements } from "../../domain/prepaid/report.js";
import { formatQuantity } from "../../domain/quantity.js";

function formatLabel({ id, quantities }, t) {
  const quantityTexts = quantities.map(({ qty, unit }) => formatQuantity(Math.abs(qty), unit));
  return [t(`prepaid.report.rows.${id}`), ...quantityTexts].join(" · ");
}

function listLiabilityRows(liabilities, t) {
  const totalIdr = sumBy(liabilities, ({ amountIdr }) => amountIdr);
  return [
    ...liabilities.map((row) => [formatLabel(row, t), formatRupiah(row.amountIdr)]),
    [t("prepaid.report.owedTotal"), formatRupiah(totalIdr)],
  ];
}

/** Returns the nonempty `{ title, rows }` of the report and its PDF. A row is `[label, value]`. */
export function listPrepaidTables(report, { t, liabilities }) {
  const movementRows = listPrepaidMovements(report.totals.prepaid).map((row) => [
    formatLabel(row, t),
    formatSignedRupiah(row.amountIdr),
  ]);
  return [
    { title: t("prepaid.title"), rows: movementRows },
    { title: t("prepaid.report.owed"), rows: liabilities ? listLiabilityRows(liabilities, t) : [] },
  ].filter(({ rows }) => rows.length > 0);
}
