import { sumBy } from "./collections.js";
import { DomainError } from "./DomainError.js";
import { formatInteger, MINUS_SIGN } from "./money.js";
import { normalizeText } from "./text.js";

export const SERVICE_UNITS = ["kg", "pcs", "m2"];
export const UNIT_SYMBOLS = { kg: "kg", pcs: "pcs", m2: "m²" };
export const MAX_QUANTITY = 9999.99;

const UNIT_SUFFIXES = {
  kg: / ?(kg|kilo|kilogram)\.?$/i,
  pcs: / ?(pcs|pc|buah|potong)\.?$/i,
  m2: / ?(m2|m²)$/i,
};

/** Returns `qty` as an integer count of hundredths, for exact arithmetic. */
export function toHundredths(qty) {
  return Math.round(qty * 100);
}

export function addQuantities(...quantities) {
  return sumBy(quantities, toHundredths) / 100;
}

export function assertQuantity(qty, unit = "kg") {
  if (!Number.isFinite(qty)) {
    throw new DomainError("quantity/invalid", `qty ${qty} is not a number`);
  }
  if (qty <= 0) {
    throw new DomainError("quantity/not-positive", `qty ${qty} is not positive`);
  }
  if (toHundredths(qty) / 100 !== qty) {
    throw new DomainError("quantity/too-precise", `qty ${qty} has more than 2 decimals`);
  }
  if (qty > MAX_QUANTITY) {
    throw new DomainError("quantity/too-large", `qty ${qty} exceeds ${MAX_QUANTITY}`);
  }
  if (unit === "pcs" && !Number.isInteger(qty)) {
    throw new DomainError("quantity/not-whole", `qty ${qty} is not an integer for unit pcs`);
  }
}

/** Parses `3,5`, `3.5` or `3,5 kg`. Keypads differ, so both separators are decimal. */
export function parseQuantity(text, unit = "kg") {
  const numberText = normalizeText(text).replace(UNIT_SUFFIXES[unit], "").replace(",", ".");
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(numberText)) {
    throw new DomainError("quantity/invalid", `text "${text}" is not a quantity in ${unit}`);
  }
  // Checked on the text, because `1.000` may mean either one or one thousand.
  if (/\.\d{3,}$/.test(numberText)) {
    throw new DomainError("quantity/too-precise", `text "${text}" has more than 2 decimals`);
  }
  const qty = Number(numberText);
  assertQuantity(qty, unit);
  return qty;
}

/** Returns editable text with a decimal comma and no grouping: `3,5`. */
export function formatDecimal(value) {
  return String(toHundredths(value) / 100).replace(".", ",");
}

/** Returns `3,5 kg` or `4.120 kg` for a non-negative `qty`. */
export function formatQuantity(qty, unit) {
  const numberText = formatDecimal(qty).replace(/^\d+/, (digits) => formatInteger(Number(digits)));
  return `${numberText} ${Object.hasOwn(UNIT_SYMBOLS, unit) ? UNIT_SYMBOLS[unit] : unit}`;
}

/** Returns `+3,5 kg` or `−3,5 kg`. */
export function formatSignedQuantity(qty, unit) {
  return `${qty < 0 ? MINUS_SIGN : "+"}${formatQuantity(Math.abs(qty), unit)}`;
}
