import { importRequestSchema } from "../../../domain/imports/importSchemas.js";
import { isImportRunning } from "../../../domain/imports/importStatus.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { ImportScope } from "./ImportScope.js";
import { processNextChunk } from "./processNextChunk.js";

// Well within the client's timeout of 30 seconds.
const REQUEST_BUDGET_MS = 10_000;

/** Advances an import or its undo for up to REQUEST_BUDGET_MS, and returns its `status`. */
export const continueImport = defineOperation(
  { schema: importRequestSchema, roles: OWNER_ROLES },
  async ({ communityId, importId }, { staff }) => {
    const scope = new ImportScope(staff, communityId);
    const deadlineMs = Date.now() + REQUEST_BUDGET_MS;
    let status;
    do {
      status = await processNextChunk(scope, importId);
    } while (isImportRunning({ status }) && Date.now() < deadlineMs);
    return { status };
  },
);
