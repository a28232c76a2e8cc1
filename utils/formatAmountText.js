import { DomainError } from "../domain/DomainError.js";
import { formatInteger, parseRupiah } from "../domain/money.js";

function isSingleEdit(text, previousText) {
  const [shorter, longer] =
    text.length < previousText.length ? [text, previousText] : [previousText, text];
  return [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

/**
 * Returns an amount input's next text. A keystroke regroups the digits. Pasted text is parsed
 * instead, so that `100.000,00` never becomes ten million; invalid text is kept for validation.
 */
export function formatAmountText(text, previousText) {
  const isAppendingDigits =
    text.startsWith(previousText) && /^\d+$/.test(text.slice(previousText.length));
  if (/^[\d.]*$/.test(text) && (isAppendingDigits || isSingleEdit(text, previousText))) {
    return text.replaceAll(".", "").replace(/\B(?=(\d{3})+$)/g, text.startsWith("0") ? "" : ".");
  }
  if (isSingleEdit(text, previousText)) return text;
  try {
    return formatInteger(parseRupiah(text));
  } catch (error) {
    if (error instanceof DomainError) return text;
    throw error;
  }
}
