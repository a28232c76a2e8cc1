import { splitIntoChunks } from "../../../domain/collections.js";
import { DomainError } from "../../../domain/DomainError.js";
import { startImportSchema } from "../../../domain/imports/importSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { analyzeImport, getHistoryChecksum } from "./analyzeImport.js";
import { IMPORTERS } from "./importers/index.js";
import { encodeChunk, ImportScope } from "./ImportScope.js";

// Keeps a compressed chunk far below a document's limit of 1 MiB.
const SKIPPED_CHUNK_SIZE = 2000;

/** A skipped row's entry changes no record. It only lets a later import recognize the row. */
function createEntry({ importId, resolutions }, { rowNumber, keys, profile, balances, match }) {
  const action = match ? resolutions[rowNumber] : "create";
  const id = `${importId}-${rowNumber}`;
  const entry = { id, rowNumber, action, keys, profile };
  if (action === "add" && match.targetId) {
    return {
      ...entry,
      ...match.entryFields,
      recordId: match.targetId,
      balances: match.missingBalances,
    };
  }
  if (action !== "create") {
    return { rowNumber, action: "skip", keys, ...match.entryFields, recordId: match.recordId };
  }
  // A phone belongs to one record.
  const sharesPhone = match !== null && match.phone === profile.phone;
  return {
    ...entry,
    recordId: id,
    balances,
    ...(sharesPhone && { profile: { ...profile, phone: null } }),
  };
}

function assertUnchanged(checksum, expectedChecksum) {
  if (checksum === expectedChecksum) return;
  throw new DomainError("import/changed", `checksum ${checksum} is not ${expectedChecksum}`);
}

async function storeImport(scope, input) {
  const { importId, kind, source, settings } = input;
  const { rows, rejectedRows, checksum, historyChecksum } = await analyzeImport(scope, input);
  assertUnchanged(checksum, input.expectedChecksum);
  const allEntries = rows.map((row) => createEntry(input, row));
  const entries = allEntries.filter(({ action }) => action !== "skip");
  const skippedEntries = allEntries.filter(({ action }) => action === "skip");
  if (entries.length === 0) throw new DomainError("import/empty", "source has no row to import");
  const chunks = splitIntoChunks(entries, IMPORTERS[kind].CHUNK_SIZE);

  await scope.runTransaction(async (transaction) => {
    const { firestoreTransaction, now } = transaction;
    assertUnchanged(
      getHistoryChecksum(await scope.listImports(transaction, kind)),
      historyChecksum,
    );
    firestoreTransaction.create(scope.getImportReference(importId), {
      kind,
      fileName: source.fileName ?? null,
      settings,
      status: "importing",
      chunkCount: chunks.length,
      nextChunkIndex: 0,
      entryCount: entries.length,
      skippedCount: skippedEntries.length,
      rejectedCount: rejectedRows.length,
      importedCount: 0,
      undoneCount: 0,
      totals: {},
      failures: [],
      staffName: scope.staff.name,
      createdAt: now,
    });
    chunks.forEach((chunk, chunkIndex) =>
      firestoreTransaction.create(
        scope.getChunkReference(importId, chunkIndex),
        encodeChunk(chunk, { isCommitted: false }),
      ),
    );
    splitIntoChunks(skippedEntries, SKIPPED_CHUNK_SIZE).forEach((chunk, chunkIndex) =>
      firestoreTransaction.create(
        scope.getChunkReference(importId, `skipped-${chunkIndex}`),
        encodeChunk(chunk, { isCommitted: true }),
      ),
    );
  });
}

/** Stores the rows that the preview showed, once for each `importId`. continueImport commits them. */
export const startImport = defineOperation(
  { schema: startImportSchema, roles: OWNER_ROLES },
  async (input, { staff }) => {
    const scope = new ImportScope(staff, input.communityId);
    try {
      await storeImport(scope, input);
    } catch (error) {
      // A repeated request conflicts with the import that the first one stored.
      const isConflict = ["import/unfinished", "import/changed"].includes(error.code);
      const isRepeat = isConflict && (await scope.getImportReference(input.importId).get()).exists;
      if (!isRepeat) throw error;
    }
  },
);
