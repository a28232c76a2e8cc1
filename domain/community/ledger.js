// A ledger is one member's `{ account, bills, payments }`. It need not hold their whole history:
// only the open bills, the payments with credit, and the records that the operation reverses.
// Each operation returns a new ledger in which credit and open bills never coexist.
import { sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { allocatePayment } from "../payments/payment.js";
import { summarizeLedger } from "./accountSummary.js";
import { isBillOpen, planAllocation, toBillLabel } from "./bill.js";

const NEW_PAYMENT_FIELDS = { allocations: [], refundedIdr: 0, creditIdr: 0, isVoided: false };

function sumAmounts(records) {
  return sumBy(records, (record) => record.amountIdr);
}

function findRecord(records, id) {
  return records.find((record) => record.id === id);
}

function updateBill(ledger, billId, getChanges) {
  const bills = ledger.bills.map((previous) => {
    if (previous.id !== billId) return previous;
    const bill = { ...previous, ...getChanges(previous) };
    const paidIdr = sumAmounts(bill.allocations);
    return { ...bill, paidIdr, status: paidIdr === bill.amountIdr ? "paid" : "unpaid" };
  });
  return { ...ledger, bills };
}

function updatePayment(ledger, paymentId, getChanges) {
  const payments = ledger.payments.map((previous) => {
    if (previous.id !== paymentId) return previous;
    const payment = { ...previous, ...getChanges(previous) };
    const unspentIdr = payment.amountIdr - sumAmounts(payment.allocations) - payment.refundedIdr;
    return { ...payment, creditIdr: payment.isVoided ? 0 : unspentIdr };
  });
  return { ...ledger, payments };
}

/** Adds `change.amountIdr` to the allocation with the same `key`, and drops one that reaches 0. */
function mergeAllocation(allocations, key, change) {
  const matches = allocations.filter((allocation) => allocation[key] === change[key]);
  const others = allocations.filter((allocation) => allocation[key] !== change[key]);
  const amountIdr = sumAmounts(matches) + change.amountIdr;
  return amountIdr === 0 ? others : [...others, { ...change, amountIdr }];
}

/** Moves `amountIdr` from a payment's credit to a bill, or back when it is negative. */
function moveFunds(ledger, { paymentId, billId, amountIdr }) {
  const { receiptNumber } = findRecord(ledger.payments, paymentId);
  const billLabel = toBillLabel(findRecord(ledger.bills, billId));
  const nextLedger = updateBill(ledger, billId, ({ allocations }) => ({
    allocations: mergeAllocation(allocations, "paymentId", { paymentId, receiptNumber, amountIdr }),
  }));
  return updatePayment(nextLedger, paymentId, ({ allocations }) => ({
    allocations: mergeAllocation(allocations, "billId", { billId, ...billLabel, amountIdr }),
  }));
}

function reverseAllocation(ledger, allocation) {
  return moveFunds(ledger, { ...allocation, amountIdr: -allocation.amountIdr });
}

function addRefundedAmount(ledger, { paymentId, amountIdr }) {
  return updatePayment(ledger, paymentId, ({ refundedIdr }) => ({
    refundedIdr: refundedIdr + amountIdr,
  }));
}

function listCreditPayments(ledger) {
  return ledger.payments
    .filter((payment) => payment.creditIdr > 0)
    .sort((first, second) => first.receiptNumber - second.receiptNumber);
}

/** Spends credit on open bills, `chosenBillIds` first, and updates the account's summaries. */
export function settleOpenBills(ledger, chosenBillIds) {
  let nextLedger = ledger;
  for (const { id: paymentId, creditIdr } of listCreditPayments(ledger)) {
    const openBills = nextLedger.bills.filter(isBillOpen);
    const { allocations } = planAllocation(creditIdr, openBills, chosenBillIds);
    for (const { bill, amountIdr } of allocations) {
      nextLedger = moveFunds(nextLedger, { paymentId, billId: bill.id, amountIdr });
    }
  }
  return { ...nextLedger, account: summarizeLedger(nextLedger) };
}

export function addBill(ledger, bill) {
  return settleOpenBills({ ...ledger, bills: [...ledger.bills, bill] });
}

/** `fields` hold at least `id`, `receiptNumber` and `amountIdr`. */
export function addPayment(ledger, fields, chosenBillIds) {
  const payment = { kind: "payment", ...fields, ...NEW_PAYMENT_FIELDS, sources: [] };
  const payments = [...ledger.payments, { ...payment, creditIdr: payment.amountIdr }];
  return settleOpenBills({ ...ledger, payments }, chosenBillIds);
}

/**
 * Adds dues from before the community used the app. Each of `entries` is `{ bill, paidIdr }`; a bill
 * may be overdue, belong to a future period or already be in `ledger`. What was paid becomes one
 * payment of kind "opening" with `paymentFields`, which has no receipt and never enters the cash book.
 */
export function addOpeningHistory(ledger, entries, paymentFields) {
  const newBills = entries
    .map(({ bill }) => bill)
    .filter(({ id }) => !findRecord(ledger.bills, id));
  const bills = [...ledger.bills, ...newBills];
  const allocations = entries
    .filter(({ paidIdr }) => paidIdr > 0)
    .map(({ bill, paidIdr }) => ({
      paymentId: paymentFields.id,
      billId: bill.id,
      amountIdr: paidIdr,
    }));
  if (allocations.length === 0) return settleOpenBills({ ...ledger, bills });

  const payment = {
    ...paymentFields,
    ...NEW_PAYMENT_FIELDS,
    kind: "opening",
    receiptNumber: null,
    method: null,
    period: null,
    note: "",
    amountIdr: sumAmounts(allocations),
    sources: [],
  };
  const payments = [...ledger.payments, payment];
  return settleOpenBills(allocations.reduce(moveFunds, { ...ledger, bills, payments }));
}

/** Subtracts `allocation.amountIdr` from a bill and from its opening payment, so it leaves no credit. */
export function reduceOpeningPayment(ledger, allocation) {
  return updatePayment(
    reverseAllocation(ledger, allocation),
    allocation.paymentId,
    ({ amountIdr }) => ({
      amountIdr: amountIdr - allocation.amountIdr,
    }),
  );
}

/** Returns `account` without the opening history `bills`, which no other payment may have paid. */
export function removeOpeningHistory(account, bills) {
  const isKept = ({ id }) => !findRecord(bills, id);
  const duesEntries = Object.entries(account.duesByPeriod).filter(([, bill]) => isKept(bill));
  const remainingAccount = {
    ...account,
    openBills: account.openBills.filter(isKept),
    duesByPeriod: Object.fromEntries(duesEntries),
  };
  return summarizeLedger({ account: remainingAccount, bills: [], payments: [] });
}

/** Pays `fields.amountIdr` of credit back, as a record of kind "refund" with a negative amount. */
export function refundLedgerCredit(ledger, fields) {
  const creditPayments = listCreditPayments(ledger);
  const creditsIdr = creditPayments.map((payment) => payment.creditIdr);
  const { allocationsIdr, surplusIdr } = allocatePayment(fields.amountIdr, creditsIdr);
  if (surplusIdr > 0) {
    const { creditIdr } = ledger.account;
    throw new DomainError(
      "community/refund-exceeds-credit",
      `amountIdr ${fields.amountIdr} exceeds creditIdr ${creditIdr}`,
      { creditIdr },
    );
  }
  const sources = creditPayments
    .map((payment, index) => ({ paymentId: payment.id, amountIdr: allocationsIdr[index] }))
    .filter((source) => source.amountIdr > 0);
  const refund = {
    ...fields,
    ...NEW_PAYMENT_FIELDS,
    kind: "refund",
    receiptNumber: null,
    amountIdr: -fields.amountIdr,
    sources,
  };
  const nextLedger = sources.reduce(addRefundedAmount, ledger);
  return settleOpenBills({ ...nextLedger, payments: [...nextLedger.payments, refund] });
}

/** `voidFields` is `{ voidReason, voidedByName, voidedAt }`. Voiding twice changes nothing. */
export function voidLedgerBill(ledger, billId, voidFields) {
  const bill = findRecord(ledger.bills, billId);
  if (bill.isVoided) return ledger;
  const nextLedger = bill.allocations
    .map((allocation) => ({ ...allocation, billId }))
    .reduce(reverseAllocation, ledger);
  return settleOpenBills(updateBill(nextLedger, billId, () => ({ ...voidFields, isVoided: true })));
}

/** Reopens a voided bill on the given terms, and moves the void to `reissues`. Idempotent. */
export function reissueLedgerBill(ledger, billId, { amountIdr, dueDate, staffName, reissuedAt }) {
  const { isVoided, isDuplicate, voidReason, voidedByName, voidedAt, reissues } = findRecord(
    ledger.bills,
    billId,
  );
  if (!isVoided) return ledger;
  if (isDuplicate) {
    throw new DomainError("community/duplicate-bill", `bill ${billId} has isDuplicate true`);
  }
  return settleOpenBills(
    updateBill(ledger, billId, () => ({
      amountIdr,
      dueDate,
      isVoided: false,
      voidReason: null,
      voidedByName: null,
      voidedAt: null,
      reissues: [...reissues, { voidReason, voidedByName, voidedAt, staffName, reissuedAt }],
    })),
  );
}

/** Voids a payment or a refund, like voidLedgerBill. A refund must be voided before its sources. */
export function voidLedgerPayment(ledger, paymentId, voidFields) {
  const payment = findRecord(ledger.payments, paymentId);
  if (payment.isVoided) return ledger;
  if (payment.refundedIdr > 0) {
    throw new DomainError(
      "community/payment-refunded",
      `payment ${paymentId} has refundedIdr ${payment.refundedIdr}`,
    );
  }
  const unallocatedLedger = payment.allocations
    .map((allocation) => ({ ...allocation, paymentId }))
    .reduce(reverseAllocation, ledger);
  const nextLedger = payment.sources
    .map((source) => ({ ...source, amountIdr: -source.amountIdr }))
    .reduce(addRefundedAmount, unallocatedLedger);
  return settleOpenBills(
    updatePayment(nextLedger, paymentId, () => ({ ...voidFields, isVoided: true })),
  );
}
