import { createBillingRun, createOneOffTerms } from "../../../domain/community/billingRun.js";
import { assertActiveMember } from "../../../domain/community/memberAccount.js";
import { communityRequestSchema, oneOffBillSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { completeBillingRuns, readActiveAccounts } from "./support/billing.js";
import { listIds } from "./support/ledgers.js";
import { defineOwnerOperation, runManagerSave } from "./support/operations.js";

async function writeBillingRun(transaction, { saveId, memberIds, ...input }) {
  const terms = createOneOffTerms({ ...input, requestId: saveId }, transaction.currentPeriod);
  const accounts = memberIds
    ? await transaction.requireRecords("memberAccounts", memberIds)
    : await readActiveAccounts(transaction);
  accounts.forEach(assertActiveMember);
  transaction.createRecord(
    "billingRuns",
    createBillingRun(terms, listIds(accounts), transaction.now),
  );
}

export const issueOneOffBill = defineOwnerOperation(
  communityRequestSchema.extend({ ...oneOffBillSchema.shape, saveId: idSchema }),
  async (input, { staff }) => {
    await runManagerSave({ staff, operation: "issueOneOffBill", input }, writeBillingRun);
    await completeBillingRuns(input.communityId);
  },
);
