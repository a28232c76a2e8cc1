import { sumBy } from "../collections.js";
import { assertOpenCashSession } from "../cash/cashSession.js";
import { planNextNumber } from "../counter.js";
import { planCashSessionWrites } from "../orders/revision/cashSessionWrites.js";
import { createPaymentRecord, planPaymentWrites } from "../orders/revision/paymentWrites.js";
import { getPaymentId } from "../payments/payment.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { mergeWrites, planCreate, planUpdate } from "../writes.js";
import { getOriginalKind } from "./entry.js";
import { planLedgerEntries } from "./ledger.js";

export function getReceiptCounterPath(branchId) {
  return `prepaidCounters/${branchId}`;
}

// The letter keeps the code apart from every order's.
function formatReceiptCode(codePrefix, number) {
  return `${codePrefix}-D${String(number).padStart(4, "0")}`;
}

/** A quantity package is a sale, so it counts in the customer's spend and points. */
function planPurchaseWrites(entry) {
  const { id, customerId, code, amountIdr, points, createdAt } = entry;
  if (getOriginalKind(entry) !== "packageSale") return [];
  const pointsEntry = {
    customerId,
    orderId: null,
    orderCode: code,
    prepaidEntryId: entry.voidedEntryId ?? id,
    delta: points,
    reason: points > 0 ? "earned" : "reversed",
    createdAt,
  };
  return [
    planUpdate(`customers/${customerId}`, {}, { points, totalSpendIdr: amountIdr }),
    ...(points === 0 ? [] : [planCreate(`pointsLedger/${id}`, pointsEntry)]),
  ];
}

/**
 * Plans the ledger entry `change` together with the money that it moves. Each of `paymentEntries`
 * becomes a payment without an order, so sessions and revenue count it like any other.
 */
export function planPaidEntry(records, change, paymentEntries, at) {
  const { staff, customer, cashSession } = records;
  const source = {
    id: null,
    revision: null,
    code: change.code,
    branchId: change.branchId,
    customerId: customer.id,
    customerName: customer.name,
  };
  const prepaidFields = {
    prepaidEntryId: change.voidedEntryId ?? change.id,
    prepaidKind: getOriginalKind(change),
  };
  const payments = paymentEntries.map((paymentEntry) =>
    createPaymentRecord(
      { ...paymentEntry, ...prepaidFields },
      { order: source, staff, sessionId: cashSession.id, at },
    ),
  );
  const paidChange = {
    ...change,
    amountIdr: sumBy(payments, ({ amountIdr }) => amountIdr),
    payments: payments.map(({ id, kind, method, amountIdr, tenderedIdr }) => ({
      id,
      kind,
      method,
      amountIdr,
      tenderedIdr,
    })),
    sessionId: payments[0].sessionId,
  };

  const plan = planLedgerEntries(records, [paidChange], at);
  const [entry] = plan.entries;
  const writes = mergeWrites([
    ...plan.writes,
    ...planPaymentWrites(records, { payments }),
    ...planCashSessionWrites(records, { order: source, payments }),
    ...planPurchaseWrites(entry),
  ]);
  return { entry, customer: plan.customer, writes };
}

/**
 * Plans a paid entry with the branch's next receipt code, in `staff`'s open session. `records` is
 * `{ business, staff, branch, receiptCounter, customer, cashSession }`.
 */
export function planReceipt(records, change, paymentEntries, at) {
  const { staff, branch, receiptCounter, customer, cashSession } = records;
  assertBranchAccess(staff, CASHIER_ROLES, change.branchId);
  assertOpenCashSession(cashSession, staff, change.branchId);

  const { number, write } = planNextNumber(getReceiptCounterPath(branch.id), receiptCounter);
  const plan = planPaidEntry(
    records,
    { ...change, code: formatReceiptCode(branch.codePrefix, number) },
    paymentEntries.map((payment, index) => ({ ...payment, id: getPaymentId(change.id, index) })),
    at,
  );
  const activityWrite = planUpdate(`customers/${customer.id}`, { lastActiveAt: at });
  return { ...plan, writes: mergeWrites([write, ...plan.writes, activityWrite]) };
}
