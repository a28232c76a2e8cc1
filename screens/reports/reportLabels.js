// Text that the report screen and the PDF share.
import { getPeriodUnit } from "../../domain/businessDate.js";
import { formatRupiah } from "../../domain/money.js";
import { formatQuantity, SERVICE_UNITS } from "../../domain/quantity.js";
import { UNLISTED_SERVICE_ID } from "../../domain/reports/orderLines.js";

const PERIOD_STYLES = { day: "date", month: "monthYear", year: "year" };

export function formatReportPeriod(period, formatPeriod) {
  return formatPeriod(period, PERIOD_STYLES[getPeriodUnit(period)]);
}

export function formatComparison({ period, comparison: { isPartial, previousRevenueIdr } }, t) {
  const label = t(`reports.${isPartial ? "previousToDate" : "previous"}.${getPeriodUnit(period)}`);
  return `${label}: ${formatRupiah(previousRevenueIdr)}`;
}

/** Returns the report's breakdowns as `{ title, rows }`, where a row is `{ label, amountIdr }`. */
export function describeBreakdowns(report, { t, getCategoryName }) {
  const { services, packageSalesIdr, salesAdjustmentIdr, methods, categories } = report;
  const packageRow = { label: t("prepaid.report.rows.packageSale"), amountIdr: packageSalesIdr };
  const adjustmentRow = { label: t("reports.salesAdjustment"), amountIdr: salesAdjustmentIdr };
  return {
    services: {
      title: t("reports.services"),
      rows: [
        ...services.map(({ id, name, qty, unit, subtotalIdr }) => ({
          label: `${id === UNLISTED_SERVICE_ID ? t("reports.unlistedServices") : name} · ${formatQuantity(qty, unit)}`,
          amountIdr: subtotalIdr,
        })),
        ...(packageSalesIdr === 0 ? [] : [packageRow]),
        ...(salesAdjustmentIdr === 0 ? [] : [adjustmentRow]),
      ],
    },
    methods: {
      title: t("reports.methods"),
      rows: methods.map(({ id, amountIdr }) => ({ label: t(`paymentMethods.${id}`), amountIdr })),
    },
    categories: {
      title: t("reports.categories"),
      rows: categories.map(({ id, amountIdr }) => ({
        label: getCategoryName(id),
        amountIdr,
      })),
    },
  };
}

/** Returns the name of the hour, day or month `key` in the series of a report by `unit`. */
export function formatSeriesKey(key, unit, formatPeriod) {
  if (unit === "day") return `${key.slice(-2)}.00–${key.slice(-2)}.59`;
  return formatPeriod(key, unit === "month" ? "weekdayDate" : "monthYear");
}

/** Returns `["812,5 kg", "49 pcs"]` for `{ kg: 812.5, pcs: 49 }`. */
export function listWorkQuantities(quantitiesByUnit = {}) {
  return SERVICE_UNITS.filter((unit) => quantitiesByUnit[unit]).map((unit) =>
    formatQuantity(quantitiesByUnit[unit], unit),
  );
}
