import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { detachBusinessFromCommunities } from "../community/businessDeletion.js";
import { deleteBusinessProducts } from "../marketplace/businessDeletion.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { inviteCollection } from "../staff/invites.js";
import { releaseBusinessSeats } from "../training/businessDeletion.js";

async function deleteInvites(businessId) {
  const invites = await inviteCollection.where("businessId", "==", businessId).get();
  await Promise.all(invites.docs.map(({ ref }) => ref.delete()));
}

/** Every step is idempotent, so a retry after a failure or timeout resumes the erasure. */
export const eraseBusiness = onDocumentCreated(
  { document: "businessDeletions/{businessId}", retry: true, timeoutSeconds: 540 },
  async ({ data: deletion, params: { businessId } }) => {
    await deleteBusinessProducts(businessId);
    await detachBusinessFromCommunities(businessId);
    await releaseBusinessSeats(businessId);
    await deleteInvites(businessId);
    // First, because triggers skip the records of a missing business.
    await getBusinessReference(businessId).delete();
    await firestore.recursiveDelete(getBusinessReference(businessId));
    await deletion.ref.delete();
  },
);
