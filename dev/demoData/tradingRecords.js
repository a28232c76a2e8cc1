// Builds consistent trading records in memory, with the domain rules that the app's transactions use.
import { getBusinessDate } from "../../domain/businessDate.js";
import { calculatePaymentTotals, createCashSessionFields } from "../../domain/cash/cashSession.js";
import { calculatePointsEntries } from "../../domain/loyalty/points.js";
import { createOrderFields } from "../../domain/orders/order.js";
import { calculateBalanceFields } from "../../domain/orders/orderBalance.js";
import { formatOrderCode } from "../../domain/orders/orderCode.js";
import { calculateOrderPricing } from "../../domain/orders/orderPricing.js";

const POINTS_PER_IDR = 0.01;
const OPENING_IDR = 150_000;
const COLLECTIONS = [
  "customers",
  "orders",
  "payments",
  "pointsLedger",
  "cashSessions",
  "expenses",
  "orderCounters",
  "transfers",
];

export function createStamp(staff, at) {
  return { staffId: staff.id, staffName: staff.name, at };
}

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

export function reviseOrder(records, order, changes, at) {
  const previousOrder = order.revision ? { ...order } : null;
  Object.assign(order, changes);
  Object.assign(order, calculateBalanceFields(previousOrder, order, POINTS_PER_IDR));

  const customer = records.customers.get(order.customerId);
  const balanceDeltaIdr = order.balanceIdr - (previousOrder?.balanceIdr ?? 0);
  customer.balanceIdr += balanceDeltaIdr;
  customer.branchBalancesIdr[order.branchId] =
    (customer.branchBalancesIdr[order.branchId] ?? 0) + balanceDeltaIdr;
  Object.assign(customer, { lastOrderId: order.id, lastOrderRevision: order.revision });

  for (const { kind, delta, reason } of calculatePointsEntries(previousOrder, order)) {
    customer.points += delta;
    addRecord(records.pointsLedger, {
      id: `${order.id}-${order.revision}-${kind}`,
      customerId: customer.id,
      orderId: order.id,
      orderCode: order.code,
      delta,
      reason,
      createdAt: at,
    });
  }
}

/** Call in chronological order, so that codes follow `createdAt`. */
export function addOrder(
  records,
  { id, branch, customer, lines, discountIdr, details, dueAt, delivery, createdAt },
) {
  const lastNumber = (records.orderCounters.get(branch.id)?.lastNumber ?? 0) + 1;
  const code = formatOrderCode(branch.codePrefix, lastNumber);
  const order = addRecord(records.orders, { id: id ?? code.toLowerCase() });
  addRecord(records.orderCounters, { id: branch.id, lastNumber, lastOrderId: order.id });
  Object.assign(customer, { lastServiceId: lines[0].serviceId, lastActiveAt: createdAt });

  const pricing = calculateOrderPricing({ lines, discountIdr });
  const stamp = createStamp(branch.cashier, createdAt);
  reviseOrder(
    records,
    order,
    createOrderFields({
      code,
      branchId: branch.id,
      customer,
      pricing,
      details,
      dueAt,
      delivery,
      stamp,
    }),
    createdAt,
  );
  return order;
}

/** A negative `amountIdr` is a refund, which takes a `reason`. */
export function addPayment(records, { order, branch, method, amountIdr, reason = null, at }) {
  const id = `${order.id}-payment-${order.revision}`;
  const isRefund = amountIdr < 0;
  const cashSession = getCashSession(records, branch, at);
  reviseOrder(
    records,
    order,
    { paidIdr: order.paidIdr + amountIdr, lastPaymentId: id, hasRefund: isRefund },
    at,
  );
  const payment = addRecord(records.payments, {
    id,
    kind: isRefund ? "refund" : "payment",
    method,
    amountIdr,
    tenderedIdr: isRefund ? null : amountIdr,
    reason,
    voidedPaymentId: null,
    settlementId: null,
    orderId: order.id,
    orderCode: order.code,
    orderRevision: order.revision,
    customerId: order.customerId,
    customerName: order.customerName,
    branchId: branch.id,
    sessionId: cashSession.id,
    staffId: branch.cashier.id,
    staffName: branch.cashier.name,
    createdAt: at,
  });
  Object.assign(cashSession, calculatePaymentTotals(cashSession, payment), { lastEntryId: id });
}

/** The branch's cashier pays from the cash session; any other `staff` pays from elsewhere. */
export function addExpense(records, { branch, staff, category, amountIdr, note, at }) {
  const cashSession = staff === branch.cashier ? getCashSession(records, branch, at) : null;
  addRecord(records.expenses, {
    id: `expense-${records.expenses.size + 1}`,
    branchId: branch.id,
    sessionId: cashSession?.id ?? null,
    staffId: staff.id,
    staffName: staff.name,
    category,
    amountIdr,
    note,
    photoPath: null,
    voided: null,
    voidReason: null,
    date: at,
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
