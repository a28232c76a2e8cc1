import { DomainError } from "../../../../domain/DomainError.js";
import { normalizeCell, toWords } from "./cells.js";
import { findYear, parseMonth, toPeriod } from "./dates.js";
import { detectFields } from "./headers.js";

export const HEADER_SEARCH_ROW_COUNT = 30;

const MAX_COLUMN_COUNT = 200;
// A full date above a table is when it was printed, and not the year that it covers.
const FULL_DATE_PATTERN = /\d[/.-]\d{1,2}[/.-]\d/;
const SHEET_NAME_PATTERNS = {
  customers: /pelanggan|konsumen|customer/,
  services: /layanan|harga|service|price/,
  members: /anggota|iuran|member|dues/,
};

/** Returns the `rowNumber` with the most known headers, or 0, and that count as `score`. */
export function findHeaderRow(kind, rows) {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => {
    const fields = detectFields(kind, cells.slice(0, MAX_COLUMN_COUNT)).filter(Boolean);
    // A data row can hold months too.
    return fields.every((field) => field === "month") ? 0 : new Set(fields).size;
  });
  const score = Math.max(0, ...scores);
  return { rowNumber: score === 0 ? 0 : scores.indexOf(score) + 1, score };
}

function findSheetIndex(kind, sheets) {
  const scores = sheets.map(({ name, rows }) => {
    const hasMatchingName = SHEET_NAME_PATTERNS[kind].test(toWords(name));
    return findHeaderRow(kind, rows).score * (hasMatchingName ? 2 : 1);
  });
  return scores.indexOf(Math.max(...scores));
}

function countColumns(rows) {
  const columnCount = rows.reduce(
    (count, cells) => Math.max(count, cells.findLastIndex((cell) => cell !== "") + 1),
    0,
  );
  if (columnCount <= MAX_COLUMN_COUNT) return columnCount;
  throw new DomainError(
    "import/too-many-columns",
    `columnCount ${columnCount} exceeds ${MAX_COLUMN_COUNT}`,
    { limit: MAX_COLUMN_COUNT },
  );
}

/** A month grid often has a second header row, with the months under a merged title. */
function hasMonthSubheader(kind, headers, nextCells = []) {
  const nameIndex = detectFields(kind, headers).indexOf("name");
  const monthCount = detectFields(kind, nextCells).filter((field) => field === "month").length;
  return monthCount > 1 && nextCells[nameIndex] === "";
}

/** Returns the year that the titles agree on, or null. A title such as `2026/2027` names its first. */
function findTitleYear(titles) {
  const years = new Set(
    titles
      .filter((title) => !FULL_DATE_PATTERN.test(title))
      .map(findYear)
      .filter(Boolean),
  );
  return years.size === 1 ? [...years][0] : null;
}

/** A grid crosses into another year from a late month to an early one, or from January to December. */
function getYearChange(previousMonth, month) {
  if (previousMonth - month > 6) return 1;
  return previousMonth === 1 && month === 12 ? -1 : 0;
}

/** A month without a year takes it from the column before, and the first one is in `firstYear`. */
function listColumnPeriods(headers, fields, firstYear) {
  let previous = { year: firstYear, month: 0 };
  return headers.map((header, index) => {
    const date = fields[index] === "month" && parseMonth(header);
    if (!date) return null;
    const impliedYear = previous.year && previous.year + getYearChange(previous.month, date.month);
    previous = { year: date.year ?? impliedYear, month: date.month };
    return previous.year && toPeriod(previous.year, date.month);
  });
}

/**
 * Returns `{ sheetIndex, headerRowNumber, firstRowNumber, year, columns }`, and detects each value
 * that `overrides` omits. A column is `{ index, header, field, period }`.
 */
export function detectLayout(kind, { sheets, fileName }, overrides) {
  const sheetIndex = sheets[overrides.sheetIndex]
    ? overrides.sheetIndex
    : findSheetIndex(kind, sheets);
  const { name: sheetName, rows } = sheets[sheetIndex];
  const columnCount = countColumns(rows);
  const getCells = (rowNumber) =>
    Array.from({ length: columnCount }, (_, index) => normalizeCell(rows[rowNumber - 1]?.[index]));

  const headerRowNumber = overrides.headerRowNumber ?? findHeaderRow(kind, rows).rowNumber;
  const [upperCells, lowerCells] = [headerRowNumber, headerRowNumber + 1].map(getCells);
  const hasSubheader = hasMonthSubheader(kind, upperCells, lowerCells);
  const headers = upperCells.map((cell, index) =>
    String((hasSubheader && lowerCells[index]) || cell),
  );
  const lastHeaderRowNumber = headerRowNumber + (hasSubheader ? 1 : 0);
  const fields = overrides.fields ?? detectFields(kind, headers);

  const titles = rows.slice(0, Math.max(lastHeaderRowNumber - 1, 0)).flat();
  const year =
    overrides.year ??
    findYear(getCells(lastHeaderRowNumber - 1)[fields.indexOf("month")]) ??
    findTitleYear([sheetName, ...titles]) ??
    findTitleYear([sheetName, ...titles, fileName]);
  const periods = listColumnPeriods(headers, fields, year);
  const columns = headers.map((header, index) => ({
    index,
    header,
    field: fields[index] ?? null,
    period: periods[index],
  }));
  return { sheetIndex, headerRowNumber, firstRowNumber: lastHeaderRowNumber + 1, year, columns };
}
