import { DomainError } from "../domain/DomainError.js";
import { formatInteger, parseRupiah } from "../domain/money.js";

// A separator, and fewer digits after it than a group of thousands has.
const DECIMAL_PART = /[.,]\d{0,2}$/;

function isSingleEdit(text, previousText) {
  const [shorter, longer] =
    text.length < previousText.length ? [text, previousText] : [previousText, text];
  return [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

function removeSeparators(text) {
  return text.replaceAll(".", "");
}

function groupDigits(text) {
  return removeSeparators(text).replace(/\B(?=(\d{3})+$)/g, text.startsWith("0") ? "" : ".");
}

/**
 * A typed separator starts decimals, shown after a comma, until a third digit makes them a group of
 * thousands. Returns null when `text` does not end in a separator that the user typed.
 */
function formatTypedSeparator(text, previousText) {
  const [, integerText, digits] = /^(\d[\d.]*),?[.,](\d{0,3})$/.exec(text) ?? [];
  if (!integerText || (digits !== "" && !DECIMAL_PART.test(previousText))) return null;
  return digits.length === 3
    ? groupDigits(integerText + digits)
    : `${groupDigits(integerText)},${digits}`;
}

// During fast typing the native input has not received the last regrouping, so its separators differ
// from those of `previousText`.
function isDigitEdit(text, previousText) {
  if (!/^[\d.]*$/.test(text)) return false;
  return (
    (text.startsWith(previousText) && /^\d+$/.test(text.slice(previousText.length))) ||
    isSingleEdit(text, previousText) ||
    isSingleEdit(removeSeparators(text), removeSeparators(previousText))
  );
}

/**
 * Returns an amount input's next text. A keystroke regroups the digits. Pasted text is parsed
 * instead, so that `100.000,00` never becomes ten million; invalid text is kept for validation.
 */
export function formatAmountText(text, previousText) {
  const separatedText = formatTypedSeparator(text, previousText);
  if (separatedText) return separatedText;
  if (isDigitEdit(text, previousText)) return groupDigits(text);
  if (isSingleEdit(text, previousText)) return text;
  try {
    return formatInteger(parseRupiah(text));
  } catch (error) {
    if (error instanceof DomainError) return text;
    throw error;
  }
}

/** Returns the text of an amount input whose `value` is text, a number or unset. */
export function toAmountText(value) {
  return typeof value === "number" ? formatInteger(value) : (value ?? "");
}
