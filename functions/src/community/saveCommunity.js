import { assertVerifiedEmail } from "../../../domain/account/emailVerification.js";
import { EMPTY_CASH_BOOK } from "../../../domain/community/cashBook.js";
import { createCommunity } from "../../../domain/community/community.js";
import { createOverview } from "../../../domain/community/overview.js";
import { assertAdmin, assertManager } from "../../../domain/community/roles.js";
import { BANK_FIELDS, communitySchema } from "../../../domain/community/schemas.js";
import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { firestore } from "../shared/firebase.js";
import { admitAccount, prepareBusinessAccount, saveMember } from "./support/accounts.js";
import { CommunityTransaction } from "./support/CommunityTransaction.js";
import { createJoinCode } from "./support/joinCodes.js";
import { defineOwnerOperation } from "./support/operations.js";

async function writeNewCommunity(transaction, profile, staff) {
  const account = await prepareBusinessAccount(transaction, staff, null);
  const { communityId, businessId: managerBusinessId } = account;
  const joinCode = createJoinCode(transaction);
  transaction.community = createCommunity(profile, {
    managerBusinessId,
    createdAt: transaction.now,
  });
  transaction.overview = createOverview({ communityId, managerBusinessId, joinCode });

  saveMember(transaction, null, admitAccount(transaction, account));
  transaction.firestoreTransaction.create(transaction.reference, transaction.community);
  transaction.createRecord("overviews", transaction.overview);
  transaction.createRecord("cashBook", EMPTY_CASH_BOOK);
}

/** Creates the community with the caller as its manager, or updates its profile when it exists. */
export const saveCommunity = defineOwnerOperation(
  communitySchema.safeExtend({ communityId: idSchema, ...expectedRecordShape }),
  ({ communityId, expectedRecord, ...profile }, { staff, token }) =>
    firestore.runTransaction(async (firestoreTransaction) => {
      const transaction = new CommunityTransaction(firestoreTransaction, communityId);
      await transaction.loadCommunity();
      if (!transaction.community) {
        assertVerifiedEmail(token);
        await writeNewCommunity(transaction, profile, staff);
        return;
      }
      assertAdmin(transaction.community, staff.businessId);
      assertExpectedRecord(transaction.community, expectedRecord, profile);
      if (BANK_FIELDS.some((field) => profile[field] !== transaction.community[field])) {
        assertManager(transaction.community, staff.businessId);
      }
      transaction.updateCommunity(profile);
    }),
);
