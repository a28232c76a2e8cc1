// The cash book's document holds the balance and, for each month, a signed total by kind. Dues
// appear only in those totals, so that members never see who paid.
import { sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { getVoidId } from "../payment.js";

export const CASH_ENTRY_KINDS = ["expense", "income", "opening"];
export const CASH_BOOK_ID = "totals";
export const EMPTY_CASH_BOOK = { id: CASH_BOOK_ID, balanceIdr: 0, months: {} };

const EMPTY_MONTH = { opening: 0, dues: 0, income: 0, expense: 0 };

function getMonth(cashBook, period) {
  return cashBook.months[period] ?? EMPTY_MONTH;
}

function postAmount(cashBook, { kind, period, amountIdr }) {
  const month = getMonth(cashBook, period);
  return {
    ...cashBook,
    balanceIdr: cashBook.balanceIdr + amountIdr,
    months: { ...cashBook.months, [period]: { ...month, [kind]: month[kind] + amountIdr } },
  };
}

export function hasOpeningBalance(cashBook) {
  return Object.values(cashBook.months).some((month) => month.opening !== 0);
}

/** Takes a positive `amountIdr`, and returns an entry with a signed one. */
export function createCashEntry({ kind, amountIdr, date, ...fields }) {
  return {
    ...fields,
    kind,
    amountIdr: kind === "expense" ? -amountIdr : amountIdr,
    date,
    period: date.slice(0, "YYYY-MM".length),
    reversalReason: null,
  };
}

export function isReversal(entry) {
  return entry.reversalReason !== null;
}

/** The cash book is append-only, so an opposite entry on the same date corrects a wrong one. */
export function createReversal(entry, { reason, createdAt }) {
  if (isReversal(entry)) {
    throw new DomainError("community/entry-not-reversible", `entry ${entry.id} is a reversal`);
  }
  return {
    ...entry,
    id: getVoidId(entry.id),
    amountIdr: -entry.amountIdr,
    photoPath: null,
    reversalReason: reason,
    createdAt,
  };
}

export function postCashEntry(cashBook, entry) {
  if (entry.kind === "opening" && entry.amountIdr > 0 && hasOpeningBalance(cashBook)) {
    throw new DomainError("community/opening-exists", "the cash book has an opening balance");
  }
  return postAmount(cashBook, entry);
}

function getReceivedAmount(payment) {
  return payment && !payment.isVoided ? payment.amountIdr : 0;
}

/** Posts each payment, refund and void between two ledgers to the month of its payment. */
export function postLedgerChange(cashBook, previousLedger, ledger) {
  return ledger.payments
    .map((payment) => {
      const previousPayment = previousLedger.payments.find(({ id }) => id === payment.id);
      const amountIdr = getReceivedAmount(payment) - getReceivedAmount(previousPayment);
      return { kind: "dues", period: payment.period, amountIdr };
    })
    .reduce(postAmount, cashBook);
}

export function listCashBookPeriods(cashBook) {
  return Object.keys(cashBook.months).sort();
}

/** Returns the statement of the month `period`. Its `expenseIdr` is positive. */
export function createStatement(cashBook, period) {
  const earlierAmountsIdr = listCashBookPeriods(cashBook)
    .filter((candidate) => candidate < period)
    .flatMap((earlierPeriod) => Object.values(cashBook.months[earlierPeriod]));
  const { opening, dues, income, expense } = getMonth(cashBook, period);
  const openingIdr = sumBy(earlierAmountsIdr, (amountIdr) => amountIdr) + opening;
  return {
    openingIdr,
    duesIdr: dues,
    incomeIdr: income,
    expenseIdr: Math.abs(expense),
    closingIdr: openingIdr + dues + income + expense,
  };
}
