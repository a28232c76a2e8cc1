import { FieldValue } from "firebase-admin/firestore";
import { communityRequestSchema, idListSchema } from "../../../domain/community/schemas.js";
import { firestore } from "../shared/firebase.js";
import { getMembershipCollection } from "./support/accounts.js";
import { defineOwnerOperation } from "./support/operations.js";

/** Locks only the caller's membership, because many members open a new announcement at once. */
export const markAnnouncementsRead = defineOwnerOperation(
  communityRequestSchema.extend({ announcementIds: idListSchema.min(1) }),
  ({ communityId, announcementIds }, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getMembershipCollection(staff.businessId).doc(communityId);
      if (!(await transaction.get(reference)).exists) return;
      transaction.update(reference, {
        unreadAnnouncementIds: FieldValue.arrayRemove(...announcementIds),
      });
    }),
);
