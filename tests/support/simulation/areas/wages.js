import {
  addPayAdjustment,
  giveCashAdvance,
  payPayslip,
  saveWageBase,
  voidPayslip,
} from "../../../../data/wages/commands.js";
import { sumBy } from "../../../../domain/collections.js";
import { listPeriods } from "../../../../domain/dateRange.js";
import { calculatePayslip } from "../../../../domain/wages/payslipDraft.js";
import { ADJUSTMENT_KINDS } from "../../../../domain/wages/wageSchemas.js";
import { REASON } from "../choices.js";

const DATES = listPeriods({ firstDate: "2025-11-01", lastDate: "2025-12-31" }, "day");
const RANGE_DAY_COUNT = 3;
const NO_WORK = { inactiveRanges: [], pieceRatesIdr: {}, workByDate: {}, attendanceDates: [] };

/** Limits `createInput(account, context)` to owners. The business has one wage account. */
function restrictToOwners(createInput) {
  return (context) =>
    context.client.staff.role === "owner" && createInput(context.records.wageAccounts[0], context);
}

function listValidEntries({ entries }, expenses) {
  return entries.filter((entry) => !expenses.some(({ id, voided }) => id === entry.id && voided));
}

function createAdvanceInput({ id: staffId }, { random }) {
  return {
    staffId,
    amountIdr: random.nextInteger(1, 400) * 1000,
    earlierDate: DATES[0],
    expenseNote: "Kasbon",
  };
}

function createAdjustmentInput({ id: staffId }, { random }) {
  return {
    staffId,
    kind: random.pickItem(ADJUSTMENT_KINDS),
    amountIdr: random.nextInteger(1, 50) * 1000,
    note: REASON,
    date: DATES[0],
  };
}

function createPaymentInput(account, { random, records }) {
  const index = random.nextInteger(0, DATES.length - RANGE_DAY_COUNT);
  const range = { firstDate: DATES[index], lastDate: DATES[index + RANGE_DAY_COUNT - 1] };
  const entries = listValidEntries(account, records.expenses);
  const { netIdr, carryOverIdr } = calculatePayslip({
    ...NO_WORK,
    staff: {},
    account: { ...account, entries },
    range,
  });
  return {
    staffId: account.id,
    range,
    expectedNetIdr: netIdr,
    expectedCarryOverIdr: carryOverIdr,
    expenseNote: "Gaji",
  };
}

function createVoidInput({ periods }) {
  return periods.length > 0 && { payslipId: periods.at(-1).payslipId, reason: REASON };
}

function listPaidPayslips({ payslips }) {
  return payslips.filter(({ voided }) => !voided);
}

function listAdjustments(records) {
  return records
    .flatMap(({ entries }) => entries)
    .filter(({ kind }) => ADJUSTMENT_KINDS.includes(kind));
}

function compareAccount(account, records) {
  const sumAmounts = (items) => sumBy(items, ({ amountIdr }) => amountIdr);
  const payslips = listPaidPayslips(records);
  const paidDates = payslips.flatMap((payslip) => listPeriods(payslip, "day"));
  const expenses = records.expenses.filter(
    ({ category, voided }) => category === "salary" && !voided,
  );
  const debts = listValidEntries(account, records.expenses).filter(
    ({ kind }) => !ADJUSTMENT_KINDS.includes(kind),
  );
  const earnedIdr =
    sumBy(payslips, ({ wageIdr }) => wageIdr) + sumAmounts(listAdjustments(payslips));
  return [
    ["paid date count", paidDates.length, new Set(paidDates).size],
    ["salary expenses", sumAmounts(expenses), earnedIdr - sumAmounts(debts)],
  ];
}

export const WAGES_AREA = {
  collections: ["payslips", "wageAccounts"],
  visibleCollections: { wageAccounts: "base.amountIdr" },
  async setUp({ owner, addStaff }) {
    const { userId: staffId } = await addStaff("operator");
    await saveWageBase(owner, { staffId, kind: "monthly", amountIdr: 2000000 });
  },
  operations: [
    {
      command: giveCashAdvance,
      weight: 1,
      createInput: restrictToOwners(createAdvanceInput),
      listEffects: ({ saveId, input }) => [[`expense ${saveId}`, input.amountIdr]],
    },
    {
      command: addPayAdjustment,
      weight: 1,
      createInput: restrictToOwners(createAdjustmentInput),
      listEffects: ({ saveId, input }) => [[`pay adjustment ${saveId}`, input.amountIdr]],
    },
    {
      command: payPayslip,
      weight: 2,
      createInput: restrictToOwners(createPaymentInput),
      listEffects: ({ saveId, input }) => [[`expense ${saveId}`, input.expectedNetIdr]],
    },
    { command: voidPayslip, weight: 1, createInput: restrictToOwners(createVoidInput) },
  ],
  listStoredEffects: (records) =>
    listAdjustments([...records.wageAccounts, ...listPaidPayslips(records)]).map(
      ({ id, amountIdr }) => [`pay adjustment ${id}`, Math.abs(amountIdr)],
    ),
  compareRecords: ({ wageAccounts = [], ...records }) =>
    wageAccounts.flatMap((account) => compareAccount(account, records)),
};
