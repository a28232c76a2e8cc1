// The tables that the CSV files and the workbook share. A column maps its name to
// `getCell(record, context)`, where `context` is `{ t, getBranch, getCategoryName, hasPrepaid }`.
// With `context.createTimeCell`, dates and times are its cells instead of text.
import { toZonedMoment } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { formatLineSummary } from "../orders/lineSummary.js";
import { DEPOSIT_METHOD } from "../payments/payment.js";
import { formatPhoneNumber } from "../phoneNumber.js";
import { PREPAID_COLUMNS, toPackageSaleCells } from "../prepaid/exportColumns.js";
import { toHundredths } from "../quantity.js";
import { isWellFormedLine } from "./orderLines.js";

/** The fields by which the summaries attribute a record, so that an export adds up to its report. */
export const PERIOD_FIELDS = {
  orders: { branchField: "originBranchId", dateField: "createdAt" },
  payments: { branchField: "branchId", dateField: "createdAt" },
  expenses: { branchField: "branchId", dateField: "date" },
  prepaidLedger: { branchField: "branchId", dateField: "createdAt" },
  cashSessions: { branchField: "branchId", dateField: "openedAt" },
  cashCorrections: { branchField: "branchId", dateField: "openedAt" },
  payslips: { branchField: "branchId", dateField: "paid.at" },
};

const TEXT_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

function formatTime(at, timeZone, style) {
  return toZonedMoment(at, timeZone).format(TEXT_FORMATS[style]);
}

export function createOriginColumns(branchField, dateField) {
  function createTimeColumn(style) {
    return (record, { getBranch, createTimeCell = formatTime }) =>
      createTimeCell(record[dateField], getBranch(record[branchField]).timeZone, style);
  }
  return {
    date: createTimeColumn("date"),
    time: createTimeColumn("time"),
    branch: (record, { getBranch }) => getBranch(record[branchField]).name,
  };
}

function sumWeight({ lines }) {
  const weighedLines = lines.filter((line) => isWellFormedLine(line) && line.unit === "kg");
  return sumBy(weighedLines, ({ measuredQty }) => toHundredths(measuredQty)) / 100;
}

/** A cancelled order or an opening debt stays in the file, but adds nothing to the sales. */
function createSalesColumn(getValue) {
  return (order) => (order.status === "cancelled" || order.isOpeningDebt ? 0 : getValue(order));
}

export const VOIDABLE_AMOUNT_COLUMNS = {
  amount: ({ voided, amountIdr }) => (voided ? 0 : amountIdr),
  voidedAmount: ({ voided, amountIdr }) => (voided ? amountIdr : null),
  reason: ({ voidReason }) => voidReason,
};

export const CUSTOMER_COLUMNS = {
  customer: (customer) => customer.name,
  phone: ({ phone }) => phone && formatPhoneNumber(phone),
  address: (customer) => customer.address,
  points: (customer) => customer.points,
  balance: (customer) => customer.balanceIdr,
};

