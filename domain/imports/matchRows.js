// A row's `keys` are `{ name, phone, values }`, where `values` identifies its balances or its price.
// A candidate is `{ name, phone, entries }`: a stored record, with the keys of its current name
// and phone, and the entries that earlier imports made for it. An entry keeps its row's `keys`, so
// the row still matches after the record is edited, merged or deleted.
import { groupBy } from "../collections.js";

function joinKeys(...keys) {
  return JSON.stringify(keys);
}

function getRowKey({ name, phone, values }) {
  return joinKeys(name, phone, values);
}

function getBalanceKey({ name, values }) {
  return values && joinKeys(name, values);
}

function listImportedKeys({ entries }, getKey) {
  return entries.map(({ keys }) => getKey(keys));
}

// The strongest rule comes first. A record that a rule matches is unavailable to the later ones,
// except by its current phone, which no new record could take.
const IDENTITY_RULES = [
  { getKey: getRowKey, listKeys: listImportedKeys },
  { getKey: ({ phone }) => phone, listKeys: ({ phone }) => [phone], includesMatched: true },
  { getKey: ({ phone }) => phone, listKeys: listImportedKeys },
  { getKey: getBalanceKey, listKeys: listImportedKeys },
];

function indexCandidates(candidates, listKeys) {
  const items = candidates.flatMap((candidate) =>
    [...new Set(listKeys(candidate))].filter(Boolean).map((key) => ({ key, candidate })),
  );
  return groupBy(items, ({ key }) => key);
}

function listNameKeys(candidate) {
  const names = [candidate.name, ...listImportedKeys(candidate, ({ name }) => name)];
  return names.map((name) => joinKeys(name, candidate.phone !== null));
}

/** Spreads namesakes over their candidates, and repeats the last one, since a name proves nothing. */
function takeNamesake(index, { name, phone }) {
  const items = index.get(joinKeys(name, false)) ?? (!phone && index.get(joinKeys(name, true)));
  if (!items) return null;
  return (items.length > 1 ? items.shift() : items[0]).candidate;
}

/** Returns the matching candidate, or null, for each of `keysList`. */
export function matchRows(keysList, candidates) {
  const matches = keysList.map(() => null);
  const available = new Set(candidates);

  for (const { getKey, listKeys, includesMatched } of IDENTITY_RULES) {
    const index = indexCandidates(includesMatched ? candidates : [...available], (candidate) =>
      listKeys(candidate, getKey),
    );
    keysList.forEach((keys, rowIndex) => {
      matches[rowIndex] ??= index.get(getKey(keys))?.shift()?.candidate ?? null;
      available.delete(matches[rowIndex]);
    });
  }

  const nameIndex = indexCandidates([...available], listNameKeys);
  return keysList.map((keys, rowIndex) => matches[rowIndex] ?? takeNamesake(nameIndex, keys));
}
