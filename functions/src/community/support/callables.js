import { OWNER_ROLES } from "../../../../domain/roles.js";
import { defineCallable } from "../../shared/defineCallable.js";
import { completeBillingRuns } from "./billing.js";
import { runManagerTransaction } from "./CommunityTransaction.js";

/** Only its owner acts for a business in a community. */
export function defineOwnerCallable(schema, handler) {
  return defineCallable({ schema, roles: OWNER_ROLES }, handler);
}

/** Runs `operation(transaction, input, staff)` for the manager. `input` omits `communityId`. */
export function defineManagerCallable(schema, operation) {
  return defineOwnerCallable(schema, ({ communityId, ...input }, { staff }) =>
    runManagerTransaction(communityId, staff, (transaction) =>
      operation(transaction, input, staff),
    ),
  );
}

/** Like defineManagerCallable, and then issues the bills of every incomplete billing run. */
export function defineBillingCallable(schema, operation) {
  return defineOwnerCallable(schema, async ({ communityId, ...input }, { staff }) => {
    await runManagerTransaction(communityId, staff, (transaction) => operation(transaction, input));
    await completeBillingRuns(communityId);
  });
}
