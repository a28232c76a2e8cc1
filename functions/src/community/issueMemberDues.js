import { isBillable } from "../../../domain/community/memberAccount.js";
import { getDuesBill } from "../../../domain/community/memberStanding.js";
import { memberRequestSchema, monthSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { queueLateDues } from "./support/billing.js";
import { defineBillingOperation } from "./support/operations.js";

/** Adds a later joiner to an issued period. */
export const issueMemberDues = defineBillingOperation(
  memberRequestSchema.extend({ period: monthSchema }),
  async (transaction, { memberId, period }, staff) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (getDuesBill(account, period)) return;
    if (!isBillable(account, period)) {
      throw new DomainError(
        "community/not-billable",
        `member ${memberId} is not billable for period ${period}`,
      );
    }
    await queueLateDues(transaction, { period, memberIds: [memberId], staff });
  },
);
