import { sumBy } from "../../../../domain/collections.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { parseMinimumQuantity, parseTurnaroundHours } from "../../../../domain/services/service.js";
import { splitSpeedSuffix } from "../../../../domain/services/serviceSuggestions.js";
import { findUnit, parseAmountCell, parseUnitCell, toWords } from "./cells.js";
import { assertFieldPresent } from "./RowReader.js";

const PRICE_UNIT_PATTERN = / ?(\/|per ) ?[a-z].*$/i;
const CATEGORY_PATTERNS = {
  weight: /^(kiloan|(by )?weight)$/,
  clothing: /^(pakaian|baju|clothing|clothes)$/,
  household: /^((perlengkapan )?rumah( tangga)?|household)$/,
  other: /^(lain lain|lainnya|others?)$/,
};

function parsePriceCell(cell) {
  return parseAmountCell(typeof cell === "string" ? cell.replace(PRICE_UNIT_PATTERN, "") : cell);
}

/** `columnUnit` applies to a bare number, which is ambiguous without one. */
function parseTurnaroundCell(cell, columnUnit) {
  const [, count] = /^(\d+)(?:[.,]0{1,2})?$/.exec(cell) ?? [];
  if (!count) return parseTurnaroundHours(cell);
  if (columnUnit) return parseTurnaroundHours(`${count} ${columnUnit}`);
  throw new DomainError("import/ambiguous-turnaround", `cell "${cell}" can be days or hours`);
}

function findCategory(cell) {
  const categories = Object.keys(CATEGORY_PATTERNS);
  return categories.find((category) => CATEGORY_PATTERNS[category].test(toWords(cell))) ?? null;
}

/** A price list without a unit column writes `7.000/kg`, `Harga per kg` or the category `Kiloan`. */
function readUnit(row) {
  // In "Harga satuan" and "Unit price", the word does not mean pieces.
  const priceHeader = row.listColumns("price")[0].header.replace(/satuan|unit/i, "");
  return (
    row.readField("unit", parseUnitCell) ??
    row.readField("price", findUnit) ??
    findUnit(priceHeader) ??
    row.readField("category", findUnit)
  );
}

/** The name ends with the speed, also when the sheet has a column for it. */
function readServiceName(row) {
  const name = row.readName();
  const speed = row.readField("speed");
  return speed && splitSpeedSuffix(name).groupName === name ? `${name} ${speed}` : name;
}

/** Days and hours can each have a column. Returns null when all are blank. */
function readTurnaround(row) {
  const parts = [
    row.readField("turnaroundDays", (cell) => parseTurnaroundCell(cell, "days")),
    row.readField("turnaroundHours", (cell) => parseTurnaroundCell(cell, "hours")),
    row.readField("turnaround", parseTurnaroundCell),
  ].filter((hours) => hours !== null);
  // Equal parts, such as 2 days and 48 hours, state one duration twice.
  return parts.length > 0 ? sumBy([...new Set(parts)], (hours) => hours) : null;
}

export function parseService(row) {
  const service = {
    name: readServiceName(row),
    priceIdr: row.readField("price", parsePriceCell),
    unit: readUnit(row),
    turnaroundHours: readTurnaround(row),
    minimumQty: row.readField("minimumQty", parseMinimumQuantity),
    category: row.readField("category", findCategory),
  };
  assertFieldPresent("price", service.priceIdr);
  assertFieldPresent("unit", service.unit);
  return service;
}
