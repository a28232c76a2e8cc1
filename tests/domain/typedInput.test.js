import {
  emailSchema,
  optionalRupiahSchema,
  parseInput,
  rupiahSchema,
} from "../../domain/fieldSchemas.js";
import { parseRupiah } from "../../domain/money.js";
import { normalizePhoneNumber } from "../../domain/phoneNumber.js";
import { parseQuantity } from "../../domain/quantity.js";
import { normalizeCode } from "../../domain/text.js";
import { formatAmountText } from "../../utils/formatAmountText.js";
import { getErrorCode } from "../support/errors.js";

describe("parseRupiah", () => {
  test.each([
    "100000",
    "100.000",
    "Rp 100.000",
    "Rp. 100.000,-",
    "rp100.000,00",
    " 100,000 ",
    "IDR\u00A0100 000",
  ])("reads %j as 100000", (text) => {
    expect(parseRupiah(text)).toBe(100000);
  });

  test.each([
    ["-500", "rupiah/negative"],
    ["\u2212Rp500", "rupiah/negative"],
    ["100,50", "rupiah/fractional"],
    ["1.000.000.001", "rupiah/too-large"],
    ["10.00.000", "rupiah/invalid"],
    ["50rb", "rupiah/invalid"],
    ["", "rupiah/invalid"],
  ])("rejects %j with %s", (text, expectedCode) => {
    expect(getErrorCode(() => parseRupiah(text))).toBe(expectedCode);
  });
});

describe("parseQuantity", () => {
  test.each(["3,5", "3.5", " 3,50 ", "3,5 kg", "3.5KG"])("reads %j as 3.5", (text) => {
    expect(parseQuantity(text)).toBe(3.5);
  });

  test.each([
    ["0", "kg", "quantity/not-positive"],
    ["-1", "kg", "quantity/not-positive"],
    ["1,238", "kg", "quantity/too-precise"],
    ["1.000", "kg", "quantity/too-precise"],
    ["10000", "kg", "quantity/too-large"],
    ["1,5", "pcs", "quantity/not-whole"],
    ["3 pcs", "kg", "quantity/invalid"],
  ])("rejects %j in %s with %s", (text, unit, expectedCode) => {
    expect(getErrorCode(() => parseQuantity(text, unit))).toBe(expectedCode);
  });
});

describe("normalizePhoneNumber", () => {
  test.each([
    "081200000142",
    "0812-0000-0142",
    "81200000142",
    "81200000142.0",
    "6281200000142,00",
    "'081200000142",
    "0062 812 0000 0142",
    "wa.me/6281200000142",
    "WA: 0812 0000 0142",
    "6281200000142",
    "+62 0812 0000 0142",
    "(+62) 812.0000.0142",
    "\u202A+62 812\u20110000\u20110142\u202C",
  ])("normalizes %j", (text) => {
    expect(normalizePhoneNumber(text)).toBe("+6281200000142");
  });

  test("keeps a foreign number", () => {
    expect(normalizePhoneNumber("+65 9123 4567")).toBe("+6591234567");
  });

  test.each([
    ["Rina", "phone/invalid"],
    ["0812000001420000000", "phone/invalid"],
    ["08120000O142", "phone/invalid"],
    ["0812", "phone/too-short"],
    ["0812-0000-0", "phone/too-short"],
    ["8.12E+10", "phone/exponent"],
    ["6,2812e12", "phone/exponent"],
  ])("rejects %j with %s", (text, expectedCode) => {
    expect(getErrorCode(() => normalizePhoneNumber(text))).toBe(expectedCode);
  });
});

describe("formatAmountText", () => {
  function typeKeys(keys) {
    return [...keys].reduce((text, key) => formatAmountText(text + key, text), "");
  }

  test.each([
    "24500",
    "24.500",
    "24,500",
    "24500.",
    "24500.00",
    "24500,00",
    "24.500,-",
    "24,500.00",
    "Rp 24.500",
  ])("%j typed key by key is 24500", (keys) => {
    expect(parseRupiah(typeKeys(keys))).toBe(24500);
  });

  test.each([
    ["24500.00", "24.500,00"],
    ["1.250.000", "1.250.000"],
    ["24..500", "24.500"],
  ])("shows %j typed key by key as %j", (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  test("keeps a typed fraction for validation", () => {
    expect(getErrorCode(() => parseRupiah(typeKeys("24500.5")))).toBe("rupiah/fractional");
  });

  test.each([
    ["24.500,0", "24.500,00"],
    ["24.500", "24.500,"],
  ])("keeps %j after a deletion from %j", (text, previousText) => {
    expect(formatAmountText(text, previousText)).toBe(text);
  });

  test("groups digits after a keystroke", () => {
    expect(formatAmountText("1.0000", "1.000")).toBe("10.000");
  });

  test("regroups digits after a deletion", () => {
    expect(formatAmountText("100.00", "100.000")).toBe("10.000");
  });

  test.each([
    ["1.00000", "10.000", "100.000"],
    ["100.0", "10.000", "1.000"],
  ])("regroups %j from an input that has not received %j", (text, previousText, expected) => {
    expect(formatAmountText(text, previousText)).toBe(expected);
  });

  test("drops the zero decimals of a pasted amount", () => {
    expect(formatAmountText("Rp 100.000,00", "")).toBe("100.000");
  });

  test("keeps a typed decimal comma, so that the next digit is not read as a rupiah", () => {
    expect(formatAmountText("100.000,0", "100.000,")).toBe("100.000,0");
  });

  test("keeps a pasted negative amount for validation", () => {
    expect(formatAmountText("-5000", "")).toBe("-5000");
  });
});

test("normalizeCode ignores case, spaces and hyphens", () => {
  expect(normalizeCode(" abcd - 2345 ")).toBe("ABCD2345");
});

test("emailSchema ignores case and stray spaces", () => {
  expect(parseInput(emailSchema, " Sari @Example.com ")).toBe("sari@example.com");
});

test("rupiahSchema rejects a fractional number instead of reading its dot as grouping", () => {
  expect(getErrorCode(() => parseInput(rupiahSchema, 100.123))).toBe("rupiah/fractional");
});

test("optionalRupiahSchema reads blank text as 0", () => {
  expect(parseInput(optionalRupiahSchema, " ")).toBe(0);
});
