import { createBill, getEffectiveDueDate } from "../../../domain/community/bill.js";
import { createDuesTerms } from "../../../domain/community/billingRun.js";
import {
  addBill,
  refundLedgerCredit,
  reissueLedgerBill,
  voidLedgerBill,
  voidLedgerPayment,
} from "../../../domain/community/ledger.js";
import { getErrorCode } from "../../support/errors.js";
import {
  addDuesBill,
  addNextPayment,
  createEmptyLedger,
  createTwoBillLedger,
  VOID_FIELDS,
} from "./ledgerFixtures.js";

function listPaidAmounts(ledger) {
  return ledger.bills.map((bill) => bill.paidIdr);
}

test("a payment settles the oldest bill first", () => {
  const ledger = addNextPayment(createTwoBillLedger(), 70000);

  expect(ledger.bills).toMatchObject([{ status: "paid" }, { status: "unpaid", paidIdr: 20000 }]);
});

test("a payment settles the chosen bill first, and its surplus goes to the others", () => {
  const ledger = addNextPayment(createTwoBillLedger(), 70000, ["dues-2027-02_kenanga"]);

  expect(listPaidAmounts(ledger)).toEqual([20000, 50000]);
});

test("a surplus becomes credit", () => {
  const ledger = addNextPayment(createTwoBillLedger(), 130000);

  expect(ledger.account).toMatchObject({ balanceIdr: 0, creditIdr: 30000, oldestDueDate: null });
});

test("credit settles a later bill", () => {
  const ledger = addDuesBill(addNextPayment(createTwoBillLedger(), 130000), "2027-03");

  expect(ledger.account).toMatchObject({ balanceIdr: 20000, creditIdr: 0 });
});

test("voiding a payment also reverses what its credit funded later", () => {
  const ledger = addDuesBill(addNextPayment(createTwoBillLedger(), 130000), "2027-03");

  expect(listPaidAmounts(voidLedgerPayment(ledger, "payment-1", VOID_FIELDS))).toEqual([0, 0, 0]);
});

test("another payment's credit settles a bill that a void reopens", () => {
  const ledger = addNextPayment(addNextPayment(createTwoBillLedger(), 100000), 60000);

  expect(listPaidAmounts(voidLedgerPayment(ledger, "payment-1", VOID_FIELDS))).toEqual([
    50000, 10000,
  ]);
});

test("what was paid on a voided bill goes to other bills, and then to credit", () => {
  const ledger = voidLedgerBill(
    addNextPayment(createTwoBillLedger(), 70000),
    "dues-2027-01_kenanga",
    VOID_FIELDS,
  );

  expect(listPaidAmounts(ledger)).toEqual([0, 50000]);
  expect(ledger.account.creditIdr).toBe(20000);
});

describe("a reissued bill", () => {
  const BILL_ID = "dues-2027-01_kenanga";
  const REISSUED_AT = new Date("2027-01-09T10:00:00+07:00");
  const voidedLedger = voidLedgerBill(
    addNextPayment(createTwoBillLedger(), 70000),
    BILL_ID,
    VOID_FIELDS,
  );
  const ledger = reissueLedgerBill(voidedLedger, BILL_ID, {
    amountIdr: 50000,
    dueDate: "2027-01-10",
    staffName: "Dewi",
    reissuedAt: REISSUED_AT,
  });

  test("is settled from credit", () => {
    expect(ledger.account).toMatchObject({ balanceIdr: 30000, creditIdr: 0 });
  });

  test("keeps the record of its void", () => {
    expect(ledger.bills[0].reissues).toMatchObject([
      { voidReason: "Salah catat", reissuedAt: REISSUED_AT },
    ]);
  });
});

test("a refund cannot exceed the credit", () => {
  const ledger = addNextPayment(createTwoBillLedger(), 130000);

  expect(getErrorCode(() => refundLedgerCredit(ledger, { id: "refund", amountIdr: 30001 }))).toBe(
    "community/refund-exceeds-credit",
  );
});

test("a payment that funded a refund cannot be voided", () => {
  const ledger = refundLedgerCredit(addNextPayment(createTwoBillLedger(), 130000), {
    id: "refund",
    amountIdr: 30000,
  });

  expect(getErrorCode(() => voidLedgerPayment(ledger, "payment-1", VOID_FIELDS))).toBe(
    "community/payment-refunded",
  );
});

test("dues that were issued late are settled before the next month's", () => {
  const ledger = addDuesBill(createEmptyLedger(), "2027-02");
  const terms = {
    ...createDuesTerms({ amountIdr: 50000, dueDay: 10 }, "2027-01"),
    dueDate: "2027-02-12",
  };

  const { account } = addNextPayment(addBill(ledger, createBill(terms, ledger.account, {})), 50000);

  expect(account.openBills).toMatchObject([{ period: "2027-02" }]);
});

test.each([
  ["2027-01-05", "2027-01-05"],
  ["2027-01-10", "2027-01-17"],
])("dues that are due on 5 January and issued on %s are due on %s", (today, expectedDate) => {
  expect(getEffectiveDueDate("2027-01-05", today)).toBe(expectedDate);
});
