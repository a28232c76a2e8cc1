// A row's `keys` are `{ name, phone, values }`, where `values` identifies its balances or its price.
// A candidate is `{ name, phone, entries, skippedEntries }`: a stored record, with the keys of its
// current name and phone, and the rows that earlier imports committed to it or skipped as its
// matches. An entry keeps its row's `keys`, so the row still matches after the record is edited,
// merged or deleted.
import { groupBy } from "../collections.js";

function joinKeys(...keys) {
  return JSON.stringify(keys);
}

function getRowKey({ name, phone, values }) {
  return joinKeys(name, phone, values);
}

function getPhoneKey({ phone }) {
  return phone;
}

function getBalanceKey({ name, values }) {
  return values && joinKeys(name, values);
}

function listImportedKeys({ entries }, getKey) {
  return entries.map(({ keys }) => getKey(keys));
}

function listSkippedKeys({ skippedEntries }, getKey) {
  return skippedEntries.map(({ keys }) => getKey(keys));
}

// The strongest rule comes first. A record whose rows are all matched is unavailable to the later
// rules, except by its current phone, which no new record could take.
const IDENTITY_RULES = [
  { getKey: getRowKey, listKeys: listImportedKeys },
  { getKey: getPhoneKey, listKeys: ({ phone }) => [phone], includesMatched: true },
  { getKey: getPhoneKey, listKeys: listImportedKeys },
  { getKey: getBalanceKey, listKeys: listImportedKeys },
  { getKey: getRowKey, listKeys: listSkippedKeys },
  { getKey: getPhoneKey, listKeys: listSkippedKeys },
];

/** Returns the most rows that one import has had for the candidate, and at least 1. */
function countRows({ entries, skippedEntries }) {
  const groups = groupBy([...entries, ...skippedEntries], ({ importId }) => importId);
  return Math.max(1, ...[...groups.values()].map((group) => group.length));
}

/** Returns a Map from each key to the `{ candidate, rowCount }` that have it. */
function indexCandidates(rowCounts, listKeys) {
  const items = rowCounts.flatMap(([candidate, rowCount]) =>
    [...new Set(listKeys(candidate))].filter(Boolean).map((key) => ({ key, candidate, rowCount })),
  );
  return groupBy(items, ({ key }) => key);
}

/** Returns the first candidate of `items`, and removes it once it has no row left. */
function takeCandidate(items) {
  const [item] = items ?? [];
  if (!item) return null;
  item.rowCount -= 1;
  if (item.rowCount <= 0) items.shift();
  return item.candidate;
}

function listNameKeys({ name, phone, entries, skippedEntries }) {
  const names = [name, ...[...entries, ...skippedEntries].map(({ keys }) => keys.name)];
  return names.map((nameKey) => joinKeys(nameKey, phone !== null));
}

/** Spreads namesakes over their candidates, and repeats the last one, since a name proves nothing. */
function takeNamesake(index, { name, phone }) {
  const items = index.get(joinKeys(name, false)) ?? (!phone && index.get(joinKeys(name, true)));
  if (!items) return null;
  return items.length > 1 ? takeCandidate(items) : items[0].candidate;
}

/** Returns the matching candidate, or null, for each of `keysList`. */
export function matchRows(keysList, candidates) {
  const matches = keysList.map(() => null);
  const unmatchedCounts = new Map(candidates.map((candidate) => [candidate, countRows(candidate)]));
  const listAvailable = () => [...unmatchedCounts].filter(([, rowCount]) => rowCount > 0);

  for (const { getKey, listKeys, includesMatched } of IDENTITY_RULES) {
    const index = indexCandidates(
      includesMatched ? [...unmatchedCounts] : listAvailable(),
      (candidate) => listKeys(candidate, getKey),
    );
    keysList.forEach((keys, rowIndex) => {
      const candidate = matches[rowIndex] ? null : takeCandidate(index.get(getKey(keys)));
      if (!candidate) return;
      matches[rowIndex] = candidate;
      unmatchedCounts.set(candidate, unmatchedCounts.get(candidate) - 1);
    });
  }

  const nameIndex = indexCandidates(listAvailable(), listNameKeys);
  return keysList.map((keys, rowIndex) => matches[rowIndex] ?? takeNamesake(nameIndex, keys));
}
