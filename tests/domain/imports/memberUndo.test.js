import { reissueLedgerBill, voidLedgerBill } from "../../../domain/community/ledger.js";
import { mergeLedgers } from "../../../domain/community/memberMerge.js";
import { assertMemberUnused, revertMemberEntry } from "../../../domain/imports/memberUndo.js";
import { getErrorCode } from "../../support/errors.js";
import {
  addDuesBill,
  addImportedMonth,
  addNextPayment,
  createEmptyLedger,
  STAMP,
  VOID_FIELDS,
} from "../community/ledgerFixtures.js";

const BILL_ID = "dues-2027-01_kenanga";
const imported = addImportedMonth(createEmptyLedger(), "2027-01", 0);

function checkUndo(ledger, { action = "add", incompleteRuns = [] } = {}) {
  const balances = [{ period: "2027-01", paidIdr: 0 }];
  assertMemberUnused(
    { ...ledger, responses: [] },
    { id: "opening-kenanga", recordId: "kenanga", action, balances },
    { applicants: [], incompleteRuns },
  );
}

test.each(["add", "create"])("an unchanged entry with action %s can be undone", (action) => {
  expect(() => checkUndo(imported, { action })).not.toThrow();
});

test("a reissued bill counts as used", () => {
  const ledger = reissueLedgerBill(voidLedgerBill(imported, BILL_ID, VOID_FIELDS), BILL_ID, {
    amountIdr: 60000,
    dueDate: "2027-01-20",
  });

  expect(getErrorCode(() => checkUndo(ledger))).toBe("import/record-used");
});

test("a bill that replaced another in a merge counts as used", () => {
  const ledger = mergeLedgers(imported, addDuesBill(createEmptyLedger("other"), "2027-01"), STAMP);

  expect(getErrorCode(() => checkUndo(ledger))).toBe("import/record-used");
});

test("a member who is pending in a billing run counts as used", () => {
  const options = { action: "create", incompleteRuns: [{ pendingMemberIds: ["kenanga"] }] };

  expect(getErrorCode(() => checkUndo(imported, options))).toBe("import/record-used");
});

describe("an entry that settled a stored bill", () => {
  const billed = addDuesBill(createEmptyLedger(), "2027-01");
  const settled = addImportedMonth(billed, "2027-01");
  const entry = {
    id: "opening-kenanga",
    action: "add",
    balances: [{ period: "2027-01", paidIdr: 50000, settledIdr: 50000 }],
    previousJoinedPeriod: "2027-01",
  };

  test("reopens that bill when it is undone", () => {
    assertMemberUnused(settled, entry, {});
    const { account, bills } = revertMemberEntry(settled, entry);

    expect(settled.bills).toMatchObject([{ status: "paid" }]);
    expect({ account, bills }).toEqual({ account: billed.account, bills: billed.bills });
  });

  test("keeps the month in which the member has rejoined since", () => {
    const member = { ...settled, account: { ...settled.account, joinedPeriod: "2027-06" } };

    expect(revertMemberEntry(member, entry).account.joinedPeriod).toBe("2027-06");
  });

  test.each([
    ["a void of that bill", voidLedgerBill(settled, BILL_ID, VOID_FIELDS)],
    ["a later payment", addNextPayment(settled, 10000)],
  ])("counts as used after %s", (_, member) => {
    expect(getErrorCode(() => assertMemberUnused(member, entry, {}))).toBe("import/record-used");
  });
});
