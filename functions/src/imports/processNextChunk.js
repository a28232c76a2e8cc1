import { getFinalStatus, isImportRunning } from "../../../domain/imports/importStatus.js";
import { sumTotals } from "../../../domain/reports/totals.js";
import { IMPORTERS } from "./importers/index.js";
import { decodeChunk, encodeChunk } from "./ImportScope.js";

const MAX_LISTED_FAILURE_COUNT = 200;

/** Returns the `entries` to keep in the chunk, the `failures`, and the import's changed `fields`. */
async function commitChunk(transaction, { importRecord, staff }, entries) {
  const importer = IMPORTERS[importRecord.kind];
  const results = await importer.commitEntries(transaction, { importRecord, staff }, entries);
  const committedEntries = results
    .filter(({ error }) => !error)
    .map(({ entry: { profile, ...entry } }) => ({ ...entry, profile: { name: profile.name } }));
  const totalsList = committedEntries.map(({ balances }) => importer.summarizeBalances(balances));
  return {
    entries: committedEntries,
    failures: results.filter(({ error }) => error),
    fields: {
      importedCount: importRecord.importedCount + committedEntries.length,
      totals: sumTotals([importRecord.totals, ...totalsList]),
    },
  };
}

/** Like commitChunk. An entry that cannot be undone stays, so that a later import matches it. */
async function undoChunk(transaction, { importRecord, staff }, entries) {
  const importer = IMPORTERS[importRecord.kind];
  const results = await importer.undoEntries(transaction, { importRecord, staff }, entries);
  const failures = results.filter(({ error }) => error);
  return {
    entries: failures.map(({ entry }) => entry),
    failures,
    fields: { undoneCount: importRecord.undoneCount + entries.length - failures.length },
  };
}

function describeFailure({ entry, error }) {
  return { rowNumber: entry.rowNumber, name: entry.profile.name, code: error.code };
}

async function writeNextChunk(scope, transaction, importId) {
  const { firestoreTransaction } = transaction;
  const importRecord = await scope.requireImport(transaction, importId);
  if (!isImportRunning(importRecord)) return importRecord.status;

  const chunkReference = scope.getChunkReference(importId, importRecord.nextChunkIndex);
  const processChunk = importRecord.status === "importing" ? commitChunk : undoChunk;
  const { entries, failures, fields } = await processChunk(
    transaction,
    { importRecord, staff: scope.staff },
    decodeChunk(await firestoreTransaction.get(chunkReference)),
  );
  const nextChunkIndex = importRecord.nextChunkIndex + 1;
  const status =
    nextChunkIndex < importRecord.chunkCount ? importRecord.status : getFinalStatus(importRecord);
  const allFailures = [...importRecord.failures, ...failures.map(describeFailure)];
  firestoreTransaction.set(chunkReference, encodeChunk(entries, { isCommitted: true }));
  firestoreTransaction.update(scope.getImportReference(importId), {
    ...fields,
    status,
    nextChunkIndex,
    failures: allFailures.slice(0, MAX_LISTED_FAILURE_COUNT),
  });
  return status;
}

/**
 * Commits or undoes one chunk, and returns the import's status. The chunk's records commit with the
 * import's cursor, so no chunk is processed twice.
 */
export function processNextChunk(scope, importId) {
  return scope.runTransaction((transaction) => writeNextChunk(scope, transaction, importId));
}
