import { getDepartureStatus } from "../../../domain/community/memberAccount.js";
import { assertNotManager, canBecomeAdmin, isManagedBy } from "../../../domain/community/roles.js";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "../shared/firebase.js";
import { getMembershipCollection, readBusinessAccount, unlinkAccount } from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { deleteJoinCode } from "./support/joinCodes.js";
import { updateRoles } from "./support/roles.js";

/** Throws "community/handover-required" while another member could take over a community. */
export async function assertManagesNoCommunity(businessId) {
  const communities = await firestore
    .collection("communities")
    .where("managerBusinessId", "==", businessId)
    .get();

  for (const community of communities.docs) {
    const members = await community.ref.collection("members").select("status", "businessId").get();
    const hasSuccessor = members.docs
      .map(toRecord)
      .some((member) => canBecomeAdmin(member) && member.businessId !== businessId);
    if (hasSuccessor) assertNotManager(toRecord(community), businessId);
  }
}

function closeCommunity(transaction) {
  deleteJoinCode(transaction, transaction.overview.joinCode);
  updateRoles(transaction, { managerBusinessId: null, officerBusinessIds: [] });
  transaction.updateOverview({ joinCode: null });
  transaction.updateCommunity({
    duesPlan: null,
    nextDuesPeriod: null,
    bankName: "",
    bankAccountNumber: "",
    bankAccountHolder: "",
  });
}

/** Unlinks the business's member records, and closes each community that it still manages. */
export async function detachBusinessFromCommunities(businessId) {
  const memberships = await getMembershipCollection(businessId).get();

  for (const { id: communityId } of memberships.docs) {
    await runCommunityTransaction(communityId, async (transaction) => {
      const account = await readBusinessAccount(transaction, businessId);
      if (!account) return;
      await unlinkAccount(transaction, account, {
        ...account,
        status: getDepartureStatus(account),
      });
      if (isManagedBy(transaction.community, businessId)) closeCommunity(transaction);
    });
  }
}
