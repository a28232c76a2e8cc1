import { OWNER_ROLES } from "../../../../domain/roles.js";
import { defineOperation } from "../../shared/defineOperation.js";
import { completeBillingRuns } from "./billing.js";
import { runManagerTransaction } from "./CommunityTransaction.js";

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

/** Like defineManagerOperation, and then issues the bills of every incomplete billing run. */
export function defineBillingOperation(schema, operation) {
  return defineOwnerOperation(schema, async ({ communityId, ...input }, { staff }) => {
    await runManagerTransaction(communityId, staff, (transaction) => operation(transaction, input));
    await completeBillingRuns(communityId);
  });
}
