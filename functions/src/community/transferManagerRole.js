import { canBecomeManager } from "../../../domain/community/memberAccount.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { defineManagerOperation } from "./support/operations.js";

export const transferManagerRole = defineManagerOperation(
  memberRequestSchema,
  async (transaction, { memberId }) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (!canBecomeManager(account)) {
      throw new DomainError(
        "community/invalid-successor",
        `member ${memberId} has status "${account.status}" and businessId ${account.businessId}`,
      );
    }
    transaction.updateCommunity({ managerBusinessId: account.businessId });
    transaction.updateOverview({ managerBusinessId: account.businessId });
  },
);