const COLUMNS = {
  orders: {
    ...createOriginColumns("originBranchId", "createdAt"),
    code: (order) => order.code,
    customer: (order) => order.customerName,
    services: ({ isOpeningDebt, lines }, { t }) =>
      isOpeningDebt
        ? t("imports.openingDebt.title")
        : formatLineSummary(lines.filter(isWellFormedLine)),
    weight: createSalesColumn(sumWeight),
    status: (order, { t }) => t(`orderStatuses.${order.status}`),
    subtotal: createSalesColumn((order) => order.subtotalIdr),
    discount: createSalesColumn((order) => order.discountIdr),
    redeemedValue: createSalesColumn((order) => order.redeemedValueIdr),
    total: createSalesColumn((order) => order.totalIdr),
    paid: (order) => order.paidIdr,
    balance: (order) => order.balanceIdr,
    staff: (order) => order.timeline.received.staffName,
    note: (order) => order.note,
    deliveryFee: createSalesColumn((order) => order.deliveryFeeIdr),
    rounding: createSalesColumn((order) => order.roundingIdr),
    writtenOff: (order) => (order.status === "cancelled" ? 0 : order.writtenOffIdr),
    voidedAmount: (order) => (order.status === "cancelled" ? order.totalIdr : null),
    heldByDriver: (order) => order.driverHeldIdr,
    openingDebt: ({ isOpeningDebt, status, totalIdr }) =>
      isOpeningDebt && status !== "cancelled" ? totalIdr : null,
  },
  payments: {
    ...createOriginColumns("branchId", "createdAt"),
    code: (payment) => payment.orderCode,
    customer: (payment) => payment.customerName,
    kind: ({ kind }, { t }) =>
      kind === "payment" ? t("exports.payment") : t(`auditEvents.kinds.${kind}`),
    method: (payment, { t }) => t(`paymentMethods.${payment.method}`),
    amount: ({ method, amountIdr }) => (method === DEPOSIT_METHOD ? 0 : amountIdr),
    staff: (payment) => payment.staffName,
    reason: (payment) => payment.reason,
  },
  expenses: {
    ...createOriginColumns("branchId", "date"),
    category: (expense, { getCategoryName }) => getCategoryName(expense.category),
    amount: VOIDABLE_AMOUNT_COLUMNS.amount,
    source: ({ sessionId }, { t }) =>
      sessionId ? t("exports.fromCashSession") : t("exports.fromElsewhere"),
    staff: (expense) => expense.staffName,
    note: (expense) => expense.note,
    voidedAmount: VOIDABLE_AMOUNT_COLUMNS.voidedAmount,
    reason: VOIDABLE_AMOUNT_COLUMNS.reason,
  },
  customers: CUSTOMER_COLUMNS,
  prepaidLedger: createOriginColumns("branchId", "createdAt"),
};

/** The fields that the columns of orders read, which are about a third of an order's size. */
export const EXPORTED_ORDER_FIELDS = [
  "balanceIdr",
  "code",
  "createdAt",
  "customerName",
  "deliveryFeeIdr",
  "discountIdr",
  "driverHeldIdr",
  "isOpeningDebt",
  "lines",
  "note",
  "originBranchId",
  "paidIdr",
  "redeemedValueIdr",
  "roundingIdr",
  "status",
  "subtotalIdr",
  "timeline.received.staffName",
  "totalIdr",
  "writtenOffIdr",
];

function toPackageSaleRow(payment, columns, context) {
  const cells = toPackageSaleCells(payment, context);
  const originColumns = createOriginColumns("branchId", "createdAt");
  return Object.keys(columns).map(
    (name) => originColumns[name]?.(payment, context) ?? cells[name] ?? null,
  );
}

/** A table repeats a few keys in every row, and i18next's lookup is slower than the rest of a row. */
function memoizeTranslations(t) {
  const texts = {};
  return (key) => (texts[key] ??= t(key));
}

/** Returns `{ headerRow, toRow }`. A column's `t` takes only a key. */
export function createTableFormat(columns, { t, ...otherContext }) {
  const context = { ...otherContext, t: memoizeTranslations(t) };
  return {
    headerRow: Object.keys(columns).map((name) => t(`exports.columns.${name}`)),
    toRow: (record) => Object.values(columns).map((getCell) => getCell(record, context)),
  };
}

export function listTableRows(columns, records, context) {
  const { headerRow, toRow } = createTableFormat(columns, context);
  return [headerRow, ...records.map(toRow)];
}

/** Returns the table format of `collection`. That of orders also takes a package sale's payment. */
export function createExportFormat(collection, context) {
  const columns = {
    ...COLUMNS[collection],
    ...(context.hasPrepaid && PREPAID_COLUMNS[collection]),
  };
  const { headerRow, toRow } = createTableFormat(columns, context);
  return {
    headerRow,
    toRow: (record) =>
      collection === "orders" && record.prepaidKind
        ? toPackageSaleRow(record, columns, context)
        : toRow(record),
  };
}
