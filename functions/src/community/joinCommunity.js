import { assertCommunityOpen } from "../../../domain/community/community.js";
import { addLinkCandidates } from "../../../domain/community/linkCandidates.js";
import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { joinCodeSchema, memberContactSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import {
  admitAccount,
  prepareBusinessAccount,
  readBusinessAccount,
  saveMember,
} from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { requireJoinCode, requireLinkableAccount } from "./support/joinCodes.js";
import { findLinkCandidates } from "./support/linkCandidates.js";
import { defineOwnerOperation } from "./support/operations.js";

/** Returns the business's account as pending, with the `phone` that its owner entered. */
async function prepareApplication(transaction, { ownAccount, staff, phone }) {
  if (!ownAccount) return prepareBusinessAccount(transaction, staff, phone);
  return { ...ownAccount, status: "pending", phone: phone ?? ownAccount.phone };
}

async function redeemSharedCode(transaction, request) {
  const { ownAccount } = request;
  if (ownAccount?.status === "active") return;
  const application = await prepareApplication(transaction, request);
  const candidates = wasAdmitted(application)
    ? []
    : await findLinkCandidates(transaction, application);
  const account = addLinkCandidates(application, candidates);
  const requiresApproval =
    transaction.community.requiresApproval ||
    account.wasRemoved ||
    account.linkCandidates.length > 0;
  saveMember(
    transaction,
    ownAccount,
    requiresApproval ? account : admitAccount(transaction, account),
  );
}

/** Only applies for the link: the business reads none of the member's records until an admin confirms. */
async function redeemPersonalCode(transaction, request) {
  const { ownAccount, staff, joinCode } = request;
  const member = await requireLinkableAccount(transaction, joinCode, staff.businessId);
  if (member.businessId === staff.businessId) return;
  if (ownAccount?.status === "active") {
    throw new DomainError(
      "community/already-member",
      `the business is linked to member ${ownAccount.id}`,
    );
  }
  const application = await prepareApplication(transaction, request);
  saveMember(
    transaction,
    ownAccount,
    addLinkCandidates(application, [{ memberId: member.id, reason: "code" }]),
  );
}

export const joinCommunity = defineOwnerOperation(
  joinCodeSchema.extend(memberContactSchema.shape),
  async ({ code, phone }, { userId, staff }) => {
    const joinCode = await requireJoinCode(userId, code);
    const redeemCode = joinCode.memberId ? redeemPersonalCode : redeemSharedCode;

    await runCommunityTransaction(joinCode.communityId, async (transaction) => {
      assertCommunityOpen(transaction.community);
      const ownAccount = await readBusinessAccount(transaction, staff.businessId);
      await redeemCode(transaction, { ownAccount, staff, phone, joinCode });
    });
    return { communityId: joinCode.communityId };
  },
);
