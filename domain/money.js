import { DomainError } from "./DomainError.js";
import { normalizeText } from "./text.js";

export const MAX_AMOUNT_IDR = 1_000_000_000;

export const MINUS_SIGN = "\u2212";
// Plain digits, or groups of three with one consistent separator, then optional decimals.
const RUPIAH_PATTERN = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:[.,](-|\d{0,2}))?$/;

/** Throws unless `amountIdr` is a whole number from 0 to MAX_AMOUNT_IDR. */
export function assertRupiah(amountIdr) {
  if (!Number.isFinite(amountIdr)) {
    throw new DomainError("rupiah/invalid", `amountIdr ${amountIdr} is not a number`);
  }
  if (amountIdr < 0) {
    throw new DomainError("rupiah/negative", `amountIdr ${amountIdr} is negative`);
  }
  if (!Number.isInteger(amountIdr)) {
    throw new DomainError("rupiah/fractional", `amountIdr ${amountIdr} is not an integer`);
  }
  if (amountIdr > MAX_AMOUNT_IDR) {
    throw new DomainError("rupiah/too-large", `amountIdr ${amountIdr} exceeds ${MAX_AMOUNT_IDR}`);
  }
}

export function assertPositiveRupiah(amountIdr) {
  assertRupiah(amountIdr);
  if (amountIdr === 0) {
    throw new DomainError("rupiah/zero", "amountIdr is 0");
  }
}

/** Parses `100000`, `100.000` or `Rp 100.000,-` into whole rupiah. */
export function parseRupiah(text) {
  const numberText = normalizeText(text).replace(/^(rp\.?|idr) ?/i, "");
  if (/^[-\u2212\u2013].*\d/.test(numberText)) {
    throw new DomainError("rupiah/negative", `text "${text}" is a negative amount`);
  }
  const match = RUPIAH_PATTERN.exec(numberText);
  if (!match) {
    throw new DomainError("rupiah/invalid", `text "${text}" is not a rupiah amount`);
  }
  const [, integerText, , decimalText = ""] = match;
  if (/[1-9]/.test(decimalText)) {
    throw new DomainError("rupiah/fractional", `text "${text}" has a fraction of a rupiah`);
  }
  const amountIdr = Number(integerText.replace(/\D/g, ""));
  assertRupiah(amountIdr);
  return amountIdr;
}

/** Groups an integer's digits: `1.250`. Avoids Intl, whose output varies by phone. */
export function formatInteger(value) {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, ".");
  return value < 0 ? `${MINUS_SIGN}${digits}` : digits;
}

/** Returns `Rp24.500` or `−Rp500`. */
export function formatRupiah(amountIdr) {
  return `${amountIdr < 0 ? MINUS_SIGN : ""}Rp${formatInteger(Math.abs(amountIdr))}`;
}

/** Returns `+Rp24.500`, `−Rp500` or `Rp0`. */
export function formatSignedRupiah(amountIdr) {
  return `${amountIdr > 0 ? "+" : ""}${formatRupiah(amountIdr)}`;
}
