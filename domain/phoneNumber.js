import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { DomainError } from "./DomainError.js";
import { normalizeText } from "./text.js";

/** Returns the E.164 form. A number without `+` is read as Indonesian. */
export function normalizePhoneNumber(text) {
  const numberText = normalizeText(text).replace(/^\(\+(\d+)\)/, "+$1");
  const phoneNumber = parsePhoneNumberFromString(numberText, "ID");
  // E.164 allows 15 digits; the library's Indonesian metadata allows more.
  if (
    !phoneNumber?.isPossible() ||
    phoneNumber.number.length > 16 ||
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
