import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { startDuesRuns } from "./support/billing.js";
import { defineBillingOperation } from "./support/operations.js";

export const issueDues = defineBillingOperation(communityRequestSchema, (transaction, _, staff) =>
  startDuesRuns(transaction, { staffName: staff.name }),
);
