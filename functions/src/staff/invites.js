import { firestore, getBusinessReference } from "../shared/firebase.js";

/** Maps each code to its business. No client reads it. */
export const inviteCollection = firestore.collection("invites");

/** The owners' list, by code. An invite can be redeemed only while it is in this collection. */
export function getPendingInviteCollection(businessId) {
  return getBusinessReference(businessId).collection("pendingInvites");
}
