import { needsDuesBill } from "../../../domain/community/memberStanding.js";
import { communityRequestSchema, monthSchema } from "../../../domain/community/schemas.js";
import { queueLateDues, readActiveAccounts } from "./support/billing.js";
import { listIds } from "./support/ledgers.js";
import { defineBillingOperation } from "./support/operations.js";

/** Bills every member whom the issued `period` left out. */
export const issueUnbilledDues = defineBillingOperation(
  communityRequestSchema.extend({ period: monthSchema }),
  async (transaction, { period }, staff) => {
    const accounts = await readActiveAccounts(transaction);
    const memberIds = listIds(accounts.filter((account) => needsDuesBill(account, period)));
    await queueLateDues(transaction, { period, memberIds, staff });
  },
);
