import {
  createCashEntry,
  createReversal,
  createStatement,
  EMPTY_CASH_BOOK,
  postCashEntry,
} from "../../../domain/community/cashBook.js";
import { getErrorCode } from "../../support/errors.js";

const OPENING = createCashEntry({
  id: "opening",
  kind: "opening",
  amountIdr: 1000000,
  date: "2026-11-01",
});
const REVERSAL = createReversal(OPENING, { reason: "Salah ketik" });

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
    closingIdr: 700000,
  });
});

test("a second opening balance is refused", () => {
  expect(getErrorCode(() => postEntries(OPENING, OPENING))).toBe("community/opening-exists");
});

test("a reversed opening balance can be entered again", () => {
  expect(postEntries(OPENING, REVERSAL, OPENING).balanceIdr).toBe(1000000);
});

test("a reversal cannot be reversed", () => {
  expect(getErrorCode(() => createReversal(REVERSAL, { reason: "Lagi" }))).toBe(
    "community/entry-not-reversible",
  );
});
