import { getAuth } from "firebase-admin/auth";
import { onDocumentCreated } from "firebase-functions/v2/firestore";
import { HOUR_MS } from "../../../domain/duration.js";
import { detachBusinessFromCommunities } from "../community/businessDeletion.js";
import { deleteBusinessProducts } from "../marketplace/businessDeletion.js";
import { app, firestore, getBusinessReference } from "../shared/firebase.js";
import { runEach } from "../shared/runEach.js";
import { inviteCollection } from "../staff/invites.js";
import { detachBusinessEnrollments } from "../training/businessDeletion.js";

// Longer than the timeout of any function.
const SECOND_PASS_DELAY_MS = HOUR_MS;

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

/** Every step is idempotent, so a repeat after a failure or timeout resumes the erasure. */
async function eraseRecords(deletion) {
  const businessId = deletion.id;
  await deleteBusinessProducts(businessId);
  await detachBusinessFromCommunities(businessId);
  await detachBusinessEnrollments(businessId);
  await deleteInvites(businessId);
  await Promise.all(deletion.get("pinOnlyUserIds").map(deleteAuthUser));
  // First, because triggers skip the records of a missing business.
  await getBusinessReference(businessId).delete();
  await firestore.recursiveDelete(getBusinessReference(businessId));
}

export const eraseBusiness = onDocumentCreated(
  { document: "businessDeletions/{businessId}", retry: true, timeoutSeconds: 540 },
  (event) => eraseRecords(event.data),
);

/**
 * Repeats each erasure and deletes its record. A function that was running during the first pass
 * can have written after it, and the trigger's retries can have run out.
 */
export async function completeErasures(date) {
  const { docs } = await firestore
    .collection("businessDeletions")
    .where("createdAt", "<=", new Date(date - SECOND_PASS_DELAY_MS))
    .get();
  const deletionsById = new Map(docs.map((deletion) => [deletion.id, deletion]));
  await runEach(deletionsById.keys(), async (businessId) => {
    const deletion = deletionsById.get(businessId);
    const business = await getBusinessReference(businessId).get();
    const isRestored = business.exists && business.createTime > deletion.createTime;
    if (!isRestored) await eraseRecords(deletion);
    await deletion.ref.delete();
  });
}
