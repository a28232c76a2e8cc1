import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { deleteCourse, getCourseRoster } from "../../../data/training/courses.js";
import {
  enrollStaff,
  recordCourseResult,
  withdrawStaff,
} from "../../../data/training/enrollments.js";
import { revokeOrganizerRole } from "../../../functions/src/training/organizers.js";
import { createTestBusiness } from "../../support/business.js";
import { createUserClient } from "../../support/clients.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { createOrganizer, moveCourseToPast, publishCourse } from "../../support/training.js";

let organizer;
let otherOrganizer;
let business;
let operator;
let courseId;

beforeAll(async () => {
  [organizer, otherOrganizer, business] = await Promise.all([
    createOrganizer(),
    createOrganizer(),
    createTestBusiness(),
  ]);
  operator = await business.addStaff("operator");
});

beforeEach(async () => {
  courseId = await publishCourse(organizer);
});

function enrollUser({ userId }) {
  return enrollStaff(business.owner, { courseId, staffId: userId });
}

function recordResult({ userId }, status, caller = organizer) {
  return recordCourseResult(caller, { courseId, businessId: business.id, staffId: userId, status });
}

function readEnrollment({ userId }) {
  return business.read(`enrollments/${courseId}_${userId}`);
}

async function readEnrolledCount() {
  return (await readDocument(`courses/${courseId}`)).enrolledCount;
}

describe("the organizer role", () => {
  test("the script grants it by email", async () => {
    const { email, userId } = await createUserClient();

    await promisify(execFile)(
      process.execPath,
      ["scripts/grantOrganizer.js", email.toUpperCase(), "Sekolah Cuci"],
      { env: process.env },
    );

    expect(await readDocument(`organizers/${userId}`)).toMatchObject({ name: "Sekolah Cuci" });
  });

  test("a user without it cannot publish", async () => {
    const formerOrganizer = await createOrganizer();
    await revokeOrganizerRole(formerOrganizer.email);

    await expectRejection(publishCourse(formerOrganizer), "access/role");
  });

  test.each([
    ["edit", () => publishCourse(otherOrganizer, { courseId })],
    ["delete", () => deleteCourse(otherOrganizer, courseId)],
    ["read the roster of", () => getCourseRoster(otherOrganizer, courseId)],
    ["record a result in", () => recordResult(operator, "passed", otherOrganizer)],
  ])("its holder cannot %s another organizer's course", async (_, sendRequest) => {
    await expectRejection(sendRequest(), "access/denied");
  });
});

describe("courses", () => {
  test("an edit reaches existing enrollments, dated in the course's time zone", async () => {
    await enrollUser(operator);

    await publishCourse(organizer, { courseId, startsAt: new Date("2099-04-01T17:00:00Z") });

    expect((await readEnrollment(operator)).courseDate).toBe("2099-04-02");
  });

  test("a course with an enrollment cannot be deleted", async () => {
    await enrollUser(operator);

    await expectRejection(deleteCourse(organizer, courseId), "course/has-enrollments");
  });

  test("a deleted course accepts no enrollment", async () => {
    await deleteCourse(organizer, courseId);

    await expectRejection(enrollUser(operator), "course/missing");
  });
});

describe("enrollment", () => {
  test("two enrollments for the last seat give one", async () => {
    courseId = await publishCourse(organizer, { seats: 1 });

    const results = await Promise.allSettled([
      enrollUser(operator),
      enrollStaff(otherOrganizer, { courseId, staffId: otherOrganizer.userId }),
    ]);

    expect(results.map(({ reason }) => reason?.code).sort()).toEqual([
      "enrollment/full",
      undefined,
    ]);
    expect(await getCourseRoster(organizer, courseId)).toHaveLength(1);
  });

  test("a repeated enrollment takes one seat", async () => {
    await enrollUser(operator);
    await enrollUser(operator);

    expect(await readEnrolledCount()).toBe(1);
  });

  test("a repeated withdrawal frees one seat", async () => {
    await enrollUser(operator);
    await enrollUser(business.owner);

    await withdrawStaff(business.owner, { courseId, staffId: operator.userId });
    await withdrawStaff(business.owner, { courseId, staffId: operator.userId });

    expect(await readEnrolledCount()).toBe(1);
  });

  test("staff cannot enroll themselves", async () => {
    await expectRejection(
      enrollStaff(operator, { courseId, staffId: operator.userId }),
      "access/role",
    );
  });

  test("an owner cannot enroll another business's staff", async () => {
    await expectRejection(enrollUser(otherOrganizer), "enrollment/inactive-staff");
  });

  test("a course whose organizer lost the role is cancelled, and accepts no enrollment", async () => {
    const formerOrganizer = await createOrganizer();
    courseId = await publishCourse(formerOrganizer);

    await revokeOrganizerRole(formerOrganizer.email);

    await expectRejection(enrollUser(operator), "course/no-organizer");
    expect((await readDocument(`courses/${courseId}`)).cancellation).toEqual({ reason: null });
  });

  test("a result is rejected before the course starts", async () => {
    await enrollUser(operator);

    await expectRejection(recordResult(operator, "passed"), "course/not-started");
  });
});

describe("results", () => {
  beforeEach(async () => {
    await enrollUser(operator);
    await enrollUser(business.owner);
    await moveCourseToPast(courseId);
  });

  test("concurrent passes receive different certificate numbers", async () => {
    await Promise.all([recordResult(operator, "passed"), recordResult(business.owner, "passed")]);

    const [first, second] = await getCourseRoster(organizer, courseId);
    expect(first.certificateNo).toMatch(/^LPT-2020-\d{5}$/);
    expect(second.certificateNo).toMatch(/^LPT-2020-\d{5}$/);
    expect(second.certificateNo).not.toBe(first.certificateNo);
  });

  describe("after a pass", () => {
    let certified;

    beforeEach(async () => {
      await recordResult(operator, "passed");
      certified = await readEnrollment(operator);
    });

    test("a repeated pass changes nothing", async () => {
      await recordResult(operator, "passed");

      expect(await readEnrollment(operator)).toEqual(certified);
    });

    test("a corrected title reaches the certificate", async () => {
      const startsAt = (await readDocument(`courses/${courseId}`)).startsAt;

      await publishCourse(organizer, { courseId, startsAt, title: "Setrika uap" });

      expect(await readEnrollment(operator)).toMatchObject({
        certificateNo: certified.certificateNo,
        courseTitle: "Setrika uap",
      });
    });

    test.each([
      ["a fail", "enrollment/certified", () => recordResult(operator, "failed")],
      ["a withdrawal", "enrollment/has-result", () => withdrawStaff(business.owner, certified)],
      ["a new date", "course/has-results", () => publishCourse(organizer, { courseId })],
    ])("%s is rejected with %s", async (_, expectedCode, sendRequest) => {
      await expectRejection(sendRequest(), expectedCode);

      expect(await readEnrollment(operator)).toEqual(certified);
    });
  });

  test("a fail issues no certificate", async () => {
    await recordResult(operator, "failed");

    expect(await readEnrollment(operator)).toMatchObject({ status: "failed", certificateNo: null });
  });

  test("the participant's owner cannot record a result", async () => {
    await expectRejection(recordResult(operator, "passed", business.owner), "access/role");
  });
});
