import fc from "fast-check";
import { shiftPeriod } from "../../../domain/businessDate.js";
import { hasDuplicates, sumBy } from "../../../domain/collections.js";
import { summarizeBills } from "../../../domain/community/bill.js";
import { countUnbilledMembers, getTotalArrears } from "../../../domain/community/overview.js";
import { CURRENT_PERIOD } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { readDocument } from "../../support/database.js";

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 4, endOnFailure: true };
const STEP_COUNT = 30;
const REASON = "Salah catat";
// A random step may not apply to the records that it selects.
const EXPECTED_ERROR_CODES = [
  "community/duplicate-bill",
  "community/not-mergeable",
  "community/payment-refunded",
  "community/refund-exceeds-credit",
  "community/run-not-voided",
  "community/run-voided",
];

// Each function returns the input of the server operation with its name.
const INPUT_FACTORIES = {
  saveCommunityMember: ({ id }) => ({ memberId: id, name: id, ownerName: "", isExempt: false }),
  saveDuesPlan: ({ amountIdr }) => ({ amountIdr, dueDay: 10, firstPeriod: CURRENT_PERIOD }),
  issueUnbilledDues: () => ({ period: CURRENT_PERIOD }),
  issueOneOffBill: ({ id, amountIdr }) => ({
    saveId: id,
    title: id,
    amountIdr,
    dueDate: "2099-01-01",
    memberIds: null,
  }),
  recordDuesPayment: ({ id, account, amountIdr }) => ({
    saveId: id,
    memberId: account.id,
    amountIdr: 3 * amountIdr,
    method: "cash",
    billIds: [],
    note: "",
  }),
  refundMemberCredit: ({ id, account }) => ({
    saveId: id,
    memberId: account.id,
    amountIdr: 5000,
    method: "cash",
  }),
  voidDuesPayment: ({ payment }) => ({ paymentId: payment.id, reason: REASON }),
  voidCommunityBill: ({ bill }) => ({ billId: bill.id, reason: REASON }),
  voidBillingRun: ({ bill }) => ({ runId: bill.runId, reason: REASON }),
  reissueCommunityBill: ({ voidedBill }) => ({ billId: voidedBill.id }),
  reissueDues: ({ voidedBill }) => ({ period: voidedBill.period }),
  mergeCommunityMembers: ({ account, bill }) => ({
    memberId: account.id,
    sourceMemberId: bill.memberId,
  }),
};

const stepsArbitrary = fc.noBias(
  fc.array(
    fc.record({
      operation: fc.constantFrom(...Object.keys(INPUT_FACTORIES)),
      amountIdr: fc.integer({ min: 1, max: 90000 }),
      selector: fc.nat(),
    }),
    { minLength: STEP_COUNT, maxLength: STEP_COUNT },
  ),
);

function seedCommunity() {
  return createCallableCommunity({
    firstPeriod: shiftPeriod(CURRENT_PERIOD, -1),
    addRecords(builder) {
      const createdAt = new Date();
      for (const id of ["lili", "soka"]) builder.addMember({ id, name: id });
      builder.addOpeningHistory("soka", { "2025-01": 20000, [CURRENT_PERIOD]: 50000 });
      builder.issueNextDues(createdAt);
      builder.issueNextDues(createdAt);
      builder.addPayment("lili", { amountIdr: 170000, createdAt });
      builder.addPayment("kenanga", { amountIdr: 70000, createdAt });
    },
  });
}

async function readState(community) {
  const [accounts, bills, payments, runs, [overview], [cashBook]] = await Promise.all(
    ["memberAccounts", "bills", "payments", "billingRuns", "overviews", "cashBook"].map(
      community.list,
    ),
  );
  const { duesPlan } = await readDocument(community.path);
  return { accounts, bills, payments, runs, overview, cashBook, duesPlan };
}

function createInput({ accounts, bills, payments }, { operation, amountIdr, selector }, id) {
  const selectRecord = (records) => records[selector % records.length];
  return INPUT_FACTORIES[operation]({
    id,
    amountIdr,
    account: accounts[amountIdr % accounts.length],
    bill: selectRecord(bills),
    voidedBill: selectRecord(bills.filter((bill) => bill.isVoided)) ?? selectRecord(bills),
    payment: selectRecord(payments),
  });
}

function sumField(records, field) {
  return sumBy(
    records.filter((record) => !record.isVoided),
    (record) => record[field],
  );
}

function expectAccountMatchesRecords(account, state) {
  const bills = state.bills.filter((bill) => bill.memberId === account.id && !bill.isVoided);
  const payments = state.payments.filter((payment) => payment.memberId === account.id);
  const netIdr = sumField(bills, "amountIdr") - sumField(payments, "amountIdr");
  const matrixBills = Object.values(account.duesByPeriod);

  expect(account).toMatchObject({
    balanceIdr: Math.max(netIdr, 0),
    creditIdr: Math.max(-netIdr, 0),
  });
  expect(sumField(bills, "paidIdr") + account.creditIdr).toBe(sumField(payments, "amountIdr"));
  expect(sumField(matrixBills, "paidIdr")).toBe(
    sumField(
      bills.filter((bill) => bill.kind === "dues"),
      "paidIdr",
    ),
  );
  expect(hasDuplicates(bills.map((bill) => bill.runId))).toBe(false);
}

function expectConsistentState(state) {
  const { accounts, bills, payments, runs, overview, cashBook } = state;
  for (const account of accounts) expectAccountMatchesRecords(account, state);
  for (const run of runs) {
    expect(run).toMatchObject(summarizeBills(bills.filter((bill) => bill.runId === run.id)));
  }
  expect(overview.activeMemberCount).toBe(accounts.length);
  expect(getTotalArrears(overview, "2100-01-01")).toEqual({
    memberCount: accounts.filter((account) => account.balanceIdr > 0).length,
    amountIdr: sumField(bills, "amountIdr") - sumField(bills, "paidIdr"),
  });
  expect(countUnbilledMembers(overview, CURRENT_PERIOD)).toBe(
    accounts.filter((account) => !account.duesByPeriod[CURRENT_PERIOD]).length,
  );
  expect(cashBook.balanceIdr).toBe(
    sumField(
      payments.filter((payment) => payment.kind !== "opening"),
      "amountIdr",
    ),
  );
}

test("bills, credit, the overview and the cash book agree after each operation of a random sequence", async () => {
  const effectiveOperations = new Set();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const community = await seedCommunity();
      let state = await readState(community);
      for (const [index, step] of steps.entries()) {
        const previousState = state;
        await community
          .runAsManager(step.operation, createInput(state, step, `step-${index}`))
          .catch((error) => {
            if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
          });
        state = await readState(community);
        expectConsistentState(state);
        if (JSON.stringify(state) !== JSON.stringify(previousState))
          effectiveOperations.add(step.operation);
      }
    }),
    PROPERTY_OPTIONS,
  );

  expect(effectiveOperations).toEqual(new Set(Object.keys(INPUT_FACTORIES)));
});
