import { addPayment, reissueLedgerBill, voidLedgerBill } from "../../../domain/community/ledger.js";
import { toNameKey } from "../../../domain/community/linkCandidates.js";
import { mergeLedgers } from "../../../domain/community/memberMerge.js";
import { getErrorCode } from "../../support/errors.js";
import {
  addDuesBill,
  addImportedMonth,
  addNextPayment,
  createEmptyLedger,
  createTwoBillLedger,
  STAMP,
  VOID_FIELDS,
} from "./ledgerFixtures.js";

const target = createTwoBillLedger();
const paidDuplicate = addNextPayment(
  addDuesBill(createEmptyLedger("duplicate", "business"), "2027-02"),
  50000,
);

test("a month that billed both members counts once", () => {
  expect(mergeLedgers(target, paidDuplicate, STAMP).account).toMatchObject({
    id: "kenanga",
    businessId: "business",
    balanceIdr: 50000,
    duesByPeriod: { "2027-02": { id: "dues-2027-02_duplicate", paidIdr: 50000, isVoided: false } },
  });
});

test("one member's credit settles the other's bills", () => {
  const source = addNextPayment(createEmptyLedger("duplicate"), 120000);

  expect(mergeLedgers(target, source, STAMP).account).toMatchObject({
    balanceIdr: 0,
    creditIdr: 20000,
  });
});

test("a bill whose duplicate was already voided stays open", () => {
  const source = addDuesBill(createEmptyLedger("duplicate"), "2027-02");

  const { account } = mergeLedgers(
    voidLedgerBill(target, "dues-2027-02_kenanga", VOID_FIELDS),
    source,
    STAMP,
  );

  expect(account.balanceIdr).toBe(100000);
});

describe("an imported member who has paid February", () => {
  const imported = addImportedMonth(createEmptyLedger("imported"), "2027-02");

  function createPaidLedger(amountIdr, createdAt) {
    const payment = { id: "payment", receiptNumber: 1, amountIdr, createdAt };
    return addPayment(addDuesBill(createEmptyLedger(), "2027-02"), payment, []);
  }

  test.each([
    ["another import", addImportedMonth(createEmptyLedger(), "2027-02")],
    ["an earlier payment", createPaidLedger(50000, new Date("2027-01-01"))],
    ["an earlier partial payment", createPaidLedger(20000, new Date("2027-01-01"))],
  ])("gains no credit from %s of that month", (_, other) => {
    const expected = { balanceIdr: 0, creditIdr: 0 };

    expect(mergeLedgers(imported, other, STAMP).account).toMatchObject(expected);
    expect(mergeLedgers(other, imported, STAMP).account).toMatchObject(expected);
  });

  test("gains credit from a payment that follows the import", () => {
    const other = createPaidLedger(50000, new Date("2027-02-01"));

    expect(mergeLedgers(imported, other, STAMP).account.creditIdr).toBe(50000);
  });

  test("keeps the first month of their history", () => {
    const source = { ...imported, account: { ...imported.account, joinedPeriod: "2025-11" } };

    expect(mergeLedgers(target, source, STAMP).account.joinedPeriod).toBe("2025-11");
  });
});

test("a duplicate bill cannot be reissued", () => {
  const ledger = mergeLedgers(target, paidDuplicate, STAMP);

  expect(getErrorCode(() => reissueLedgerBill(ledger, "dues-2027-02_kenanga", {}))).toBe(
    "community/duplicate-bill",
  );
});

test.each([
  ["two businesses", createEmptyLedger("other", "other-business")],
  ["a member with themselves", paidDuplicate],
])("merging %s is rejected", (_, source) => {
  expect(getErrorCode(() => mergeLedgers(paidDuplicate, source, STAMP))).toBe(
    "community/not-mergeable",
  );
});

test.each(["Cemara Laundry", "LAUNDRY  CEMARA", "Cémara-laundry."])(
  "the name %j matches Cemara",
  (name) => {
    expect(toNameKey(name)).toBe("cemara");
  },
);
