import { assertCanBecomeAdmin } from "../../../domain/community/roles.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { defineManagerOperation } from "./support/operations.js";
import { revokeOfficerRole, updateRoles } from "./support/roles.js";

/** The former manager becomes an ordinary member. The other officers keep their role. */
export const transferManagerRole = defineManagerOperation(
  memberRequestSchema,
  async (transaction, { memberId }) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    assertCanBecomeAdmin(account);
    revokeOfficerRole(transaction, account.businessId);
    updateRoles(transaction, { managerBusinessId: account.businessId });
  },
);
