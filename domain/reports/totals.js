// `totals` is a tree of integers in which a missing entry means 0. Addition is commutative, so
// deltas give the same result in any order.

function addTotals(target, totals) {
  for (const [key, value] of Object.entries(totals)) {
    target[key] =
      typeof value === "number" ? (target[key] ?? 0) + value : addTotals(target[key] ?? {}, value);
  }
  return target;
}

export function isZero(value) {
  return typeof value === "number" ? value === 0 : Object.values(value).every(isZero);
}

function removeZeros(totals) {
  return Object.fromEntries(
    Object.entries(totals)
      .filter(([, value]) => !isZero(value))
      .map(([key, value]) => [key, typeof value === "number" ? value : removeZeros(value)]),
  );
}

/** Returns the sum of `totalsList`, without the entries that are 0. */
export function sumTotals(totalsList) {
  return removeZeros(totalsList.reduce(addTotals, {}));
}

export function mapTotals(totals, mapValue) {
  return Object.fromEntries(
    Object.entries(totals).map(([key, value]) => [
      key,
      typeof value === "number" ? mapValue(value) : mapTotals(value, mapValue),
    ]),
  );
}

/**
 * Returns the key of a service's or a staff member's entry. It holds no name, because names are
 * typed by users, and each new key enlarges a summary towards Firestore's limit of 1 MiB.
 */
export function formatEntryKey({ id, unit }) {
  return JSON.stringify({ id, unit });
}

export function parseEntryKey(key) {
  return JSON.parse(key);
}
