import { assertManager } from "../../../../domain/community/community.js";
import { idSchema } from "../../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../../domain/roles.js";
import { defineOperation } from "../../shared/defineOperation.js";
import { writeSaveOnce } from "../../shared/saves.js";
import { completeBillingRuns } from "./billing.js";
import { runCommunityTransaction, runManagerTransaction } from "./CommunityTransaction.js";

/** Only its owner acts for a business in a community. */
export function defineOwnerOperation(schema, handler) {
  return defineOperation({ schema, roles: OWNER_ROLES }, handler);
}

/** Runs `operation(transaction, input, staff)` for the manager. `input` omits `communityId`. */
export function defineManagerOperation(schema, operation) {
  return defineOwnerOperation(schema, ({ communityId, ...input }, { staff }) =>
    runManagerTransaction(communityId, staff, (transaction) =>
      operation(transaction, input, staff),
    ),
  );
}

/**
 * Runs `write(transaction, input, staff)` for the manager, at most once for `input.saveId`, and
 * returns its result. `write`'s `input` omits `communityId`.
 */
export function runManagerSave({ staff, operation, input }, write) {
  const { communityId, ...fields } = input;
  return runCommunityTransaction(communityId, (transaction) =>
    writeSaveOnce(transaction.firestoreTransaction, { staff, operation, input }, () => {
      assertManager(transaction.community, staff.businessId);
      return write(transaction, fields, staff);
    }),
  );
}

/** Like defineManagerOperation, for the recoverable save `operation`. Adds `saveId` to `schema`. */
export function defineManagerSave(operation, schema, write) {
  return defineOwnerOperation(schema.extend({ saveId: idSchema }), (input, { staff }) =>
    runManagerSave({ staff, operation, input }, write),
  );
}

/** Like defineManagerOperation, and then issues the bills of every incomplete billing run. */
export function defineBillingOperation(schema, operation) {
  return defineOwnerOperation(schema, async ({ communityId, ...input }, { staff }) => {
    await runManagerTransaction(communityId, staff, (transaction) => operation(transaction, input));
    await completeBillingRuns(communityId);
  });
}
