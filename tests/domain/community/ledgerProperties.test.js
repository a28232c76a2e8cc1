import fc from "fast-check";
import { shiftPeriod } from "../../../domain/businessDate.js";
import { sumBy } from "../../../domain/collections.js";
import { getBillBalance } from "../../../domain/community/bill.js";
import {
  createCashEntry,
  createStatement,
  EMPTY_CASH_BOOK,
  postCashEntry,
  postPaymentChanges,
} from "../../../domain/community/cashBook.js";
import {
  addPayment,
  refundLedgerCredit,
  reissueLedgerBill,
  voidLedgerBill,
  voidLedgerPayment,
} from "../../../domain/community/ledger.js";
import { mergeLedgers } from "../../../domain/community/memberMerge.js";
import {
  applyAccountChange,
  createOverview,
  getTotalArrears,
} from "../../../domain/community/overview.js";
import { addDuesBill, createEmptyLedger, STAMP, VOID_FIELDS } from "./ledgerFixtures.js";

const MEMBER_IDS = ["melati", "kenanga"];
const PERIODS = Array.from({ length: 60 }, (_, index) => shiftPeriod("2027-01", index));
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 150 };

function selectRecord(records, selector) {
  return records[selector % records.length];
}

// Each operation leaves the ledger unchanged where it does not apply.
const LEDGER_OPERATIONS = {
  addBill: (ledger, { period, amountIdr }) => addDuesBill(ledger, period, amountIdr),
  addPayment(ledger, { index, now, amountIdr, selector }) {
    const fields = { id: `payment-${index}`, receiptNumber: index, amountIdr, createdAt: now };
    return addPayment(ledger, fields, [selectRecord(ledger.bills, selector)?.id]);
  },
  refundLedgerCredit(ledger, { index, now, amountIdr }) {
    const refundIdr = Math.min(amountIdr, ledger.account.creditIdr);
    return refundIdr > 0
      ? refundLedgerCredit(ledger, { id: `refund-${index}`, amountIdr: refundIdr, createdAt: now })
      : ledger;
  },
  voidLedgerBill(ledger, { selector }) {
    const bill = selectRecord(ledger.bills, selector);
    return bill ? voidLedgerBill(ledger, bill.id, VOID_FIELDS) : ledger;
  },
  reissueLedgerBill(ledger, { selector, amountIdr, now }) {
    const bill = selectRecord(ledger.bills, selector);
    return bill && !bill.isDuplicate
      ? reissueLedgerBill(ledger, bill.id, { amountIdr, dueDate: bill.dueDate, reissuedAt: now })
      : ledger;
  },
  mergeDuplicate(ledger, { index, period, amountIdr, selector }) {
    const billedPeriod = selectRecord(ledger.bills, selector)?.period ?? period;
    const duplicate = addDuesBill(createEmptyLedger(`duplicate-${index}`), billedPeriod, amountIdr);
    return mergeLedgers(ledger, duplicate, STAMP);
  },
  voidLedgerPayment(ledger, { selector, now }) {
    const payment = selectRecord(ledger.payments, selector);
    return payment?.refundedIdr === 0
      ? voidLedgerPayment(ledger, payment.id, { voidedAt: now })
      : ledger;
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom("income", "expense", "addBill", ...Object.keys(LEDGER_OPERATIONS)),
    memberIndex: fc.nat(MEMBER_IDS.length - 1),
    amountIdr: fc.oneof(fc.constant(50000), fc.integer({ min: 1, max: 200000 })),
    selector: fc.nat(),
  }),
  { maxLength: PERIODS.length, size: "max" },
);

/** Applies `steps`, and keeps the cash book and the overview incrementally, as the server does. */
function applySteps(steps) {
  const ledgers = MEMBER_IDS.map((id) => createEmptyLedger(id));
  const entries = [];
  let cashBook = EMPTY_CASH_BOOK;
  let overview = ledgers.reduce(
    (totals, { account }) => applyAccountChange(totals, null, account),
    createOverview({}),
  );

  steps.forEach(({ operation, memberIndex, amountIdr, selector }, index) => {
    const period = PERIODS[index];
    if (!LEDGER_OPERATIONS[operation]) {
      entries.push(createCashEntry({ kind: operation, amountIdr, date: `${period}-01` }));
      cashBook = postCashEntry(cashBook, entries.at(-1));
      return;
    }
    const previousLedger = ledgers[memberIndex];
    const ledger = LEDGER_OPERATIONS[operation](previousLedger, {
      index,
      period,
      amountIdr,
      selector,
      now: new Date(period),
    });
    cashBook = postPaymentChanges(cashBook, {
      previousPayments: previousLedger.payments,
      payments: ledger.payments,
      timeZone: "WIB",
    });
    overview = applyAccountChange(overview, previousLedger.account, ledger.account);
    ledgers[memberIndex] = ledger;
  });
  return { ledgers, entries, cashBook, overview };
}

function assertAfterAnySteps(assertState) {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => assertState(applySteps(steps))),
    PROPERTY_OPTIONS,
  );
}

function sumAmounts(records) {
  return sumBy(
    records.filter((record) => !record.isVoided),
    (record) => record.amountIdr,
  );
}

test("money received equals allocations plus credit", () => {
  assertAfterAnySteps(({ ledgers }) => {
    for (const { account, bills, payments } of ledgers) {
      const allocatedIdr = sumAmounts(payments.flatMap((payment) => payment.allocations));
      expect(sumAmounts(payments)).toBe(allocatedIdr + account.creditIdr);
      expect(sumBy(bills, (bill) => bill.paidIdr)).toBe(allocatedIdr);
    }
  });
});

test("the cash book's balance equals the sum of its entries", () => {
  assertAfterAnySteps(({ ledgers, entries, cashBook }) => {
    const expectedIdr = sumAmounts([...entries, ...ledgers.flatMap((ledger) => ledger.payments)]);
    expect(cashBook.balanceIdr).toBe(expectedIdr);
    expect(createStatement(cashBook, "2099-01").closingIdr).toBe(expectedIdr);
  });
});

test("no operation changes the statement of an earlier month", () => {
  fc.assert(
    fc.property(stepsArbitrary, fc.nat(20), (steps, index) => {
      const period = PERIODS[index];
      const expectedStatement = createStatement(
        applySteps(steps.slice(0, index + 1)).cashBook,
        period,
      );
      expect(createStatement(applySteps(steps).cashBook, period)).toEqual(expectedStatement);
    }),
    PROPERTY_OPTIONS,
  );
});

test("no bill is overpaid, no credit is negative, and credit never sits beside a balance", () => {
  assertAfterAnySteps(({ ledgers }) => {
    for (const { account, bills, payments } of ledgers) {
      expect(bills.filter((bill) => bill.paidIdr > (bill.isVoided ? 0 : bill.amountIdr))).toEqual(
        [],
      );
      expect(payments.filter((payment) => payment.creditIdr < 0)).toEqual([]);
      expect(Math.min(account.creditIdr, account.balanceIdr)).toBe(0);
    }
  });
});

test("the overview's arrears equal the overdue bills", () => {
  const today = "2029-01-01";

  assertAfterAnySteps(({ ledgers, overview }) => {
    const overdueBills = ledgers
      .flatMap((ledger) => ledger.bills)
      .filter((bill) => bill.dueDate < today && getBillBalance(bill) > 0);
    expect(getTotalArrears(overview, today)).toEqual({
      memberCount: new Set(overdueBills.map((bill) => bill.memberId)).size,
      amountIdr: sumBy(overdueBills, getBillBalance),
    });
  });
});
