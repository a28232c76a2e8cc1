// A cell is a number or a string. Each parser takes a cell that is not blank.
import { DomainError } from "../../../../domain/DomainError.js";
import { assertRupiah, parseRupiah } from "../../../../domain/money.js";
import { normalizePhoneNumber } from "../../../../domain/phoneNumber.js";
import { normalizeText } from "../../../../domain/text.js";

const BLANK_PATTERN = /^((rp\.? ?)?[-\u2013\u2014]*|`+|null|none|tidak ada|kosong)$/i;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;
const ABBREVIATED_AMOUNT_PATTERN = /^(?:rp\.? ?)?(\d+(?:[.,]\d{1,2})?) ?(?:(k|rb|ribu)|jt|juta)$/i;
// Google Contacts joins a contact's numbers with ":::".
const PHONE_SEPARATOR_PATTERN = /(?<=.{9})(?::::|[/,;]| atau )(?= ?[+\d][\d ().-]{8})/;
const UNIT_PATTERNS = {
  kg: /^(kg|kilo|kiloan|kilogram)$/,
  pcs: /^(pcs?|pieces?|buah|bh|potong|ptg|satuan|unit|item|pasang|psg|pair|set|stel|setel|helai|lembar|lbr|biji)$/,
  m2: /^(m2|m|meter|sqm)$/,
};

/** Also removes the `'0812` and `="0812"` with which an export keeps a value as text. */
export function normalizeCell(cell) {
  if (typeof cell === "number") return cell;
  return normalizeText(cell)
    .normalize("NFC")
    .replace(FULL_WIDTH_PATTERN, (text) => text.normalize("NFKC"))
    .replace(/^'(?=[\d=+@-])/, "")
    .replace(/^="(.*)"$/, "$1");
}

export function isBlank(cell) {
  return BLANK_PATTERN.test(cell);
}

/** Returns lower-case words without punctuation: `No. WA` gives `no wa`. */
export function toWords(cell) {
  return String(cell)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, " ")
    .trim();
}

/** Adds `50rb` and `1,5 jt` to the forms of `parseRupiah`. */
export function parseAmountCell(cell) {
  const [, digits, thousandSuffix] = ABBREVIATED_AMOUNT_PATTERN.exec(cell) ?? [];
  if (typeof cell === "string" && !digits) return parseRupiah(cell);
  const amountIdr = digits
    ? Math.round(Number(digits.replace(",", ".")) * (thousandSuffix ? 1000 : 1_000_000))
    : cell;
  assertRupiah(amountIdr);
  return amountIdr;
}

/** Returns the first of the cell's numbers, or null for a placeholder. */
export function parsePhoneCell(cell) {
  if (/^(0|n\/?a)$/i.test(cell)) return null;
  return normalizePhoneNumber(String(cell).split(PHONE_SEPARATOR_PATTERN)[0]);
}

/** Returns the first unit that a word of `cell` names, or null. */
export function findUnit(cell) {
  const words = toWords(String(cell).replace(/(?<=\d)(?=[a-z])/gi, " ")).split(" ");
  const units = words.map((word) =>
    Object.keys(UNIT_PATTERNS).find((unit) => UNIT_PATTERNS[unit].test(word)),
  );
  return units.find(Boolean) ?? null;
}

export function parseUnitCell(cell) {
  const unit = findUnit(cell);
  if (!unit) throw new DomainError("import/invalid-unit", `cell "${cell}" is not a unit`);
  return unit;
}
