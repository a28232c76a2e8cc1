import { getAdminRole } from "../../../domain/community/roles.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { addStaffEvent, saveAccount } from "./support/accounts.js";
import { defineManagerOperation } from "./support/operations.js";
import { revokeOfficerRole } from "./support/roles.js";

export const dismissOfficer = defineManagerOperation(
  memberRequestSchema,
  async (transaction, { memberId }, staff) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (getAdminRole(transaction.community, account.businessId) !== "officer") return;
    revokeOfficerRole(transaction, account.businessId);
    saveAccount(
      transaction,
      account,
      addStaffEvent(transaction, account, { kind: "dismissed", staff }),
    );
  },
);
