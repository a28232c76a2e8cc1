import { createBillingRun, createOneOffTerms } from "../../../domain/community/billingRun.js";
import { assertActiveMember } from "../../../domain/community/memberAccount.js";
import { communityRequestSchema, oneOffBillSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { assertSameInput } from "../../../domain/idempotency.js";
import { readActiveAccounts } from "./support/billing.js";
import { listIds } from "./support/ledgers.js";
import { defineBillingOperation } from "./support/operations.js";

export const issueOneOffBill = defineBillingOperation(
  communityRequestSchema.extend({ ...oneOffBillSchema.shape, requestId: idSchema }),
  async (transaction, { requestId, memberIds, ...input }) => {
    const terms = createOneOffTerms({ ...input, requestId }, transaction.currentPeriod);
    const savedRun = await transaction.readRecord("billingRuns", terms.id);
    if (savedRun) {
      assertSameInput(savedRun, { ...input, chosenMemberIds: memberIds });
      return;
    }
    const accounts = memberIds
      ? await transaction.requireRecords("memberAccounts", memberIds)
      : await readActiveAccounts(transaction);
    accounts.forEach(assertActiveMember);
    const run = createBillingRun(terms, listIds(accounts), transaction.now);
    transaction.createRecord("billingRuns", { ...run, chosenMemberIds: memberIds });
  },
);
