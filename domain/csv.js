import Papa from "papaparse";
import { DomainError } from "./DomainError.js";

const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@])/;

function formatCell(cell) {
  if (typeof cell === "number") return String(cell).replace(".", ",");
  const text = String(cell ?? "");
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns CSV for a decimal-comma spreadsheet. Numbers stay numeric; text never runs as a formula. */
export function formatCsv(rows) {
  if (!Array.isArray(rows) || !rows.every(Array.isArray)) {
    throw new DomainError("input/invalid", "rows is not an array of arrays");
  }
  const cells = rows.map((row) => row.map(formatCell));
  return BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter: ";" });
}
