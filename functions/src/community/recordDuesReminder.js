import { memberRequestSchema } from "../../../domain/community/schemas.js";
import { saveAccount } from "./support/accounts.js";
import { defineManagerOperation } from "./support/operations.js";

/** Records that the manager opened a reminder. WhatsApp does not report whether it was sent. */
export const recordDuesReminder = defineManagerOperation(
  memberRequestSchema,
  async (transaction, { memberId }) => {
    const account = await transaction.requireRecord("memberAccounts", memberId);
    saveAccount(transaction, account, { ...account, lastRemindedAt: transaction.now });
  },
);
