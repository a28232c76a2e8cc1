import { reissueLedgerBill, voidLedgerBill } from "../../../domain/community/ledger.js";
import { mergeLedgers } from "../../../domain/community/memberMerge.js";
import { assertMemberUnused } from "../../../domain/imports/memberUndo.js";
import { getErrorCode } from "../../support/errors.js";
import {
  addDuesBill,
  addImportedMonth,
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
