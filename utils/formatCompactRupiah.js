import { formatRupiah } from "../domain/money.js";
import { formatDecimal } from "../domain/quantity.js";

// An Indonesian reads "M" as a billion, so English does not use it for a million.
const MAGNITUDES = [
  { divisor: 1e9, suffixes: { id: "M", en: "bn" } },
  { divisor: 1e6, suffixes: { id: "jt", en: "mn" } },
  { divisor: 1e3, suffixes: { id: "rb", en: "k" } },
];

/** Returns a rounded amount for charts and captions: `Rp55,1 jt`. */
export function formatCompactRupiah(amountIdr, language) {
  const absoluteIdr = Math.abs(amountIdr);
  // 999.950 rounds to 1 jt, not to 1000 rb.
  const magnitude = MAGNITUDES.find(({ divisor }) => absoluteIdr >= divisor * 0.99995);
  if (!magnitude) return formatRupiah(amountIdr);
  const value = Math.round((absoluteIdr * 10) / magnitude.divisor) / 10;
  return `${amountIdr < 0 ? "\u2212" : ""}Rp${formatDecimal(value)} ${magnitude.suffixes[language]}`;
}
