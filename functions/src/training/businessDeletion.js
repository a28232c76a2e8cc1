import { firestore } from "../shared/firebase.js";
import { getCourseReference, getEnrollmentCollection } from "./references.js";
import { releaseSeat } from "./seats.js";

// The roster and the holder query the collection group, so both still find the certificate.
function moveCertificateToCourse(transaction, snapshot) {
  const enrollment = snapshot.data();
  transaction.set(
    getCourseReference(enrollment.courseId).collection("enrollments").doc(enrollment.certificateNo),
    enrollment,
  );
  transaction.delete(snapshot.ref);
}

/** Releases the business's seats that have no result, and moves its certificates out of it. */
export function detachBusinessEnrollments(businessId) {
  return firestore.runTransaction(async (transaction) => {
    const enrollments = await transaction.get(getEnrollmentCollection(businessId));
    for (const snapshot of enrollments.docs) {
      if (snapshot.get("status") === "registered") releaseSeat(transaction, snapshot);
      if (snapshot.get("status") === "passed") moveCertificateToCourse(transaction, snapshot);
    }
  });
}
