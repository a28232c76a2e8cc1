import { DomainError } from "../DomainError.js";
import { formatInteger } from "../money.js";
import { normalizeText } from "../text.js";

export const MAX_STOCK_QUANTITY = 9_999_999;

// Units that are measured to 3 decimals, so `1.250` can be a fraction as well as a grouped integer.
const DECIMAL_UNIT_PATTERN = /^(kg|kilo|kilogram|ton|l|lt|ltr|liter|litre|m|meter|m2|m3)$/;
const SMALL_UNIT_PATTERN = /^(ml|cc|g|gr|gram|cm)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Returns `qty` as an integer count of thousandths, for exact arithmetic. */
export function toThousandths(qty) {
  return Math.round(qty * 1000);
}

/** Whether `unit` is a volume, weight or length, and not a count. */
export function isMeasuredUnit(unit) {
  return [DECIMAL_UNIT_PATTERN, SMALL_UNIT_PATTERN].some((pattern) =>
    pattern.test(unit.toLowerCase()),
  );
}

function parseQuantityText(text, unit) {
  const [, numberText, suffix] = /^([-\d.,]*) ?(.*)$/.exec(normalizeText(text).toLowerCase());
  const ambiguousSeparator = DECIMAL_UNIT_PATTERN.test(unit) ? "." : ",";
  if (SINGLE_GROUP_PATTERN.exec(numberText)?.[1] === ambiguousSeparator) {
    throw new DomainError("stock/ambiguous", `text "${text}" is ambiguous for unit "${unit}"`);
  }
  const digits = GROUPED_PATTERN.test(numberText) ? numberText.replaceAll(".", "") : numberText;
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits) || !["", unit].includes(suffix)) {
    throw new DomainError("quantity/invalid", `text "${text}" is not a quantity in "${unit}"`);
  }
  return Number(digits.replace(",", "."));
}

/** Parses typed text or a number. The quantity may be 0, and the text may end in `unit`. */
export function parseStockQuantity(input, unit) {
  const unitText = unit.toLowerCase();
  const qty = typeof input === "number" ? input : parseQuantityText(input, unitText);
  if (qty < 0) throw new DomainError("quantity/not-positive", `qty ${qty} is negative`);
  if (qty > MAX_STOCK_QUANTITY) {
    throw new DomainError("stock/too-large", `qty ${qty} exceeds ${MAX_STOCK_QUANTITY}`);
  }
  if (toThousandths(qty) / 1000 !== qty) {
    throw new DomainError("stock/too-precise", `qty ${qty} has more than 3 decimals`);
  }
  if (unitText === "pcs" && !Number.isInteger(qty)) {
    throw new DomainError("quantity/not-whole", `qty ${qty} is not an integer for unit pcs`);
  }
  return qty;
}

/** Returns editable text with a decimal comma and no grouping: `0,025`. */
export function formatStockDecimal(qty) {
  return String(qty).replace(".", ",");
}

/** Returns `0,025 liter` or `5.000 ml` for a non-negative `qty`. */
export function formatStockQuantity(qty, unit) {
  const numberText = formatStockDecimal(qty).replace(/^\d+/, (digits) =>
    formatInteger(Number(digits)),
  );
  return `${numberText} ${unit}`;
}
