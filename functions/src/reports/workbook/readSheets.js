// Each function returns the rows of its sheets, by their keys under `workbook.sheets` in the locales.
import { includesDate } from "../../../../domain/dateRange.js";
import { createExportFormat } from "../../../../domain/reports/exportFormats.js";
import { sumSummaries } from "../../../../domain/reports/report.js";
import { listCashSessionRows } from "../../../../domain/reports/workbook/cashSessionRows.js";
import {
  listCustomerRows,
  listPrepaidBalanceRows,
} from "../../../../domain/reports/workbook/customerRows.js";
import { listProfitAndLossRows } from "../../../../domain/reports/workbook/profitAndLoss.js";
import { listWageRows } from "../../../../domain/reports/workbook/wageRows.js";

/** `range` is the part's, and `exportRange` that of all parts. */
export async function readRangeSheets(reader, { range, exportRange, scopeText }, context) {
  const orderFormat = createExportFormat("orders", context);
  const [
    summaries,
    orderRows,
    payments,
    cashSessions,
    cashCorrections,
    expenses,
    payslips,
    entries,
  ] = await Promise.all([
    reader.readDaySummaries(exportRange),
    reader.readRange("orders", range, orderFormat.toRow),
    reader.readRange("payments", range),
    reader.readRange("cashSessions", range),
    reader.readRange("cashCorrections", range),
    reader.readRange("expenses", range),
    reader.readRange("payslips", range),
    reader.readRange("prepaidLedger", range),
  ]);
  const totals = sumSummaries(summaries.filter(({ period }) => includesDate(range, period)));
  const packageSales = payments.filter(({ prepaidKind }) => prepaidKind === "packageSale");

  function listRows(collection, records) {
    const { headerRow, toRow } = createExportFormat(collection, context);
    return [headerRow, ...records.map(toRow)];
  }

  return {
    profitAndLoss: listProfitAndLossRows({ summaries, range, scopeText }, context),
    orders: [orderFormat.headerRow, ...orderRows, ...packageSales.map(orderFormat.toRow)],
    payments: listRows("payments", payments),
    cashSessions: listCashSessionRows({ cashSessions, cashCorrections, totals }, context),
    expenses: listRows("expenses", expenses),
    wages: listWageRows({ payslips, expenses }, context),
    ...(context.hasPrepaid && { prepaidLedger: listRows("prepaidLedger", entries) }),
  };
}

export async function readCustomerSheets(reader, context) {
  const records = await reader.readCustomerRecords();
  return {
    customers: listCustomerRows(records, context),
    prepaidBalances: listPrepaidBalanceRows(records, context),
  };
}
