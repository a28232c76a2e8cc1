import { getEnrollmentId } from "../../../domain/training/enrollment.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

export function getCourseReference(courseId) {
  return firestore.doc(`courses/${courseId}`);
}

export function getEnrollmentReference({ businessId, courseId, staffId }) {
  return getBusinessReference(businessId)
    .collection("enrollments")
    .doc(getEnrollmentId(courseId, staffId));
}

export function queryCourseEnrollments(courseId) {
  return firestore.collectionGroup("enrollments").where("courseId", "==", courseId);
}
