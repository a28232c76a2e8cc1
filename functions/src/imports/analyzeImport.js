import { createHash } from "node:crypto";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { groupBy } from "../../../domain/collections.js";
import { matchRows } from "../../../domain/imports/matchRows.js";
import { isZero, sumTotals } from "../../../domain/reports/totals.js";
import { IMPORTERS } from "./importers/index.js";
import { assertNoRunningImport } from "./ImportScope.js";
import { parseSource } from "./parsing/parseSource.js";

const HASH_LENGTH = 16;

function hashValue(value) {
  const hash = createHash("sha256").update(JSON.stringify(value));
  return hash.digest("base64url").slice(0, HASH_LENGTH);
}

/** Hashed, because entries outlive the deletion of a customer's contact details. */
function createContactKeys(importer, { name, phone }) {
  return { name: hashValue(importer.toNameKey(name)), phone: phone ? hashValue(phone) : null };
}

/** A skipped row added nothing to a record that is deleted since, so it is a new row again. */
function isMatchable({ storedRecord: { isHidden, mergedIntoId }, entries, skippedEntries }) {
  return !isHidden || entries.length > 0 || (Boolean(mergedIntoId) && skippedEntries.length > 0);
}

/** Imported records come first and in row order, so that namesakes pair up by position. */
function createCandidates(importer, storedRecords, entries) {
  const entriesByRecordId = groupBy(entries, ({ recordId }) => recordId);
  const listEntries = ({ id }) => entriesByRecordId.get(id) ?? [];
  const getRowNumber = (candidate) => candidate.entries[0]?.rowNumber ?? Number.MAX_SAFE_INTEGER;
  return storedRecords
    .map((storedRecord) => ({
      ...createContactKeys(importer, storedRecord),
      storedRecord,
      entries: listEntries(storedRecord).filter(({ action }) => action !== "skip"),
      skippedEntries: listEntries(storedRecord).filter(({ action }) => action === "skip"),
    }))
    .filter(isMatchable)
    .sort((first, second) => getRowNumber(first) - getRowNumber(second));
}

/** Adds `getFields(row, index)` to each valid row. A DomainError becomes that row's `error`. */
function extendRows(rows, getFields) {
  return rows.map((row, index) => {
    if (row.error) return row;
    const { value, error } = captureDomainError(() => getFields(row, index));
    return { ...row, ...value, error };
  });
}

function describeRecord(importer, context, record) {
  const { profile, balances } = importer.prepareRecord(context, record);
  const totals = sumTotals([importer.summarizeBalances(balances)]);
  const values = isZero(totals) ? null : hashValue(totals);
  return { profile, balances, totals, keys: { ...createContactKeys(importer, record), values } };
}

function describeMatch(importer, context, row, candidate) {
  const comparison = importer.compareWithStored(context, row, candidate);
  const { target, missingBalances, entryFields, isChanged = false } = comparison;
  const missingTotals = sumTotals([importer.summarizeBalances(missingBalances)]);
  const { name, phone = null } = target ?? candidate.storedRecord;
  return {
    recordId: candidate.storedRecord.id,
    targetId: target?.id ?? null,
    name,
    phone,
    isChanged,
    missingBalances,
    missingTotals,
    entryFields,
  };
}

/** Changes whenever an import starts, ends or is undone. */
export function getHistoryChecksum(importRecords) {
  return hashValue(importRecords.map(({ id, status }) => [id, status]));
}

/**
 * Parses `input.source` and compares it with the stored records, without a write. Each of the
 * returned `rows` has a `profile`, `balances`, their `totals`, and a `match` or null. `checksum`
 * covers all that the user confirms.
 */
export async function analyzeImport(scope, { kind, source, layout: layoutOverrides, settings }) {
  const importer = IMPORTERS[kind];
  const history = await scope.runTransaction((transaction) => scope.listImports(transaction, kind));
  assertNoRunningImport(history);
  const { layout, rows: parsedRows } = await parseSource(kind, source, layoutOverrides);
  const records = parsedRows.flatMap(({ record }) => record ?? []);
  const [context, entries] = await Promise.all([
    importer.readContext(scope, { settings, records }),
    scope.listCommittedEntries(history),
  ]);

  const preparedRows = extendRows(parsedRows, ({ record }) =>
    describeRecord(importer, context, record),
  );
  const validRows = preparedRows.filter(({ error }) => !error);
  const matches = matchRows(
    validRows.map(({ keys }) => keys),
    createCandidates(importer, context.storedRecords, entries),
  );
  const matchedRows = extendRows(validRows, (row, index) => {
    if (matches[index]) return { match: describeMatch(importer, context, row, matches[index]) };
    importer.reserveRecord?.(context, row);
    return { match: null };
  });

  const rows = matchedRows.filter(({ error }) => !error);
  const rejectedRows = [...preparedRows, ...matchedRows]
    .filter(({ error }) => error)
    .sort((first, second) => first.rowNumber - second.rowNumber);
  return {
    layout,
    context,
    rows,
    rejectedRows,
    historyChecksum: getHistoryChecksum(history),
    checksum: hashValue(rows.map(({ rowNumber, keys, match }) => [rowNumber, keys, match])),
  };
}
