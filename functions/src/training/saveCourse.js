import { FieldValue } from "firebase-admin/firestore";
import { getBusinessDate } from "../../../domain/businessDate.js";
import { toRecord } from "../../../domain/record.js";
import {
  assertValidCourseChange,
  courseIdSchema,
  courseSchema,
} from "../../../domain/training/course.js";
import { createEnrollmentCourseFields } from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { assertOwnCourse, requireOrganizer } from "./organizers.js";
import { getCourseReference, queryCourseEnrollments } from "./references.js";

/** Publishes the course `courseId`, or updates it and its enrollments when it exists. */
export const saveCourse = defineOperation(
  { schema: courseSchema.extend(courseIdSchema.shape) },
  async ({ courseId, ...input }, { userId }) => {
    const organizer = await requireOrganizer(userId);
    const reference = getCourseReference(courseId);
    const terms = {
      ...input,
      date: getBusinessDate(input.startsAt, input.timeZone),
      organizerId: organizer.id,
      organizerName: organizer.name,
    };

    await firestore.runTransaction(async (transaction) => {
      const savedCourse = toRecord(await transaction.get(reference));
      if (savedCourse) assertOwnCourse(savedCourse, organizer);
      assertValidCourseChange(savedCourse, terms, new Date());
      if (!savedCourse) {
        const createdAt = FieldValue.serverTimestamp();
        transaction.create(reference, { ...terms, enrolledCount: 0, hasResults: false, createdAt });
        return;
      }
      const enrollments = await transaction.get(queryCourseEnrollments(courseId));
      transaction.update(reference, terms);
      enrollments.forEach(({ ref }) =>
        transaction.update(ref, createEnrollmentCourseFields(terms)),
      );
    });
  },
);
