import fc from "fast-check";
import {
  createCustomerSearchTokens,
  createOrderSearchTokens,
  createTextSearchTokens,
  matchesSearchWords,
  parseSearchWords,
  toSearchToken,
} from "../../domain/search.js";

const CUSTOMER = { name: "Siti Nur Aisyah", phone: "+6281200000142" };

/** Returns whether the query returns a record with `tokens`, and the app then keeps it. */
function isFound(tokens, text) {
  return tokens.includes(toSearchToken(text)) && matchesSearchWords(tokens, parseSearchWords(text));
}

test.each([
  ["siti aisyah", "Siti Nur Aisyah"],
  ["ais sit", "Siti Nur Aisyah"],
  ["  SITI, a ", "Siti Nur Aisyah"],
  ["rina", "❤Rina"],
  ["rina 🌸", "Bu❤️Rina (kos)"],
  ["parfum sakura", "Parfum laundry Sakura 1 liter"],
  ["1 liter parfum", "Parfum laundry Sakura 1 liter"],
  ["nuraini", "Nur’aini"],
  ["rene", "René"],
  ["a-12", "Dewi Blok A-12"],
  ["dewi 12", "Dewi Blok A-12"],
])("%j finds %j", (text, name) => {
  expect(isFound(createTextSearchTokens(name), text)).toBe(true);
});

test.each(["siti aminah", "siti aisha", "isyah", "siti 0999"])(
  "%j does not find Siti Nur Aisyah",
  (text) => {
    expect(isFound(createCustomerSearchTokens(CUSTOMER), text)).toBe(false);
  },
);

test.each(["0812-0000-0142", "+62 812 0000", "0142", "siti 0142", "0812 aisyah"])(
  "%j finds a customer by phone",
  (text) => {
    expect(isFound(createCustomerSearchTokens(CUSTOMER), text)).toBe(true);
  },
);

test.each(["TBT-0412", "tbt0412", "tbt 412", "tbt-412", "#412", "siti 412", "aisyah tbt"])(
  "%j finds order TBT-0412",
  (text) => {
    expect(isFound(createOrderSearchTokens("TBT-0412", CUSTOMER), text)).toBe(true);
  },
);

test.each([
  ["Siti Aisyah", "ais+sit"],
  ["siti a", "siti"],
  ["tbt 5", "5"],
  ["aisyah 0812", "aisyah"],
  ["🌸 !", ""],
])("%j looks up the token %j", (text, expectedToken) => {
  expect(toSearchToken(text)).toBe(expectedToken);
});

test("any starts of a name's words find it, in any order", () => {
  const word = fc.stringMatching(/^[a-z]{1,20}$/);
  const part = fc.record({ word, prefixLength: fc.integer({ min: 1, max: 20 }) });

  fc.assert(
    fc.property(fc.array(part, { minLength: 1, maxLength: 8 }), word, (parts, untypedWord) => {
      const name = parts.map((entry) => entry.word).join(` ${untypedWord} `);
      const prefixes = parts.map((entry) => entry.word.slice(0, entry.prefixLength));

      expect(isFound(createTextSearchTokens(name), prefixes.reverse().join(" "))).toBe(true);
    }),
    { seed: 20270109 },
  );
});

test("a name with the most words stays within the rules' limit of 400 tokens", () => {
  const name = [..."abcdefghijklmnopqrst"].map((letter) => letter.repeat(3)).join(" ");

  expect(createCustomerSearchTokens({ ...CUSTOMER, name }).length).toBeLessThan(400);
});
