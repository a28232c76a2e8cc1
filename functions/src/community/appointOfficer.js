import {
  assertCanBecomeAdmin,
  getAdminRole,
  MAX_OFFICER_COUNT,
} from "../../../domain/community/roles.js";
import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { addStaffEvent, saveAccount } from "./support/accounts.js";
import { defineManagerOperation } from "./support/operations.js";
import { updateRoles } from "./support/roles.js";

export const appointOfficer = defineManagerOperation(
  memberRequestSchema,
  async (transaction, { memberId }, staff) => {
    const { community } = transaction;
    const account = await transaction.requireRecord("memberAccounts", memberId);
    assertCanBecomeAdmin(account);
    if (getAdminRole(community, account.businessId)) return;
    if (community.officerBusinessIds.length >= MAX_OFFICER_COUNT) {
      throw new DomainError(
        "community/too-many-officers",
        `community ${community.id} has ${MAX_OFFICER_COUNT} officers`,
        { limit: MAX_OFFICER_COUNT },
      );
    }
    updateRoles(transaction, {
      officerBusinessIds: [...community.officerBusinessIds, account.businessId],
    });
    saveAccount(
      transaction,
      account,
      addStaffEvent(transaction, account, { kind: "appointed", staff }),
    );
  },
);
