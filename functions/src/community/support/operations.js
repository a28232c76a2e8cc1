import { assertAdmin, assertManager } from "../../../../domain/community/roles.js";
import { idSchema } from "../../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../../domain/roles.js";
import { defineOperation } from "../../shared/defineOperation.js";
import { writeSaveOnce } from "../../shared/saves.js";
import { completeBillingRuns } from "./billing.js";
import { runAdminTransaction, runCommunityTransaction } from "./CommunityTransaction.js";

/** Only its owner acts for a business in a community. */
export function defineOwnerOperation(schema, handler) {
  return defineOperation({ schema, roles: OWNER_ROLES }, handler);
}

/** Runs `operation(transaction, input, staff)` for an admin. `input` omits `communityId`. */
export function defineAdminOperation(schema, operation) {
  return defineOwnerOperation(schema, ({ communityId, ...input }, { staff }) =>
    runAdminTransaction(communityId, staff, (transaction) => operation(transaction, input, staff)),
  );
}

/** Like defineAdminOperation, but rejects an officer. */
export function defineManagerOperation(schema, operation) {
  return defineAdminOperation(schema, (transaction, input, staff) => {
    assertManager(transaction.community, staff.businessId);
    return operation(transaction, input, staff);
  });
}

/**
 * Runs `write(transaction, input, staff)` for an admin, at most once for `input.saveId`, and
 * returns its result. `write`'s `input` omits `communityId`.
 */
export function runAdminSave({ staff, operation, input }, write) {
  const { communityId, ...fields } = input;
  return runCommunityTransaction(communityId, (transaction) =>
    writeSaveOnce(transaction.firestoreTransaction, { staff, operation, input }, () => {
      assertAdmin(transaction.community, staff.businessId);
      return write(transaction, fields, staff);
    }),
  );
}

/** Like defineAdminOperation, for the recoverable save `operation`. Adds `saveId` to `schema`. */
export function defineAdminSave(operation, schema, write) {
  return defineOwnerOperation(schema.extend({ saveId: idSchema }), (input, { staff }) =>
    runAdminSave({ staff, operation, input }, write),
  );
}

/** Like defineAdminOperation, and then issues the bills of every incomplete billing run. */
export function defineBillingOperation(schema, operation) {
  return defineOwnerOperation(schema, async ({ communityId, ...input }, { staff }) => {
    await runAdminTransaction(communityId, staff, (transaction) =>
      operation(transaction, input, staff),
    );
    await completeBillingRuns(communityId);
  });
}
