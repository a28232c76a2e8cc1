import { getDuesRunId, setPendingMembers } from "../../../domain/community/billingRun.js";
import { isBillable } from "../../../domain/community/memberAccount.js";
import { getDuesBill } from "../../../domain/community/memberStanding.js";
import { memberRequestSchema, monthSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { defineBillingOperation } from "./support/operations.js";

/** Adds a later joiner to an issued period, on that period's terms. */
export const issueMemberDues = defineBillingOperation(
  memberRequestSchema.extend({ period: monthSchema }),
  async (transaction, { memberId, period }) => {
    const [account, run] = await Promise.all([
      transaction.requireRecord("memberAccounts", memberId),
      transaction.requireRecord("billingRuns", getDuesRunId(period)),
    ]);
    if (getDuesBill(account, period) || run.pendingMemberIds.includes(memberId)) return;
    if (!isBillable(account, period)) {
      throw new DomainError(
        "community/not-billable",
        `member ${memberId} is not billable for period ${period}`,
      );
    }
    const nextRun = setPendingMembers(run, [...run.pendingMemberIds, memberId]);
    transaction.saveRecord("billingRuns", run, nextRun);
  },
);
