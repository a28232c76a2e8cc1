import { firestore, getBusinessReference } from "../shared/firebase.js";
import { releaseSeat } from "./seats.js";

/** Withdraws each of the business's enrollments that has no result. */
export function releaseBusinessSeats(businessId) {
  const registeredQuery = getBusinessReference(businessId)
    .collection("enrollments")
    .where("status", "==", "registered");

  return firestore.runTransaction(async (transaction) => {
    const enrollments = await transaction.get(registeredQuery);
    enrollments.forEach((snapshot) => releaseSeat(transaction, snapshot));
  });
}
