import {
  assertValidCourseChange,
  hasCourseEnded,
  hasCourseStarted,
} from "../../../domain/training/course.js";
import { assertCanEnroll } from "../../../domain/training/enrollment.js";
import { i18n } from "../../../locales/index.js";
import {
  createCertificateDocument,
  createCertificateText,
} from "../../../screens/training/certificate/certificateDocument.js";
import { getErrorCode } from "../../support/errors.js";

const COURSE = { date: "2027-03-14", timeZone: "WIT", seats: 5, enrolledCount: 3 };
const AFTER_COURSE = new Date("2027-04-01T00:00:00Z");

test("enrollment closes at the end of the course's day, in its time zone", () => {
  expect(hasCourseEnded(COURSE, new Date("2027-03-14T14:59:59Z"))).toBe(false);
  expect(hasCourseEnded(COURSE, new Date("2027-03-14T15:00:00Z"))).toBe(true);
});

test("a course starts at startsAt, not at the start of its day", () => {
  const course = { ...COURSE, startsAt: new Date("2027-03-14T00:00:00Z") };

  expect(hasCourseStarted(course, new Date("2027-03-13T23:59:59Z"))).toBe(false);
  expect(hasCourseStarted(course, new Date("2027-03-14T00:00:00Z"))).toBe(true);
});

test.each([
  [true, "enrollment/closed"],
  [false, "enrollment/inactive-staff"],
])("enrolling staff with active %s in an ended course gives %s", (active, code) => {
  const request = { course: COURSE, staff: { active }, now: AFTER_COURSE };

  expect(getErrorCode(() => assertCanEnroll(request))).toBe(code);
});

test("a new course cannot be dated in the past", () => {
  const code = getErrorCode(() => assertValidCourseChange(null, COURSE, AFTER_COURSE));

  expect(code).toBe("course/past-date");
});

test("seats cannot drop below the enrolled count", () => {
  const terms = { ...COURSE, seats: 2 };

  const code = getErrorCode(() => assertValidCourseChange(COURSE, terms, AFTER_COURSE));

  expect(code).toBe("course/too-few-seats");
});

test("a certificate prints markup in names as text", () => {
  const name = "<img src=x>";
  const enrollment = {
    organizerName: name,
    instructorName: name,
    staffName: name,
    businessName: name,
    courseTitle: name,
    courseDate: "2027-03-14",
    certificateNo: "LPT-2027-00001",
  };

  const markup = String(createCertificateDocument(createCertificateText(enrollment, i18n)).html);

  expect(markup.match(/&lt;img src=x&gt;/g)).toHaveLength(5);
  expect(markup).not.toContain("<img");
});
