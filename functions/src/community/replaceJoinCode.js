import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { saveAccount } from "./support/accounts.js";
import { createJoinCode, deleteJoinCode } from "./support/joinCodes.js";
import { defineAdminOperation } from "./support/operations.js";

/** Replaces the personal code of `memberId`, or the shared code when `memberId` is null. */
export const replaceJoinCode = defineAdminOperation(
  communityRequestSchema.extend({ memberId: idSchema.nullable() }),
  async (transaction, { memberId }) => {
    if (memberId === null) {
      deleteJoinCode(transaction, transaction.overview.joinCode);
      transaction.updateOverview({ joinCode: createJoinCode(transaction) });
      return;
    }
    const account = await transaction.requireRecord("memberAccounts", memberId);
    if (account.businessId) {
      throw new DomainError("community/already-linked", `member ${memberId} has a businessId`);
    }
    if (account.joinCode) deleteJoinCode(transaction, account.joinCode);
    const joinCode = createJoinCode(transaction, memberId);
    saveAccount(transaction, account, { ...account, joinCode });
  },
);
