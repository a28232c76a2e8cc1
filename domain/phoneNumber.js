import { parsePhoneNumberFromString } from "libphonenumber-js/min/es6";
import { DomainError } from "./DomainError.js";
import { normalizeText } from "./text.js";

// E.164 allows 15 digits; the library's Indonesian metadata allows more.
const MAX_PHONE_LENGTH = 16;
// An Indonesian mobile number has at least 10 digits with its leading 0.
const SHORT_MOBILE_PATTERN = /^\+620?8\d{0,7}$/;
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e\+?\d{1,2}$/i;

/** Returns the E.164 form. A number without `+` is read as Indonesian. */
export function normalizePhoneNumber(text) {
  const numberText = normalizeText(text)
    .replace(/^\(\+(\d+)\)/, "+$1")
    .replace(/^0062/, "+62")
    // A spreadsheet adds zero decimals to a phone that it holds as a number.
    .replace(/^(\+?\d+)[.,]00?$/, "$1");
  if (EXPONENT_PATTERN.test(numberText)) {
    throw new DomainError("phone/exponent", `text "${text}" is in exponent notation`);
  }
  const phoneNumber = parsePhoneNumberFromString(numberText, "ID");
  if (phoneNumber && SHORT_MOBILE_PATTERN.test(phoneNumber.number)) {
    throw new DomainError("phone/too-short", `text "${text}" is too short for a mobile number`);
  }
  if (
    !phoneNumber?.isPossible() ||
    phoneNumber.number.length > MAX_PHONE_LENGTH ||
    /\d\s*[a-z]+\s*\d/i.test(numberText)
  ) {
    throw new DomainError("phone/invalid", `text "${text}" is not a possible phone number`);
  }
  return phoneNumber.number;
}

/** Returns `0812-0000-0142` for an Indonesian E.164 `phone`, and the international form otherwise. */
export function formatPhoneNumber(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.countryCallingCode === "62"
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
