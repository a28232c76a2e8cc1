import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { idSchema, nameSchema, reasonSchema } from "../fieldSchemas.js";
import { assertNotCancelled, courseIdSchema, getFreeSeatCount, hasCourseEnded } from "./course.js";

export const enrollmentKeySchema = courseIdSchema.extend({ staffId: idSchema });

export const courseResultSchema = enrollmentKeySchema.extend({
  businessId: idSchema,
  status: z.enum(["passed", "failed"], "field/required"),
});

export const certificateNameSchema = courseIdSchema.extend({
  certificateNo: idSchema,
  staffName: nameSchema,
});

export const revocationSchema = courseIdSchema.extend({
  certificateNo: idSchema,
  reason: reasonSchema,
});

/** The fields that tell a participant and their owner about a moved or cancelled course. */
export const UNREAD_NOTICE_FIELDS = { hasOwnerNotice: true, hasStaffNotice: true };

export function getNoticeField({ role }) {
  return role === "owner" ? "hasOwnerNotice" : "hasStaffNotice";
}

/** The derived id limits a staff member to one enrollment in each course. */
export function getEnrollmentId(courseId, staffId) {
  return `${courseId}_${staffId}`;
}

/** `businessSeatCount` is the count of seats that the business of `staff` already holds. */
export function assertCanEnroll({ course, staff, businessSeatCount, now }) {
  if (!staff?.active) {
    throw new DomainError("enrollment/inactive-staff", "staffId names no active Staff record");
  }
  assertNotCancelled(course);
  if (hasCourseEnded(course, now)) {
    throw new DomainError("enrollment/closed", `course ${course.id} ended on ${course.date}`);
  }
  if (getFreeSeatCount(course) === 0) {
    throw new DomainError("enrollment/full", `course ${course.id} has no free seat`);
  }
  const limit = course.seatsPerBusiness;
  if (limit !== null && businessSeatCount >= limit) {
    throw new DomainError(
      "enrollment/business-limit",
      `businessSeatCount ${businessSeatCount} has reached seatsPerBusiness ${limit}`,
      { limit },
    );
  }
}

export function assertCanWithdraw({ course, enrollment, now }) {
  if (enrollment.status !== "registered") {
    throw new DomainError("enrollment/has-result", `enrollment ${enrollment.id} has a result`);
  }
  if (hasCourseEnded(course, now)) {
    throw new DomainError("enrollment/course-ended", `course ${course.id} ended on ${course.date}`);
  }
}

/** Returns the course's fields that an enrollment and its certificate show. */
export function createEnrollmentCourseFields(course) {
  return {
    courseTitle: course.title,
    courseDate: course.date,
    organizerName: course.organizerName,
    instructorName: course.instructorName,
    isCourseCancelled: course.cancellation !== null,
  };
}

export function createEnrollmentFields({ course, business, staff, createdAt }) {
  return {
    ...createEnrollmentCourseFields(course),
    courseId: course.id,
    businessId: business.id,
    businessName: business.name,
    staffId: staff.id,
    staffName: staff.name,
    status: "registered",
    certificateNo: null,
    revocation: null,
    hasOwnerNotice: false,
    hasStaffNotice: false,
    createdAt,
  };
}

export function formatCertificateNumber(year, sequenceNumber) {
  return `LPT-${year}-${String(sequenceNumber).padStart(5, "0")}`;
}
