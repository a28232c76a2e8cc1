import { getAuth } from "firebase-admin/auth";
import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { detachBusinessFromCommunities } from "../community/businessDeletion.js";
import { deleteBusinessProducts } from "../marketplace/businessDeletion.js";
import { app, firestore, getBusinessReference } from "../shared/firebase.js";
import { inviteCollection } from "../staff/invites.js";
import { detachBusinessEnrollments } from "../training/businessDeletion.js";

async function deleteInvites(businessId) {
  const invites = await inviteCollection.where("businessId", "==", businessId).get();
  await Promise.all(invites.docs.map(({ ref }) => ref.delete()));
}

/** Auth creates the user of a PIN at its first sign-in, so there may be none. */
async function deleteAuthUser(userId) {
  try {
    await getAuth(app).deleteUser(userId);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}

/** Every step is idempotent, so a retry after a failure or timeout resumes the erasure. */
export const eraseBusiness = onDocumentCreated(
  { document: "businessDeletions/{businessId}", retry: true, timeoutSeconds: 540 },
  async ({ data: deletion, params: { businessId } }) => {
    await deleteBusinessProducts(businessId);
    await detachBusinessFromCommunities(businessId);
    await detachBusinessEnrollments(businessId);
    await deleteInvites(businessId);
    await Promise.all(deletion.get("pinOnlyUserIds").map(deleteAuthUser));
    // First, because triggers skip the records of a missing business.
    await getBusinessReference(businessId).delete();
    await firestore.recursiveDelete(getBusinessReference(businessId));
    await deletion.ref.delete();
  },
);
