import { toRecord } from "../../../domain/record.js";
import { hasCourseEnded } from "../../../domain/training/course.js";
import { UNREAD_NOTICE_FIELDS } from "../../../domain/training/enrollment.js";
import { firestore } from "../shared/firebase.js";
import { getCourseReference, queryCourseEnrollments } from "./references.js";

/** Cancels `course` and notifies its participants. A null `reason` means that its organizer left. */
export async function writeCourseCancellation(transaction, course, reason) {
  if (course.cancellation) return;
  const enrollments = await transaction.get(queryCourseEnrollments(course.id));
  transaction.update(getCourseReference(course.id), { cancellation: { reason } });
  enrollments.forEach(({ ref }) =>
    transaction.update(ref, { isCourseCancelled: true, ...UNREAD_NOTICE_FIELDS }),
  );
}

/** Cancels each of the organizer's courses that has neither ended nor received a result. */
export async function cancelOrganizerCourses(organizerId) {
  const courses = await firestore
    .collection("courses")
    .where("organizerId", "==", organizerId)
    .select()
    .get();
  for (const { ref } of courses.docs) {
    await firestore.runTransaction(async (transaction) => {
      const course = toRecord(await transaction.get(ref));
      if (!course || course.hasResults || hasCourseEnded(course, new Date())) return;
      await writeCourseCancellation(transaction, course, null);
    });
  }
}
