import { getDocs } from "firebase/firestore";
import {
  cancelCourse,
  getCourseRoster,
  queryUpcomingCourses,
} from "../../../data/training/courses.js";
import {
  correctCertificateName,
  dismissCourseNotice,
  enrollStaff,
  queryCourseNotices,
  queryOwnCertificates,
  recordCourseResult,
  withdrawStaff,
} from "../../../data/training/enrollments.js";
import { toRecord } from "../../../domain/record.js";
import { getAccess } from "../../../domain/staff/staff.js";
import { createTestBusiness } from "../../support/business.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { runStaffOperation } from "../../support/staff.js";
import { createOrganizer, moveCourseToPast, publishCourse } from "../../support/training.js";

let organizer;
let business;
let operator;
let courseId;

beforeEach(async () => {
  [organizer, business] = await Promise.all([createOrganizer(), createTestBusiness()]);
  operator = await business.addStaff("operator");
  courseId = await publishCourse(organizer);
  await enrollUser(operator);
});

function enrollUser({ userId }) {
  return enrollStaff(business.owner, { courseId, staffId: userId });
}

async function countNotices(client) {
  return (await getDocs(queryCourseNotices(client))).size;
}

async function isScheduled() {
  const courses = await getDocs(queryUpcomingCourses(operator, { today: "2099-01-01" }));
  return courses.docs.some(({ id }) => id === courseId);
}

function deactivateOperator() {
  const access = getAccess(operator.staff);
  return runStaffOperation(business.owner, "updateStaff", {
    ...access,
    staffId: operator.userId,
    expectedAccess: access,
    active: false,
  });
}

function recordPass() {
  return recordCourseResult(organizer, {
    courseId,
    businessId: business.id,
    staffId: operator.userId,
    status: "passed",
  });
}

async function listOwnCertificates() {
  return (await getDocs(queryOwnCertificates(operator))).docs.map(toRecord);
}

describe("seats", () => {
  test("seatsPerBusiness limits each business separately", async () => {
    await publishCourse(organizer, { courseId, seatsPerBusiness: "1" });

    await expectRejection(enrollUser(business.owner), "enrollment/business-limit");
    await enrollStaff(organizer, { courseId, staffId: organizer.userId });

    expect(await getCourseRoster(organizer, courseId)).toHaveLength(2);
  });

  test("a withdrawal is rejected after the course's day", async () => {
    await moveCourseToPast(courseId);

    await expectRejection(
      withdrawStaff(business.owner, { courseId, staffId: operator.userId }),
      "enrollment/course-ended",
    );
  });

  test("deactivating staff releases their seat", async () => {
    await deactivateOperator();

    expect((await readDocument(`courses/${courseId}`)).enrolledCount).toBe(0);
  });

  test("staff who are deactivated after attending can still pass", async () => {
    await moveCourseToPast(courseId);
    await deactivateOperator();

    await recordPass();

    expect(await listOwnCertificates()).toHaveLength(1);
  });
});

describe("notices", () => {
  test.each([
    [{ startsAt: new Date("2099-03-14T06:00:00Z") }, 1],
    [{ location: "Depok" }, 1],
    [{ description: "Bawa kemeja." }, 0],
  ])("the edit %j gives the participant %i", async (changes, expectedCount) => {
    await publishCourse(organizer, { courseId, ...changes });

    expect(await countNotices(operator)).toBe(expectedCount);
  });

  test("the owner's dismissal leaves the participant's notice", async () => {
    await cancelCourse(organizer, { courseId, reason: "Banjir" });

    await dismissCourseNotice(business.owner, courseId);

    expect([await countNotices(business.owner), await countNotices(operator)]).toEqual([0, 1]);
  });
});

describe("the schedule", () => {
  test("omits a cancelled course", async () => {
    await cancelCourse(organizer, { courseId, reason: "Banjir" });

    expect(await isScheduled()).toBe(false);
  });

  test("accepts no enrollment in a cancelled course", async () => {
    await cancelCourse(organizer, { courseId, reason: "Banjir" });

    await expectRejection(enrollUser(business.owner), "course/cancelled");
  });

  test("accepts no result in a cancelled course", async () => {
    await cancelCourse(organizer, { courseId, reason: "Banjir" });

    await expectRejection(recordPass(), "course/cancelled");
  });

  test("has a cancelled course again once it is saved, with its participants", async () => {
    await cancelCourse(organizer, { courseId, reason: "Banjir" });

    await publishCourse(organizer, { courseId });

    expect(await isScheduled()).toBe(true);
    expect(await getCourseRoster(organizer, courseId)).toMatchObject([
      { isCourseCancelled: false },
    ]);
  });

  test("cannot be changed by another organizer", async () => {
    await expectRejection(
      cancelCourse(await createOrganizer(), { courseId, reason: "Banjir" }),
      "access/denied",
    );
  });

  test("orders one day's courses by time", async () => {
    for (const hour of ["07", "01", "04"]) {
      await publishCourse(organizer, {
        title: hour,
        startsAt: new Date(`2100-01-01T${hour}:00:00Z`),
      });
    }

    const courses = await getDocs(queryUpcomingCourses(operator, { today: "2100-01-01" }));

    expect(courses.docs.map((course) => course.get("title"))).toEqual(["01", "04", "07"]);
  });
});

describe("a certificate", () => {
  beforeEach(() => moveCourseToPast(courseId));

  test("has the name that was corrected before the result", async () => {
    await runStaffOperation(operator, "updateProfile", { name: "Joko Susilo" });

    await recordPass();

    expect(await listOwnCertificates()).toMatchObject([{ staffName: "Joko Susilo" }]);
  });

  test("is renamed only by its organizer, and keeps its number", async () => {
    await recordPass();
    const [{ certificateNo }] = await listOwnCertificates();
    const input = { courseId, certificateNo, staffName: "Djoko Soesilo" };

    await expectRejection(correctCertificateName(await createOrganizer(), input), "access/denied");
    await correctCertificateName(organizer, input);

    expect(await listOwnCertificates()).toMatchObject([input]);
  });

  test("stays with a holder who leaves the business", async () => {
    await recordPass();
    await deactivateOperator();

    await runStaffOperation(operator, "leaveBusiness");

    expect(await listOwnCertificates()).toMatchObject([{ businessName: "Melati Laundry" }]);
  });
});
