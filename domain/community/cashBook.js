// The cash book's document holds the balance and, for each month, a signed total by kind. Dues
// appear only in those totals, so that members never see who paid.
import { getBusinessDate } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { getVoidId } from "../payments/payment.js";

export const CASH_ENTRY_KINDS = ["expense", "income", "opening"];
export const CASH_BOOK_ID = "totals";
export const EMPTY_CASH_BOOK = {
  id: CASH_BOOK_ID,
  balanceIdr: 0,
  openingIdr: 0,
  openingDate: null,
  firstEntryDate: null,
  months: {},
};

const EMPTY_MONTH = { opening: 0, dues: 0, income: 0, expense: 0, correction: 0 };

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
  return cashBook.openingIdr !== 0;
}

function toDateFields(date) {
  return { date, period: date.slice(0, "YYYY-MM".length) };
}

/** Takes a positive `amountIdr`, and returns an entry with a signed one. */
export function createCashEntry({ kind, amountIdr, date, ...fields }) {
  return {
    ...fields,
    ...toDateFields(date),
    kind,
    amountIdr: kind === "expense" ? -amountIdr : amountIdr,
    originalPeriod: null,
    reversalReason: null,
  };
}

export function isReversal(entry) {
  return entry.originalPeriod !== null;
}

export function isPriorPeriodCorrection(entry) {
  return isReversal(entry) && entry.originalPeriod !== entry.period;
}

/** Returns the opposite of `entry`, dated `createdAt`, so that no earlier statement changes. */
export function createReversal(entry, { reason, staffName, createdAt, timeZone }) {
  if (isReversal(entry)) {
    throw new DomainError("community/entry-not-reversible", `entry ${entry.id} is a reversal`);
  }
  return {
    ...entry,
    ...toDateFields(getBusinessDate(createdAt, timeZone)),
    id: getVoidId(entry.id),
    amountIdr: -entry.amountIdr,
    photoPath: null,
    originalPeriod: entry.period,
    reversalReason: reason,
    staffName,
    createdAt,
  };
}

function toDuesEntry({ id, amountIdr, createdAt }, timeZone) {
  return {
    id,
    kind: "dues",
    paymentId: id,
    description: null,
    amountIdr,
    ...toDateFields(getBusinessDate(createdAt, timeZone)),
    originalPeriod: null,
  };
}

/** Every member reads the reversal, so it omits the payer and `voidReason`, which may name them. */
export function createPaymentReversal(payment, timeZone) {
  return createReversal(toDuesEntry(payment, timeZone), {
    reason: null,
    staffName: payment.voidedByName,
    createdAt: payment.voidedAt,
    timeZone,
  });
}

function getEarlierDate(storedDate, date) {
  return storedDate !== null && storedDate < date ? storedDate : date;
}

/** Returns the last date that an opening balance can have, or null when no entry limits it. */
export function getMaxOpeningDate({ openingDate, firstEntryDate }) {
  // The replacement of a reversed opening balance that preceded every entry is a correction.
  return openingDate !== null && openingDate <= firstEntryDate ? null : firstEntryDate;
}

/** Throws when `entry` would put any entry before the opening balance. */
export function assertEntryOrder(cashBook, { kind, date }) {
  const { openingDate } = cashBook;
  const maxOpeningDate = getMaxOpeningDate(cashBook);
  if (kind === "opening" && maxOpeningDate !== null && date > maxOpeningDate) {
    throw new DomainError(
      "community/opening-not-first",
      `date ${date} is after firstEntryDate ${maxOpeningDate}`,
      { date: maxOpeningDate },
    );
  }
  if (kind !== "opening" && hasOpeningBalance(cashBook) && date < openingDate) {
    throw new DomainError(
      "community/before-opening",
      `date ${date} is before openingDate ${openingDate}`,
      { date: openingDate },
    );
  }
}

export function exceedsBalance(cashBook, { kind, amountIdr }) {
  return kind === "expense" && amountIdr > cashBook.balanceIdr;
}

/** Opening history was paid before the cash book began, and is part of its opening balance. */
export function entersCashBook(payment) {
  return payment.kind !== "opening";
}

/** A reversal cancels out within its own month, and has a separate total in a later one. */
export function postCashEntry(cashBook, entry) {
  const openingChangeIdr = entry.kind === "opening" ? entry.amountIdr : 0;
  if (openingChangeIdr > 0 && hasOpeningBalance(cashBook)) {
    throw new DomainError(
      "community/opening-exists",
      `the cash book has openingIdr ${cashBook.openingIdr}`,
    );
  }
  const dateField = entry.kind === "opening" ? "openingDate" : "firstEntryDate";
  return postAmount(
    {
      ...cashBook,
      openingIdr: cashBook.openingIdr + openingChangeIdr,
      [dateField]: getEarlierDate(cashBook[dateField], entry.date),
    },
    isPriorPeriodCorrection(entry) ? { ...entry, kind: "correction" } : entry,
  );
}

/** Posts each payment, refund and void that is in `payments` and not in `previousPayments`. */
export function postPaymentChanges(cashBook, { previousPayments, payments, timeZone }) {
  const findPrevious = (payment) => previousPayments.find(({ id }) => id === payment.id);
  const cashPayments = payments.filter(entersCashBook);
  const newPayments = cashPayments.filter((payment) => !findPrevious(payment));
  const voidedPayments = cashPayments.filter(
    (payment) => payment.isVoided && !findPrevious(payment)?.isVoided,
  );
  return [
    ...newPayments.map((payment) => toDuesEntry(payment, timeZone)),
    ...voidedPayments.map((payment) => createPaymentReversal(payment, timeZone)),
  ].reduce(postCashEntry, cashBook);
}

export function listCashBookPeriods(cashBook) {
  return Object.keys(cashBook.months).sort();
}

/** Returns the statement of the month `period`. Its `expenseIdr` is positive. */
export function createStatement(cashBook, period) {
  const earlierAmountsIdr = listCashBookPeriods(cashBook)
    .filter((candidate) => candidate < period)
    .flatMap((earlierPeriod) => Object.values(cashBook.months[earlierPeriod]));
  const { opening, dues, income, expense, correction } = getMonth(cashBook, period);
  // After the first month, an opening entry is a correction: a month opens as the previous closed.
  const isFirstMonth = earlierAmountsIdr.length === 0;
  const openingIdr = isFirstMonth ? opening : sumBy(earlierAmountsIdr, (amountIdr) => amountIdr);
  const correctionIdr = isFirstMonth ? correction : correction + opening;
  return {
    openingIdr,
    duesIdr: dues,
    incomeIdr: income,
    expenseIdr: Math.abs(expense),
    correctionIdr,
    closingIdr: openingIdr + dues + income + expense + correctionIdr,
  };
}
