import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { saveAccount } from "./support/accounts.js";
import { defineAdminOperation } from "./support/operations.js";

/** Records that an admin opened a reminder. WhatsApp does not report whether it was sent. */
export const recordDuesReminder = defineAdminOperation(
  memberRequestSchema,
  async (transaction, { memberId }) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    saveAccount(transaction, account, { ...account, lastRemindedAt: transaction.now });
  },
);
