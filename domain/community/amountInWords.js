const UNITS = "satu dua tiga empat lima enam tujuh delapan sembilan sepuluh sebelas".split(" ");
const MAGNITUDES = [
  { divisor: 1e9, word: "miliar" },
  { divisor: 1e6, word: "juta" },
  { divisor: 1e3, word: "ribu", singularWord: "seribu" },
  { divisor: 100, word: "ratus", singularWord: "seratus" },
  { divisor: 10, word: "puluh" },
];

function listWords(value) {
  if (value === 0) return [];
  if (value <= UNITS.length) return [UNITS[value - 1]];
  if (value < 20) return [...listWords(value - 10), "belas"];
  const { divisor, word, singularWord } = MAGNITUDES.find((entry) => value >= entry.divisor);
  const quotient = Math.floor(value / divisor);
  const prefix = quotient === 1 && singularWord ? [singularWord] : [...listWords(quotient), word];
  return [...prefix, ...listWords(value % divisor)];
}

/** Spells a positive `amountIdr` in Indonesian, as a receipt's "terbilang" line. */
export function spellRupiah(amountIdr) {
  return [...listWords(amountIdr), "rupiah"].join(" ");
}
