import { z } from "zod";
import { getBusinessDate } from "../businessDate.js";
import { createCountSchema } from "../count.js";
import { DomainError } from "../DomainError.js";
import {
  idSchema,
  nameSchema,
  noteSchema,
  optionalRupiahSchema,
  phoneSchema,
  reasonSchema,
  timeZoneSchema,
} from "../fieldSchemas.js";
import { normalizeText } from "../text.js";

export const MAX_SEAT_COUNT = 200;

export const courseIdSchema = z.object({ courseId: idSchema });

const seatCountSchema = createCountSchema({
  min: 1,
  max: MAX_SEAT_COUNT,
  errorCode: "course/invalid-seats",
});

/** `feeIdr` is for one participant, and is paid to the organizer outside the app. */
export const courseSchema = z.object({
  title: nameSchema,
  description: noteSchema,
  instructorName: nameSchema,
  location: reasonSchema,
  startsAt: z.union([z.date(), z.iso.datetime().pipe(z.coerce.date())], "field/required"),
  timeZone: timeZoneSchema,
  seats: seatCountSchema,
  seatsPerBusiness: z.preprocess(
    (input) => (normalizeText(input) === "" ? null : input),
    seatCountSchema.nullable(),
  ),
  feeIdr: optionalRupiahSchema,
  contactPhone: phoneSchema,
});

export function getFreeSeatCount(course) {
  return course.seats - course.enrolledCount;
}

/** Enrollment stays open through the day of the course. */
export function hasCourseEnded(course, now) {
  return getBusinessDate(now, course.timeZone) > course.date;
}

export function hasCourseStarted(course, now) {
  return now >= course.startsAt;
}

export function assertNotCancelled(course) {
  if (course.cancellation)
    throw new DomainError("course/cancelled", `course ${course.id} is cancelled`);
}

export function assertNoResults(course) {
  if (course.hasResults)
    throw new DomainError("course/has-results", `course ${course.id} has results`);
}

/** Returns whether saving `terms` changes when, where or whether `savedCourse` takes place. */
export function changesSchedule(savedCourse, terms) {
  return (
    savedCourse.cancellation !== null ||
    terms.startsAt.getTime() !== savedCourse.startsAt.getTime() ||
    terms.location !== savedCourse.location
  );
}

/** Throws unless `terms` can replace `savedCourse`, which is null for a new course. */
export function assertValidCourseChange(savedCourse, terms, now) {
  // A typo stays correctable after results, because the certificates show it.
  if (savedCourse && (changesSchedule(savedCourse, terms) || terms.date !== savedCourse.date)) {
    assertNoResults(savedCourse);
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
