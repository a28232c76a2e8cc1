import { z } from "zod";
import { getBusinessDate } from "../businessDate.js";
import { createCountSchema } from "../count.js";
import { DomainError } from "../DomainError.js";
import { idSchema, nameSchema, noteSchema, reasonSchema, timeZoneSchema } from "../fieldSchemas.js";

export const MAX_SEAT_COUNT = 200;

export const courseIdSchema = z.object({ courseId: idSchema });

export const courseSchema = z.object({
  title: nameSchema,
  description: noteSchema,
  instructorName: nameSchema,
  location: reasonSchema,
  startsAt: z.union([z.date(), z.iso.datetime().pipe(z.coerce.date())], "field/required"),
  timeZone: timeZoneSchema,
  seats: createCountSchema({ min: 1, max: MAX_SEAT_COUNT, errorCode: "course/invalid-seats" }),
});

export function getFreeSeatCount(course) {
  return course.seats - course.enrolledCount;
}

/** Enrollment stays open through the day of the course. */
export function hasCourseEnded(course, now) {
  return getBusinessDate(now, course.timeZone) > course.date;
}

/** Results open on the day of the course. */
export function canRecordResults(course, now) {
  return getBusinessDate(now, course.timeZone) >= course.date;
}

/** Throws unless `terms` can replace `savedCourse`, which is null for a new course. */
export function assertValidCourseChange(savedCourse, terms, now) {
  if (savedCourse?.hasResults) {
    throw new DomainError("course/has-results", `course ${savedCourse.id} has results`);
  }
  if (terms.date !== savedCourse?.date && hasCourseEnded(terms, now)) {
    throw new DomainError("course/past-date", `date ${terms.date} is in the past`);
  }
  if (savedCourse && terms.seats < savedCourse.enrolledCount) {
    throw new DomainError(
      "course/too-few-seats",
      `seats ${terms.seats} is below enrolledCount ${savedCourse.enrolledCount}`,
      { enrolledCount: savedCourse.enrolledCount },
    );
  }
}
