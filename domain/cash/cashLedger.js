const TIME_FIELDS = { payment: "createdAt", expense: "date", movement: "createdAt" };

/**
 * Merges `pagesByType`, where each of `payment`, `expense` and `movement` is `{ data, hasMore }` in
 * descending time order, into entries `{ id, type, at, record }` in the same order.
 */
export function mergeLedgerPages(pagesByType) {
  const sources = Object.entries(pagesByType).map(([type, { data, hasMore }]) => ({
    hasMore,
    entries: data.map((record) => ({
      id: `${type}-${record.id}`,
      type,
      at: record[TIME_FIELDS[type]],
      record,
    })),
  }));
  // Beyond the end of a partly loaded source, the merged list would omit that source's entries.
  const cutoffMs = Math.max(
    ...sources.filter(({ hasMore }) => hasMore).map(({ entries }) => entries.at(-1).at),
  );

  return sources
    .flatMap(({ entries }) => entries)
    .filter(({ at }) => at >= cutoffMs)
    .sort((first, second) => second.at - first.at);
}
