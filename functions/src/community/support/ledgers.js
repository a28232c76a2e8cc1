import { groupBy } from "../../../../domain/collections.js";
import { summarizeBills } from "../../../../domain/community/bill.js";
import { CASH_BOOK_ID, postPaymentChanges } from "../../../../domain/community/cashBook.js";
import { addPayment } from "../../../../domain/community/ledger.js";
import { saveAccount } from "./accounts.js";

export function listIds(records) {
  return records.map((record) => record.id);
}

export function saveLedgerRecords(transaction, previousLedger, ledger) {
  for (const collectionName of ["bills", "payments"]) {
    for (const record of ledger[collectionName]) {
      const previousRecord = previousLedger[collectionName].find(({ id }) => id === record.id);
      transaction.saveRecord(collectionName, previousRecord, record);
    }
  }
}

export function saveLedger(transaction, previousLedger, ledger) {
  saveLedgerRecords(transaction, previousLedger, ledger);
  saveAccount(transaction, previousLedger.account, ledger.account);
}

/** Adds the difference between `previousBills` and `bills` to the totals of their billing runs. */
export function updateRunTotals(transaction, previousBills, bills) {
  for (const [runId, runBills] of groupBy(bills, (bill) => bill.runId)) {
    const previousTotals = summarizeBills(previousBills.filter((bill) => bill.runId === runId));
    transaction.incrementTotals("billingRuns", runId, {
      previousTotals,
      totals: summarizeBills(runBills),
    });
  }
}

/** Reads a member's ledger, with the additional `billIds` and `paymentIds`. */
export async function readLedger(transaction, { memberId, billIds = [], paymentIds = [] }) {
  const account = await transaction.requireRecord("memberAccounts", memberId);
  const [bills, payments] = await Promise.all([
    transaction.requireRecords("bills", [...listIds(account.openBills), ...billIds]),
    transaction.requireRecords("payments", [...listIds(account.credits), ...paymentIds]),
  ]);
  return { account, bills, payments };
}

/** Returns the readLedger scope that holds `bill` and the payments allocated to it. */
export function getBillScope({ id, memberId, allocations }) {
  return { memberId, billIds: [id], paymentIds: allocations.map(({ paymentId }) => paymentId) };
}

/** Saves `applyChange(ledger)` for the ledger of `scope`, with every total that depends on it. */
export async function updateLedger(transaction, scope, applyChange) {
  const [previousLedger, cashBook] = await Promise.all([
    readLedger(transaction, scope),
    transaction.requireRecord("cashBook", CASH_BOOK_ID),
  ]);
  const ledger = applyChange(previousLedger);

  saveLedger(transaction, previousLedger, ledger);
  updateRunTotals(transaction, previousLedger.bills, ledger.bills);
  const nextCashBook = postPaymentChanges(cashBook, {
    previousPayments: previousLedger.payments,
    payments: ledger.payments,
    timeZone: transaction.community.timeZone,
  });
  transaction.saveRecord("cashBook", cashBook, nextCashBook);
}

export function createVoidFields(transaction, reason, staff) {
  return { voidReason: reason, voidedByName: staff.name, voidedAt: transaction.now };
}

/** Returns the fields that say for whom, by whom and when a payment or a refund is recorded. */
export function createPaymentStamp(transaction, account, staff) {
  return {
    memberId: account.id,
    memberName: account.name,
    memberNumber: account.memberNumber,
    staffName: staff.name,
    period: transaction.currentPeriod,
    createdAt: transaction.now,
  };
}

/** Returns `ledger` with a new payment that has the community's next receipt number. */
export function addNumberedPayment(transaction, ledger, { staff, billIds, ...fields }) {
  const stamp = createPaymentStamp(transaction, ledger.account, staff);
  const receiptNumber = transaction.advanceSequence("lastReceiptNumber");
  return addPayment(ledger, { ...fields, ...stamp, receiptNumber }, billIds);
}
