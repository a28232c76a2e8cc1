import { splitIntoChunks } from "../../../domain/collections.js";
import { DomainError } from "../../../domain/DomainError.js";
import { startImportSchema } from "../../../domain/imports/importSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { analyzeImport, getHistoryChecksum } from "./analyzeImport.js";
import { IMPORTERS } from "./importers/index.js";
import { encodeChunk, ImportScope } from "./ImportScope.js";

/** Returns null for a skipped row. */
function createEntry({ importId, resolutions }, { rowNumber, keys, profile, balances, match }) {
  const action = match ? resolutions[rowNumber] : "create";
  const id = `${importId}-${rowNumber}`;
  const entry = { id, rowNumber, action, keys, profile };
  if (action === "add" && match.targetId) {
    return { ...entry, recordId: match.targetId, balances: match.missingBalances };
  }
  if (action !== "create") return null;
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
  const entries = rows.map((row) => createEntry(input, row)).filter(Boolean);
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
      skippedCount: rows.length - entries.length,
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
