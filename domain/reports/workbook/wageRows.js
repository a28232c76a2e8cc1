import { sumBy } from "../../collections.js";
import { WORK_ITEMS } from "../../wages/workItems.js";
import { createOriginColumns, listTableRows, VOIDABLE_AMOUNT_COLUMNS } from "../exportFormats.js";
import { createBusinessDateCell } from "./cells.js";

function sumPieceRates({ lines, corrections }) {
  const workLines = [...lines, ...corrections].filter(({ item }) => WORK_ITEMS.includes(item));
  return sumBy(workLines, ({ amountIdr }) => amountIdr);
}

function createPayslipColumn(getCell) {
  return ({ payslip }) => (payslip ? getCell(payslip) : null);
}

function createEntryColumn(kind) {
  return createPayslipColumn(({ entries }) =>
    sumBy(entries, (entry) => (entry.kind === kind ? entry.amountIdr : 0)),
  );
}

const COLUMNS = {
  ...createOriginColumns("branchId", "date"),
  kind: ({ kind }, { t }) => t(`workbook.wageKinds.${kind}`),
  description: (record) => record.note,
  firstDate: createPayslipColumn(({ firstDate }) => createBusinessDateCell(firstDate)),
  lastDate: createPayslipColumn(({ lastDate }) => createBusinessDateCell(lastDate)),
  baseWage: createPayslipColumn((payslip) => payslip.wageIdr - sumPieceRates(payslip)),
  pieceRates: createPayslipColumn(sumPieceRates),
  wageBonus: createEntryColumn("bonus"),
  wageDeductions: createEntryColumn("deduction"),
  advances: createEntryColumn("advance"),
  previousCarryOver: createEntryColumn("carryOver"),
  nextCarryOver: createPayslipColumn(({ carryOverIdr }) => carryOverIdr),
  ...VOIDABLE_AMOUNT_COLUMNS,
};

function toWageRecord(payslip) {
  const { staffName, netIdr, paid } = payslip;
  return {
    ...payslip,
    payslip,
    kind: "payslip",
    note: staffName,
    amountIdr: netIdr,
    date: paid.at,
  };
}

/** Lists payslips, advances and other salary expenses, which add up to the report's salaries. */
export function listWageRows({ payslips, expenses }, context) {
  const payslipExpenseIds = new Set(payslips.map(({ expenseId }) => expenseId));
  const otherRecords = expenses
    .filter(({ id, category }) => category === "salary" && !payslipExpenseIds.has(id))
    .map((expense) => ({ ...expense, kind: "expense" }));
  const records = [...payslips.map(toWageRecord), ...otherRecords];
  return listTableRows(
    COLUMNS,
    records.sort((first, second) => first.date - second.date),
    context,
  );
}
