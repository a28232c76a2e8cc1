import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { startDuesRuns } from "./support/billing.js";
import { defineBillingCallable } from "./support/callables.js";

export const issueDues = defineBillingCallable(communityRequestSchema, (transaction) =>
  startDuesRuns(transaction, transaction.now),
);
