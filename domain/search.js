// A search matches a record when every typed word is one of its `searchTokens`, which hold the
// prefixes of its words. Firestore can look up only one token, so the tokens also hold each pair
// of word stems, and the app checks the remaining words in the records that it receives.
import { normalizeText } from "./text.js";

const MAX_WORD_LENGTH = 16;
const STEM_LENGTH = 3;
const MIN_DIGIT_COUNT = 3;
const PHONE_SUFFIX_LENGTHS = [3, 4, 5, 6, 7, 8];
// Combining marks and apostrophes: `Nur'aini` is one word.
const IGNORED_CHARACTERS = /[\u0300-\u036F'`\u2018\u2019]/g;
// Whitespace, punctuation, symbols and emoji.
const SEPARATORS =
  /[\uFE00-\uFE0F\s!-/:-@[-`{-\u00BF\u00D7\u2000-\u2BFF\u3000-\u303F\uD800-\uDFFF]+/;
const GROUPED_NUMBER = /\d(?:[ ().\u2010-\u2015-]*\d){4,}/g;
const HYPHENATED_CODE = /([a-z])[\u2010-\u2015-](\d)/gi;
const MOBILE_NETWORK_PREFIX = /^(62|0)8\d{0,2}$/;

function splitWords(text) {
  return normalizeText(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .split(SEPARATORS)
    .filter(Boolean)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** Returns the words of typed `text`. `0812-0000-0142` and `TBT-0412` are one word each. */
export function parseSearchWords(text) {
  return splitWords(
    normalizeText(text)
      .replace(GROUPED_NUMBER, (number) => number.replace(/\D/g, ""))
      .replace(HYPHENATED_CODE, "$1$2"),
  );
}

function listStems(words) {
  const textWords = words.filter((word) => word.length >= STEM_LENGTH && !/\d/.test(word));
  return [...new Set(textWords.map((word) => word.slice(0, STEM_LENGTH)))];
}

function createPairToken(firstStem, secondStem) {
  return [firstStem, secondStem].sort().join("+");
}

/**
 * Returns the token of typed `text` that the fewest records are likely to hold: `Siti Aisyah` gives
 * `ais+sit`. Text without a word gives "".
 */
export function toSearchToken(text) {
  const longestFirst = parseSearchWords(text).sort((first, second) => second.length - first.length);
  const number = longestFirst.find((word) => /\d/.test(word) && !MOBILE_NETWORK_PREFIX.test(word));
  const [firstStem, secondStem] = listStems(longestFirst);
  if (secondStem) return createPairToken(firstStem, secondStem);
  return number ?? longestFirst[0] ?? "";
}

export function matchesSearchWords(searchTokens, words) {
  return words.every((word) => searchTokens.includes(word));
}

function listPrefixes(word, minLength = 1) {
  return Array.from({ length: word.length - minLength + 1 }, (_, index) =>
    word.slice(0, minLength + index),
  );
}

/** Returns the tokens of `text`. Join a record's searchable fields, so that pairs span them. */
export function createTextSearchTokens(text) {
  const prefixes = [...splitWords(text), ...parseSearchWords(text)].flatMap((word) =>
    listPrefixes(word),
  );
  const stems = listStems(prefixes);
  const pairTokens = stems.flatMap((stem, index) =>
    stems.slice(index + 1).map((otherStem) => createPairToken(stem, otherStem)),
  );
  return [...new Set([...prefixes, ...pairTokens])];
}

function createPhoneSearchTokens(phone) {
  const digits = phone.replace("+", "");
  const spellings = [digits, digits.replace(/^62/, "0"), digits.replace(/^62/, "")];
  const suffixes = PHONE_SUFFIX_LENGTHS.map((length) => digits.slice(-length));
  return [...spellings.flatMap((spelling) => listPrefixes(spelling, MIN_DIGIT_COUNT)), ...suffixes];
}

export function createCustomerSearchTokens({ name, phone }) {
  return [
    ...new Set([...createTextSearchTokens(name), ...(phone ? createPhoneSearchTokens(phone) : [])]),
  ];
}

export function createOrderSearchTokens(code, { name, phone }) {
  const [codePrefix, paddedNumber] = code.toLowerCase().split("-");
  const sequenceNumber = String(Number(paddedNumber));
  const codeTokens = [
    ...listPrefixes(codePrefix + paddedNumber, codePrefix.length),
    codePrefix + sequenceNumber,
    paddedNumber,
    sequenceNumber,
  ];
  const customerTokens = createCustomerSearchTokens({ name, phone });
  // The code's prefix pairs with the name, but its initial alone must not match every order.
  const pairTokens = createTextSearchTokens(`${codePrefix} ${name}`).filter((token) =>
    token.includes("+"),
  );
  return [...new Set([...codeTokens, ...customerTokens, ...pairTokens])];
}
