import { formatInteger, formatRupiah } from "../../domain/money.js";
import { formatQuantity } from "../../domain/quantity.js";

function formatPackageQuantities(hundredthsByUnit) {
  return Object.entries(hundredthsByUnit)
    .map(([unit, hundredths]) => formatQuantity(hundredths / 100, unit))
    .join(" + ");
}

const TOTAL_FORMATTERS = {
  balanceIdr: formatRupiah,
  depositIdr: formatRupiah,
  packageHundredths: formatPackageQuantities,
  points: formatInteger,
  paidIdr: formatRupiah,
  arrearsIdr: formatRupiah,
};

/** Returns `{ label, value }` for each of `totals`, which omits those that are 0. */
export function listTotals(t, totals) {
  return Object.entries(TOTAL_FORMATTERS)
    .filter(([name]) => name in totals)
    .map(([name, formatValue]) => ({
      label: t(`imports.totals.${name}`),
      value: formatValue(totals[name]),
    }));
}

export function formatTotals(t, totals) {
  return listTotals(t, totals)
    .map(({ label, value }) => `${label} ${value}`)
    .join(" · ");
}

export function formatColumnName(t, { header, index }) {
  return header || t("imports.columns.numbered", { number: index + 1 });
}

export function formatSourceName(t, { fileName }) {
  return fileName ?? t("imports.source.pasted");
}
