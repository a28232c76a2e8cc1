import { groupBy } from "../collections.js";
import { isZero, parseEntryKey, sumTotals } from "./totals.js";

/** Sums the entries in `field`. A renamed service or staff member is one row, with the last name. */
export function listEntries(summaries, field, defaults) {
  const entries = summaries.flatMap((summary) =>
    Object.entries(summary.totals[field] ?? {}).map(([key, totals]) => ({
      identity: { ...parseEntryKey(key), name: summary.names[key] },
      totals,
    })),
  );
  const groups = groupBy(entries, ({ identity }) => `${identity.id}/${identity.unit}`);
  return [...groups.values()].flatMap((group) => {
    const totals = sumTotals(group.map((entry) => entry.totals));
    return isZero(totals) ? [] : { ...group.at(-1).identity, ...defaults, ...totals };
  });
}
