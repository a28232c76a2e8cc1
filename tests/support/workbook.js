import readExcelFile from "read-excel-file/node";
import { createWorkbook, planWorkbook } from "../../data/reports/workbook.js";
import { getBusinessDate, shiftPeriod } from "../../domain/businessDate.js";
import { sumBy } from "../../domain/collections.js";

const today = getBusinessDate(new Date(), "WIB");

/** Includes all that a test records, also when it runs past midnight. */
export const RECENT_RANGE = { firstDate: today, lastDate: shiftPeriod(today, 1) };

/** Returns `{ rowsBySheet, listRecords(sheet), sumColumn(sheet, header) }` for an .xlsx file. */
export async function parseWorkbook(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes));
  const rowsBySheet = Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));

  function listRecords(sheet) {
    const [headers, ...rows] = rowsBySheet[sheet];
    return rows.map((row) => Object.fromEntries(headers.map((name, index) => [name, row[index]])));
  }

  const sumColumn = (sheet, header) => sumBy(listRecords(sheet), (record) => record[header]);
  return { rowsBySheet, listRecords, sumColumn };
}

/** Returns each file of an export as `parseWorkbook` does, with its `base64`. */
export async function exportWorkbooks(client, fields) {
  const input = { range: RECENT_RANGE, branchId: null, language: "id", ...fields };
  const { parts } = await planWorkbook(client, input);
  return Promise.all(
    parts.map(async (part) => {
      const { base64 } = await createWorkbook(client, { part, ...input });
      return { base64, ...(await parseWorkbook(Buffer.from(base64, "base64"))) };
    }),
  );
}
