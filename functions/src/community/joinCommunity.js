import { assertCommunityOpen } from "../../../domain/community/community.js";
import { joinCodeSchema, memberContactSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import {
  admitAccount,
  assertMembershipCapacity,
  prepareBusinessAccount,
  readBusinessAccount,
  readMemberBills,
  saveMember,
  unlinkAccount,
  updateBills,
} from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { requireJoinCode, requireLinkableAccount } from "./support/joinCodes.js";
import { defineOwnerOperation } from "./support/operations.js";

async function redeemSharedCode(transaction, { ownAccount, staff, phone }) {
  if (ownAccount?.status === "active") return;
  const account = ownAccount
    ? { ...ownAccount, status: "pending", phone: phone ?? ownAccount.phone }
    : await prepareBusinessAccount(transaction, staff, phone);
  const requiresApproval = transaction.community.requiresApproval || account.wasRemoved;
  saveMember(
    transaction,
    ownAccount,
    requiresApproval ? account : admitAccount(transaction, account),
  );
}

/** A business gives up an earlier record only when that one is inactive and settled. */
function assertReplaceable({ id, status, balanceIdr, creditIdr, pendingProofs }) {
  if (status === "active" || balanceIdr > 0 || creditIdr > 0 || pendingProofs.length > 0) {
    throw new DomainError("community/already-member", `the business is linked to member ${id}`);
  }
}

async function redeemPersonalCode(transaction, { ownAccount, staff, phone, joinCode }) {
  const { businessId } = staff;
  const account = await requireLinkableAccount(transaction, joinCode, businessId);
  if (account.businessId === businessId) return;
  const bills = await readMemberBills(transaction, account.id);
  if (ownAccount) {
    assertReplaceable(ownAccount);
    unlinkAccount(transaction, ownAccount, await readMemberBills(transaction, ownAccount.id));
  } else {
    await assertMembershipCapacity(transaction, businessId);
  }
  const link = { businessId, joinCode: null, phone: phone ?? account.phone };
  saveMember(transaction, account, { ...account, ...link });
  updateBills(transaction, bills, { businessId });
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
