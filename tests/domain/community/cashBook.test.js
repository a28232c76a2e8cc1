import {
  assertEntryOrder,
  createCashEntry,
  createPaymentReversal,
  createReversal,
  createStatement,
  EMPTY_CASH_BOOK,
  postCashEntry,
  postPaymentChanges,
} from "../../../domain/community/cashBook.js";
import { createYearlyStatement } from "../../../domain/community/yearlyStatement.js";
import { createYearlyStatementDocument } from "../../../domain/community/yearlyStatementDocument.js";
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
const PAYMENT = {
  id: "payment",
  memberName: "Kenanga",
  amountIdr: 50000,
  createdAt: new Date("2026-11-03T10:00:00+07:00"),
};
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

test("a second opening balance is rejected", () => {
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

test("an opening balance that is dated after a dues payment is rejected", () => {
  const cashBook = postPaymentChanges(EMPTY_CASH_BOOK, {
    previousPayments: [],
    payments: [PAYMENT],
    timeZone: "WIB",
  });

  expect(
    getErrorCode(() => assertEntryOrder(cashBook, { kind: "opening", date: "2026-11-04" })),
  ).toBe("community/opening-not-first");
});

test("the replacement of a reversed opening balance can be dated after other entries", () => {
  const cashBook = postEntries(OPENING, EXPENSE, reverseEntry(OPENING, DECEMBER_START));

  expect(
    getErrorCode(() => assertEntryOrder(cashBook, { kind: "opening", date: "2026-12-01" })),
  ).toBeNull();
});

describe("a yearly statement", () => {
  const cashBook = postEntries(
    OPENING,
    EXPENSE,
    createCashEntry({ kind: "income", amountIdr: 200000, date: "2027-01-05" }),
    createCashEntry({ kind: "expense", amountIdr: 75000, date: "2027-03-01" }),
    reverseEntry(EXPENSE, new Date("2027-03-02T10:00:00+07:00")),
  );
  const overview = {
    debtorCountByOldestDueDate: { "2027-02-10": 2 },
    balanceIdrByDueDate: { "2027-02-10": 80000, "2027-03-10": 150000 },
  };
  const createYear = (year) =>
    createYearlyStatement({ cashBook, overview, year, today: "2027-03-05" });

  test("of the first year starts with the opening balance", () => {
    expect(createYear("2026")).toMatchObject({
      openingIdr: 1000000,
      closingIdr: 960000,
      months: [{ period: "2026-11" }, { period: "2026-12" }],
    });
  });

  test("opens as the previous year closed, and lists each month so far", () => {
    expect(createYear("2027")).toMatchObject({
      openingIdr: 960000,
      incomeIdr: 200000,
      expenseIdr: 75000,
      correctionIdr: 40000,
      closingIdr: 1125000,
      months: [{ closingIdr: 1160000 }, { closingIdr: 1160000 }, { closingIdr: 1125000 }],
    });
  });

  test("counts only overdue bills as arrears", () => {
    expect(createYear("2027").arrears).toEqual({ memberCount: 2, amountIdr: 80000 });
  });

  test("keeps the community's name as text in its document", () => {
    const document = createYearlyStatementDocument(
      { name: "<b>Jaksel</b>", city: "Jakarta" },
      createYear("2027"),
    );

    expect(String(document.html)).toContain("&lt;b&gt;Jaksel&lt;/b&gt;");
  });
});
