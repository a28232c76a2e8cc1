import { sumBy } from "../collections.js";

const FACE_VALUES_IDR = {
  banknote: [100000, 50000, 20000, 10000, 5000, 2000, 1000],
  coin: [1000, 500, 200, 100],
};

export const DENOMINATIONS = Object.entries(FACE_VALUES_IDR).flatMap(([kind, valuesIdr]) =>
  valuesIdr.map((valueIdr) => ({ id: `${kind}-${valueIdr}`, kind, valueIdr })),
);

/** `counts` maps a denomination's id to its number of pieces. */
export function calculateCountedCash(counts) {
  return sumBy(DENOMINATIONS, ({ id, valueIdr }) => valueIdr * (counts[id] ?? 0));
}
