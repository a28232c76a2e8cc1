import {
  createCashEntry,
  createPaymentReversal,
  createReversal,
  createStatement,
  EMPTY_CASH_BOOK,
  postCashEntry,
  postPaymentChanges,
} from "../../../domain/community/cashBook.js";
import { getErrorCode } from "../../support/errors.js";

const OPENING = createCashEntry({
  id: "opening",
  kind: "opening",
  amountIdr: 1000000,
  date: "2026-11-01",
});
const EXPENSE = createCashEntry({
  id: "banner",
  kind: "expense",
  amountIdr: 40000,
  date: "2026-11-05",
});
const PAYMENT = { id: "payment", memberName: "Kenanga", amountIdr: 50000, period: "2026-11" };
const NOVEMBER_END = new Date("2026-11-30T23:30:00+07:00");
const DECEMBER_START = new Date("2026-12-01T00:30:00+07:00");

function reverseEntry(entry, createdAt) {
  return createReversal(entry, { reason: "Salah ketik", createdAt, timeZone: "WIB" });
}

function postEntries(...entries) {
  return entries.reduce(postCashEntry, EMPTY_CASH_BOOK);
}

test("a statement opens with the balance of all earlier months, and ignores later ones", () => {
  const cashBook = postEntries(
    createCashEntry({ kind: "income", amountIdr: 7000, date: "2027-02-01" }),
    createCashEntry({ kind: "expense", amountIdr: 300000, date: "2027-01-31" }),
    OPENING,
  );

  expect(createStatement(cashBook, "2027-01")).toEqual({
    openingIdr: 1000000,
    duesIdr: 0,
    incomeIdr: 0,
    expenseIdr: 300000,
    correctionIdr: 0,
    closingIdr: 700000,
  });
});

test("a second opening balance is refused", () => {
  expect(getErrorCode(() => postEntries(OPENING, OPENING))).toBe("community/opening-exists");
});

test("a reversed opening balance can be entered again", () => {
  expect(postEntries(OPENING, reverseEntry(OPENING, NOVEMBER_END), OPENING).balanceIdr).toBe(
    1000000,
  );
});

test("an opening balance that is replaced in a later month is a correction there", () => {
  const cashBook = postEntries(
    OPENING,
    reverseEntry(OPENING, DECEMBER_START),
    createCashEntry({ kind: "opening", amountIdr: 1200000, date: "2026-12-01" }),
  );

  expect(createStatement(cashBook, "2026-12")).toMatchObject({
    openingIdr: 1000000,
    correctionIdr: 200000,
    closingIdr: 1200000,
  });
});

test("a reversal in the entry's month cancels it out", () => {
  const cashBook = postEntries(EXPENSE, reverseEntry(EXPENSE, NOVEMBER_END));

  expect(createStatement(cashBook, "2026-11")).toMatchObject({ expenseIdr: 0, correctionIdr: 0 });
});

test("a reversal in a later month leaves the entry's statement unchanged", () => {
  const cashBook = postEntries(EXPENSE, reverseEntry(EXPENSE, DECEMBER_START));

  expect(createStatement(cashBook, "2026-11")).toMatchObject({
    expenseIdr: 40000,
    closingIdr: -40000,
  });
  expect(createStatement(cashBook, "2026-12")).toMatchObject({
    expenseIdr: 0,
    correctionIdr: 40000,
    closingIdr: 0,
  });
});

test("a reversal cannot be reversed", () => {
  const reversal = reverseEntry(EXPENSE, NOVEMBER_END);

  expect(getErrorCode(() => reverseEntry(reversal, NOVEMBER_END))).toBe(
    "community/entry-not-reversible",
  );
});

test("a payment that is voided in its own month leaves that month's dues", () => {
  const payments = [{ ...PAYMENT, isVoided: true, voidedAt: NOVEMBER_END }];

  const cashBook = postPaymentChanges(EMPTY_CASH_BOOK, {
    previousPayments: [],
    payments,
    timeZone: "WIB",
  });

  expect(createStatement(cashBook, "2026-11")).toMatchObject({ duesIdr: 0, correctionIdr: 0 });
});

test("a payment's reversal does not name the payer", () => {
  const payment = { ...PAYMENT, voidReason: "Kenanga tercatat dua kali", voidedAt: DECEMBER_START };

  expect(JSON.stringify(createPaymentReversal(payment, "WIB"))).not.toContain("Kenanga");
});
