import { DomainError } from "../../../../domain/DomainError.js";
import { toWords } from "./cells.js";

const MONTH_PATTERNS = [
  /^jan(uar[iy])?$/,
  /^[fp]eb(r|ruar[iy])?$/,
  /^(mar(et|ch)?|mrt)$/,
  /^apr(il)?$/,
  /^(mei|may)$/,
  /^jun[ie]?$/,
  /^jul[iy]?$/,
  /^(ag(u|s|t|st|us|ust|ustus)|aug(ust)?)$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^no[pv](ember)?$/,
  /^de[cs](ember)?$/,
];
const TIME_PATTERN = /[T ]\d{1,2}:\d{2}.*$/i;
const YEAR_PATTERN = /^(20)?\d{2}$/;
// From 2020 to 2036. No number in this range is also a typed date, as 42027 and 50427 can be.
const MIN_DATE_SERIAL = 43831;
const MAX_DATE_SERIAL = 49999;

/** A date cell that has lost its format holds the count of days since 30 December 1899. */
function decodeDateSerial(cell) {
  const serial = Number(cell);
  if (!(serial >= MIN_DATE_SERIAL && serial <= MAX_DATE_SERIAL)) return cell;
  return new Date(Date.UTC(1899, 11, 30 + serial)).toISOString();
}

function splitDate(cell) {
  return toWords(String(cell).replace(TIME_PATTERN, "")).match(/\p{L}+|\d+/gu) ?? [];
}

/** Returns 1 to 12, or 0 for any other word. */
function findNamedMonth(word) {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
}

function orderParts(parts, isMonthFirst) {
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  if (parts.length < 3) return { month: first, year: second };
  const startsWithMonth = findNamedMonth(first) > 0 || (isMonthFirst && !findNamedMonth(second));
  return startsWithMonth
    ? { month: first, day: second, year: third }
    : { day: first, month: second, year: third };
}

/** Whether `cell` is a numeric date that is valid only with its month first, as `12/31/2026` is. */
export function isMonthFirstDate(cell) {
  return /^(0?[1-9]|1[0-2]) (1[3-9]|2\d|3[01]) (20)?\d{2}$/.test(splitDate(cell).join(" "));
}

/** Returns `{ year, month, day }`, or null. `year` and `day` are null when `cell` omits them. */
export function parseMonth(cell, isMonthFirst = false) {
  const parts = splitDate(cell).filter((part) => !["iuran", "bulan", "dues"].includes(part));
  if (parts.length > 3 || (parts.length === 1 && !findNamedMonth(parts[0]))) return null;
  const { year, month, day } = orderParts(parts, isMonthFirst);
  const monthNumber = findNamedMonth(month) || Number(month);
  if (!(monthNumber >= 1 && monthNumber <= 12)) return null;
  if ((year && !YEAR_PATTERN.test(year)) || (day && !(Number(day) <= 31))) return null;
  return {
    year: year ? 2000 + (Number(year) % 100) : null,
    month: monthNumber,
    day: day ? Number(day) : null,
  };
}

export function toPeriod(year, month) {
  return `${year}-${String(month).padStart(2, "0")}`;
}

/** Returns the first year that `text` names, or null. */
export function findYear(text) {
  return Number(/(?<!\d)20\d{2}(?!\d)/.exec(text)?.[0]) || null;
}

export function assertYearKnown(year, cell) {
  if (!year) throw new DomainError("import/missing-year", `month "${cell}" has no year`);
}

/** Returns `YYYY-MM`. `year` applies to a month without one. */
export function parsePeriodCell(cell, { year, isMonthFirst }) {
  const date = parseMonth(decodeDateSerial(cell), isMonthFirst);
  if (!date) throw new DomainError("import/invalid-month", `cell "${cell}" is not a month`);
  assertYearKnown(date.year ?? year, cell);
  return toPeriod(date.year ?? year, date.month);
}

/** Returns `YYYY-MM-DD`. */
export function parseDateCell(cell, { isMonthFirst }) {
  const { year, month, day } = parseMonth(decodeDateSerial(cell), isMonthFirst) ?? {};
  if (!day || new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day) {
    throw new DomainError("import/invalid-date", `cell "${cell}" is not a date`);
  }
  return `${toPeriod(year, month)}-${String(day).padStart(2, "0")}`;
}
