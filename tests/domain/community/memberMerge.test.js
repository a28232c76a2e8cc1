import { reissueLedgerBill, voidLedgerBill } from "../../../domain/community/ledger.js";
import { toNameKey } from "../../../domain/community/linkCandidates.js";
import { mergeLedgers } from "../../../domain/community/memberMerge.js";
import { getErrorCode } from "../../support/errors.js";
import {
  addDuesBill,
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
