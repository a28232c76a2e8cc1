import { FieldValue } from "firebase-admin/firestore";
import { getBusinessDate } from "../../../domain/businessDate.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import { toRecord } from "../../../domain/record.js";
import {
  assertValidCourseChange,
  changesSchedule,
  courseIdSchema,
  courseSchema,
} from "../../../domain/training/course.js";
import {
  createEnrollmentCourseFields,
  UNREAD_NOTICE_FIELDS,
} from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { assertOwnCourse, requireOrganizer } from "./organizers.js";
import { getCourseReference, queryCourseEnrollments } from "./references.js";

/** `expectedRecord` arrives as JSON, so `startsAt` is compared as text. */
function assertExpectedCourse(savedCourse, expectedRecord, terms) {
  if (!expectedRecord) return;
  if (!savedCourse) {
    throw new DomainError("course/missing", `course ${expectedRecord.id} does not exist`);
  }
  const toJson = (course) => ({ ...course, startsAt: course.startsAt.toISOString() });
  assertExpectedRecord(toJson(savedCourse), expectedRecord, toJson(terms));
}

/** Publishes the course `courseId`, or updates and reinstates it, with its enrollments. */
export const saveCourse = defineOperation(
  { schema: courseSchema.extend({ ...courseIdSchema.shape, ...expectedRecordShape }) },
  async ({ courseId, expectedRecord, ...input }, { userId }) => {
    const organizer = await requireOrganizer(userId);
    const reference = getCourseReference(courseId);
    const terms = {
      ...input,
      date: getBusinessDate(input.startsAt, input.timeZone),
      organizerId: organizer.id,
      organizerName: organizer.name,
      cancellation: null,
    };

    await firestore.runTransaction(async (transaction) => {
      const savedCourse = toRecord(await transaction.get(reference));
      if (savedCourse) assertOwnCourse(savedCourse, organizer);
      assertExpectedCourse(savedCourse, expectedRecord, terms);
      assertValidCourseChange(savedCourse, terms, new Date());
      if (!savedCourse) {
        const createdAt = FieldValue.serverTimestamp();
        transaction.create(reference, { ...terms, enrolledCount: 0, hasResults: false, createdAt });
        return;
      }
      const enrollments = await transaction.get(queryCourseEnrollments(courseId));
      transaction.update(reference, terms);
      const enrollmentFields = {
        ...createEnrollmentCourseFields(terms),
        ...(changesSchedule(savedCourse, terms) && UNREAD_NOTICE_FIELDS),
      };
      enrollments.forEach(({ ref }) => transaction.update(ref, enrollmentFields));
    });
  },
);
