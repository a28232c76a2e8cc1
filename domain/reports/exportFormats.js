// A column maps its name to `getCell(record, { t, getBranch, getCategoryName })`.
import { toZonedMoment } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { formatLineSummary } from "../orders/lineSummary.js";
import { DEPOSIT_METHOD } from "../payments/payment.js";
import { formatPhoneNumber } from "../phoneNumber.js";
import { PREPAID_COLUMNS, toPackageSaleCells } from "../prepaid/exportColumns.js";
import { toHundredths } from "../quantity.js";
import { isWellFormedLine } from "./orderLines.js";

function createOriginColumns(branchField, dateField) {
  function formatTime(record, { getBranch }, format) {
    return toZonedMoment(record[dateField], getBranch(record[branchField]).timeZone).format(format);
  }
  return {
    date: (record, context) => formatTime(record, context, "YYYY-MM-DD"),
    time: (record, context) => formatTime(record, context, "HH:mm"),
    branch: (record, { getBranch }) => getBranch(record[branchField]).name,
  };
}

function sumWeight({ lines }) {
  const weighedLines = lines.filter((line) => isWellFormedLine(line) && line.unit === "kg");
  return sumBy(weighedLines, ({ measuredQty }) => toHundredths(measuredQty)) / 100;
}

/** A cancelled order stays in the file, but adds nothing to a column that the report sums. */
function excludeCancelled(getValue) {
  return (order) => (order.status === "cancelled" ? 0 : getValue(order));
}

const COLUMNS = {
  orders: {
    ...createOriginColumns("originBranchId", "createdAt"),
    code: (order) => order.code,
    customer: (order) => order.customerName,
    services: (order) => formatLineSummary(order.lines.filter(isWellFormedLine)),
    weight: excludeCancelled(sumWeight),
    status: (order, { t }) => t(`orderStatuses.${order.status}`),
    subtotal: excludeCancelled((order) => order.subtotalIdr),
    discount: excludeCancelled((order) => order.discountIdr),
    redeemedValue: excludeCancelled((order) => order.redeemedValueIdr),
    total: excludeCancelled((order) => order.totalIdr),
    paid: (order) => order.paidIdr,
    balance: (order) => order.balanceIdr,
    staff: (order) => order.timeline.received.staffName,
    note: (order) => order.note,
    deliveryFee: excludeCancelled((order) => order.deliveryFeeIdr),
    rounding: excludeCancelled((order) => order.roundingIdr),
    writtenOff: excludeCancelled((order) => order.writtenOffIdr),
    voidedAmount: (order) => (order.status === "cancelled" ? order.totalIdr : null),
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
    amount: (expense) => (expense.voided ? 0 : expense.amountIdr),
    source: ({ sessionId }, { t }) =>
      sessionId ? t("exports.fromCashSession") : t("exports.fromElsewhere"),
    staff: (expense) => expense.staffName,
    note: (expense) => expense.note,
    voidedAmount: (expense) => (expense.voided ? expense.amountIdr : null),
    reason: (expense) => expense.voidReason,
  },
  customers: {
    customer: (customer) => customer.name,
    phone: ({ phone }) => phone && formatPhoneNumber(phone),
    address: (customer) => customer.address,
    points: (customer) => customer.points,
    balance: (customer) => customer.balanceIdr,
  },
  prepaidLedger: createOriginColumns("branchId", "createdAt"),
};

function toPackageSaleRow(payment, columns, context) {
  const cells = toPackageSaleCells(payment, context);
  const originColumns = createOriginColumns("branchId", "createdAt");
  return columns.map(([name]) => originColumns[name]?.(payment, context) ?? cells[name] ?? null);
}

/** Returns `{ headerRow, toRow }` for the records of `collection`. */
export function createCsvFormat(collection, context) {
  const columns = Object.entries({
    ...COLUMNS[collection],
    ...(context.hasPrepaid && PREPAID_COLUMNS[collection]),
  });
  return {
    headerRow: columns.map(([name]) => context.t(`exports.columns.${name}`)),
    toRow: (record) =>
      collection === "orders" && record.prepaidKind
        ? toPackageSaleRow(record, columns, context)
        : columns.map(([, getCell]) => getCell(record, context)),
  };
}
