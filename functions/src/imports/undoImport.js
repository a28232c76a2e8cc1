import { importRequestSchema } from "../../../domain/imports/importSchemas.js";
import { canUndoImport } from "../../../domain/imports/importStatus.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { assertNoRunningImport, ImportScope } from "./ImportScope.js";

/** Starts the undo of the chunks that are committed so far. continueImport performs it. */
export const undoImport = defineOperation(
  { schema: importRequestSchema, roles: OWNER_ROLES },
  ({ communityId, importId }, { staff }) => {
    const scope = new ImportScope(staff, communityId);
    return scope.runTransaction(async (transaction) => {
      const importRecord = await scope.requireImport(transaction, importId);
      if (!canUndoImport(importRecord)) return;
      const history = await scope.listImports(transaction, importRecord.kind);
      assertNoRunningImport(history.filter(({ id }) => id !== importId));

      const chunkCount = importRecord.nextChunkIndex;
      transaction.firestoreTransaction.update(scope.getImportReference(importId), {
        status: chunkCount === 0 ? "undone" : "undoing",
        chunkCount,
        nextChunkIndex: 0,
        failures: [],
      });
    });
  },
);
