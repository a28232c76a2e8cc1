import { FieldValue } from "firebase-admin/firestore";
import { toRecord } from "../../../domain/record.js";
import { hasCourseStarted } from "../../../domain/training/course.js";
import { firestore } from "../shared/firebase.js";
import { getCourseReference } from "./references.js";

/** Deletes the enrollment in `snapshot`, and returns its seat to the course. */
export function releaseSeat(transaction, snapshot) {
  transaction.delete(snapshot.ref);
  transaction.update(getCourseReference(snapshot.get("courseId")), {
    enrolledCount: FieldValue.increment(-1),
  });
}

/** Withdraws a staff member who has left from each course that has not started. */
export function releaseStaffSeats(staffId) {
  const enrollmentQuery = firestore.collectionGroup("enrollments").where("staffId", "==", staffId);

  return firestore.runTransaction(async (transaction) => {
    const enrollments = (await transaction.get(enrollmentQuery)).docs.filter(
      (snapshot) => snapshot.get("status") === "registered",
    );
    const courses = await Promise.all(
      enrollments.map((snapshot) => transaction.get(getCourseReference(snapshot.get("courseId")))),
    );
    enrollments
      .filter((_, index) => !hasCourseStarted(toRecord(courses[index]), new Date()))
      .forEach((snapshot) => releaseSeat(transaction, snapshot));
  });
}
