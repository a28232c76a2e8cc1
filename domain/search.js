import { normalizeText } from "./text.js";

const MAX_TOKEN_LENGTH = 16;
const MAX_WORD_COUNT = 8;
const MIN_DIGIT_COUNT = 3;
// Combining marks, dashes, quotes, emoji, whitespace and ASCII punctuation.
const IGNORED_CHARACTERS = /[\u0300-\u036F\u2010-\u201F\uD800-\uDFFF\s!-/:-@[-`{-~]/g;

/** Returns the token to look up for typed `text`: `Rina Wu` gives `rinawu`. */
export function toSearchToken(text) {
  return normalizeText(text)
    .normalize("NFD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .slice(0, MAX_TOKEN_LENGTH);
}

function listPrefixes(token, minLength = 1) {
  return Array.from({ length: token.length - minLength + 1 }, (_, index) =>
    token.slice(0, minLength + index),
  );
}

/** Returns the tokens that match a search starting at any word of `text`. */
export function createTextSearchTokens(text) {
  const words = normalizeText(text).split(/[\s.,/-]+/);
  const phrases = words.slice(0, MAX_WORD_COUNT).map((_, index) => words.slice(index).join(""));
  return [...new Set(phrases.flatMap((phrase) => listPrefixes(toSearchToken(phrase))))];
}

function createPhoneSearchTokens(phone) {
  const digits = phone.replace("+", "");
  const spellings = [digits, digits.replace(/^62/, "0"), digits.replace(/^62/, "")];
  const suffixes = [3, 4, 5, 6, 7, 8].map((length) => digits.slice(-length));
  return [...spellings.flatMap((spelling) => listPrefixes(spelling, MIN_DIGIT_COUNT)), ...suffixes];
}

export function createCustomerSearchTokens({ name, phone }) {
  return [
    ...new Set([...createTextSearchTokens(name), ...(phone ? createPhoneSearchTokens(phone) : [])]),
  ];
}

export function createOrderSearchTokens(code, customer) {
  const [codePrefix, paddedNumber] = code.toLowerCase().split("-");
  const sequenceNumber = String(Number(paddedNumber));
  const codeTokens = [
    ...listPrefixes(codePrefix + paddedNumber, codePrefix.length),
    codePrefix + sequenceNumber,
    paddedNumber,
    sequenceNumber,
  ];
  return [...new Set([...codeTokens, ...createCustomerSearchTokens(customer)])];
}
