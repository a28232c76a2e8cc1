import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { idSchema } from "../fieldSchemas.js";
import { courseIdSchema, getFreeSeatCount, hasCourseEnded } from "./course.js";

export const enrollmentKeySchema = courseIdSchema.extend({ staffId: idSchema });

export const courseResultSchema = enrollmentKeySchema.extend({
  businessId: idSchema,
  status: z.enum(["passed", "failed"], "field/required"),
});

/** The derived id limits a staff member to one enrollment in each course. */
export function getEnrollmentId(courseId, staffId) {
  return `${courseId}_${staffId}`;
}

export function assertCanEnroll({ course, staff, now }) {
  if (!staff?.active) {
    throw new DomainError("enrollment/inactive-staff", "staffId names no active Staff record");
  }
  if (hasCourseEnded(course, now)) {
    throw new DomainError("enrollment/closed", `course ${course.id} ended on ${course.date}`);
  }
  if (getFreeSeatCount(course) === 0) {
    throw new DomainError("enrollment/full", `course ${course.id} has no free seat`);
  }
}

/** Returns the course's fields that an enrollment and its certificate show. */
export function createEnrollmentCourseFields(course) {
  return {
    courseTitle: course.title,
    courseDate: course.date,
    organizerName: course.organizerName,
    instructorName: course.instructorName,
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
    createdAt,
  };
}

export function formatCertificateNumber(year, sequenceNumber) {
  return `LPT-${year}-${String(sequenceNumber).padStart(5, "0")}`;
}
