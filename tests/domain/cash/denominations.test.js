import { calculateCountedCash } from "../../../domain/cash/denominations.js";

test("sums banknotes and coins, including both kinds of 1000", () => {
  const counts = { "banknote-50000": 2, "banknote-1000": 3, "coin-1000": 4, "coin-200": 1 };

  expect(calculateCountedCash(counts)).toBe(107200);
});
