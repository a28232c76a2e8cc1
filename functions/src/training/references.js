import { getEnrollmentId } from "../../../domain/training/enrollment.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

export function getCourseReference(courseId) {
  return firestore.doc(`courses/${courseId}`);
}

export function getEnrollmentCollection(businessId) {
  return getBusinessReference(businessId).collection("enrollments");
}

export function getEnrollmentReference({ businessId, courseId, staffId }) {
  return getEnrollmentCollection(businessId).doc(getEnrollmentId(courseId, staffId));
}

export function queryCourseEnrollments(courseId) {
  return firestore.collectionGroup("enrollments").where("courseId", "==", courseId);
}
