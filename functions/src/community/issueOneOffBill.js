import { createBillingRun, createOneOffTerms } from "../../../domain/community/billingRun.js";
import { assertActiveMember } from "../../../domain/community/memberAccount.js";
import { communityRequestSchema, oneOffBillSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { completeBillingRuns, readActiveAccounts } from "./support/billing.js";
import { listIds } from "./support/ledgers.js";
import { defineOwnerOperation, runAdminSave } from "./support/operations.js";

async function writeBillingRun(transaction, { saveId, memberIds, ...input }, staff) {
  if (input.dueDate < transaction.today) {
    throw new DomainError(
      "community/past-due-date",
      `dueDate ${input.dueDate} is before ${transaction.today}`,
    );
  }
  const terms = createOneOffTerms({ ...input, requestId: saveId }, transaction.currentPeriod);
  const accounts = memberIds
    ? await transaction.requireRecords("memberAccounts", memberIds)
    : await readActiveAccounts(transaction);
  accounts.forEach(assertActiveMember);
  transaction.createRecord(
    "billingRuns",
    createBillingRun(terms, listIds(accounts), {
      staffName: staff.name,
      createdAt: transaction.now,
    }),
  );
}

export const issueOneOffBill = defineOwnerOperation(
  communityRequestSchema.extend({ ...oneOffBillSchema.shape, saveId: idSchema }),
  async (input, { staff }) => {
    await runAdminSave({ staff, operation: "issueOneOffBill", input }, writeBillingRun);
    await completeBillingRuns(input.communityId);
  },
);
