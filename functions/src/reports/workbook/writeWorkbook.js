import { createHeadingCell } from "../../../../domain/reports/workbook/cells.js";

const CELL_STYLES = {
  heading: { fontWeight: "bold", bottomBorderStyle: "thin" },
  total: { fontWeight: "bold" },
  date: { format: "dd/mm/yyyy" },
  time: { format: "hh:mm" },
  dateTime: { format: "dd/mm/yyyy hh:mm" },
};
const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 45;
// Also covers the thousands separators of an amount.
const COLUMN_PADDING = 4;

/** The format "@" stops a spreadsheet from reading edited text as a number, a date or a formula. */
function getDefaultFormat(value) {
  if (typeof value === "string") return "@";
  return Number.isInteger(value) ? "#,##0" : "#,##0.00";
}

function toSheetCell(cell) {
  if (cell === null || cell === undefined || cell === "") return null;
  const { value, style } = typeof cell === "object" ? cell : { value: cell };
  return { value, format: getDefaultFormat(value), ...CELL_STYLES[style] };
}

function listColumnWidths(data) {
  const widths = [];
  for (const cells of data) {
    cells.forEach((cell, index) => {
      const text = cell?.value instanceof Date ? cell.format : String(cell?.value ?? "");
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, text.length + COLUMN_PADDING);
    });
  }
  return widths.map((width) => ({ width: Math.min(width, MAX_COLUMN_WIDTH) }));
}

function toSheet({ name, rows: [firstRow, ...otherRows], hasHeaderRow }) {
  const rows = [hasHeaderRow ? firstRow.map(createHeadingCell) : firstRow, ...otherRows];
  const data = rows.map((cells) => cells.map(toSheetCell));
  return {
    sheet: name,
    data,
    columns: listColumnWidths(data),
    ...(hasHeaderRow ? { stickyRowsCount: 1 } : { stickyColumnsCount: 1 }),
  };
}

/** Returns the .xlsx file of `sheets`, each `{ name, rows, hasHeaderRow }`, as a Buffer. */
export async function writeWorkbook(sheets) {
  // Loaded on use, so that no other function's cold start includes it.
  const { default: writeExcelFile } = await import("write-excel-file/universal-single-thread");
  return Buffer.from(await writeExcelFile(sheets.map(toSheet)).toArrayBuffer());
}
