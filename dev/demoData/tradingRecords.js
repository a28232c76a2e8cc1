// Builds consistent trading records in memory, by applying the plans that the app commits.
import { getBusinessDate } from "../../domain/businessDate.js";
import { createCashSessionFields } from "../../domain/cash/cashSession.js";
import { createExpenseFields } from "../../domain/expenses/expense.js";
import { formatOrderCode } from "../../domain/orders/orderCode.js";
import { calculateOrderPricing } from "../../domain/orders/orderPricing.js";
import { planOrderCancellation } from "../../domain/orders/planOrderCancellation.js";
import { planOrderCreation } from "../../domain/orders/planOrderCreation.js";
import { planPayment } from "../../domain/payments/planPayment.js";
import { planRefund } from "../../domain/payments/planRefund.js";
import { applyWrites } from "./applyWrites.js";

export const BUSINESS = { pointsPerIdr: 0.01, hasPrepaid: true };
const DEFAULT_DETAILS = { pieceCount: null, fragrance: "", note: "" };
const OPENING_IDR = 150_000;
const COLLECTIONS = [
  "customers",
  "orders",
  "payments",
  "pointsLedger",
  "cashSessions",
  "cashCorrections",
  "cashMovements",
  "cashDrops",
  "cashRemainders",
  "auditEvents",
  "expenses",
  "orderCounters",
  "transfers",
  "deliveries",
  "packages",
  "customerPackages",
  "prepaidLedger",
  "prepaidCounters",
];

/** Returns a Map of records, by id, for each collection. */
export function createTradingRecords() {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()]));
}

export function addRecord(collection, record) {
  collection.set(record.id, record);
  return record;
}

/** Returns the session of `branch`'s cashier on the day of `at`, opening it if there is none. */
export function getCashSession(records, branch, at) {
  const id = `${branch.id}-${getBusinessDate(at, branch.timeZone)}`;
  const fields = createCashSessionFields({
    branchId: branch.id,
    staff: branch.cashier,
    openingIdr: OPENING_IDR,
    openedAt: at,
  });
  const cashSession =
    records.cashSessions.get(id) ?? addRecord(records.cashSessions, { id, ...fields });
  if (at < cashSession.openedAt) cashSession.openedAt = at;
  return cashSession;
}

export function getCashier(branch) {
  return { ...branch.cashier, role: "cashier", branchId: branch.id };
}

export function listCustomerPackages(records, customer) {
  return [...records.customerPackages.values()].filter(
    ({ customerId }) => customerId === customer.id,
  );
}

/** Call in chronological order, so that codes follow `createdAt`. */
export function addOrder(
  records,
  { id, branch, customer, lines, discountIdr, pricing, details, dueAt, createdAt, tenders = [] },
) {
  const counter = records.orderCounters.get(branch.id);
  const code = formatOrderCode(branch.codePrefix, (counter?.lastNumber ?? 0) + 1);
  const input = {
    ...DEFAULT_DETAILS,
    ...details,
    saveId: id ?? code.toLowerCase(),
    branchId: branch.id,
    customerId: customer.id,
    pricing: pricing ?? calculateOrderPricing({ lines, discountIdr }),
    tenders,
    dueAt,
  };
  const orderRecords = {
    business: BUSINESS,
    staff: getCashier(branch),
    branch,
    counter,
    customer,
    customerPackages: listCustomerPackages(records, customer),
  };
  applyWrites(records, planOrderCreation(orderRecords, input, createdAt).writes);
  return records.orders.get(input.saveId);
}

function applyPaymentPlan(records, planChange, { order, branch, at, payments, ...fields }) {
  const cashSession = getCashSession(records, branch, at);
  const orderRecords = {
    business: BUSINESS,
    staff: getCashier(branch),
    order,
    payments,
    cashSession,
  };
  const input = { ...fields, saveId: `${order.id}-payment-${order.revision}`, orderId: order.id };
  applyWrites(records, planChange(orderRecords, input, at).writes);
}

/** Takes `{ order, branch, method, amountIdr, at }`. */
export function addPayment(records, { amountIdr, ...payment }) {
  const amounts = { tenderedIdr: amountIdr, expectedBalanceIdr: payment.order.balanceIdr };
  applyPaymentPlan(records, planPayment, { ...payment, ...amounts });
}

/** Takes `{ order, branch, method, reason, at }`. */
export function addRefund(records, refund) {
  const expectedRefundDueIdr = refund.order.refundDueIdr;
  const payments = [...records.payments.values()].filter(
    ({ orderId }) => orderId === refund.order.id,
  );
  applyPaymentPlan(records, planRefund, { ...refund, payments, expectedRefundDueIdr });
}

export function addCancellation(records, { order, owner, reason, at }) {
  const orderRecords = { business: BUSINESS, staff: { ...owner, role: "owner" }, order };
  const input = { orderId: order.id, expectedRevision: order.revision, reason };
  applyWrites(records, planOrderCancellation(orderRecords, input, at).writes);
}

/** The branch's cashier pays from the cash session; any other `staff` is an owner, and pays from elsewhere. */
export function addExpense(records, { branch, staff, category, amountIdr, note, at }) {
  const cashSession = staff === branch.cashier ? getCashSession(records, branch, at) : null;
  const details = { branchId: branch.id, sessionId: cashSession?.id, category, amountIdr, note };
  const role = cashSession ? "cashier" : "owner";
  addRecord(records.expenses, {
    id: `expense-${records.expenses.size + 1}`,
    ...createExpenseFields({ ...staff, role }, details, at),
  });
  if (!cashSession) return;
  cashSession.expensesIdr += amountIdr;
  cashSession.expenseCount += 1;
}

/** Returns `[path, fields]` for every record. */
export function listDocuments(records, businessId) {
  return Object.entries(records).flatMap(([collection, recordsById]) =>
    [...recordsById.values()].map(({ id, ...fields }) => [
      `businesses/${businessId}/${collection}/${id}`,
      fields,
    ]),
  );
}

export function toRecordArrays(records) {
  return Object.fromEntries(
    Object.entries(records).map(([name, recordsById]) => [name, [...recordsById.values()]]),
  );
}
