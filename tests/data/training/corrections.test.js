import { getDoc, getDocs } from "firebase/firestore";
import { cancelCourse, deleteCourse, getCourseRoster } from "../../../data/training/courses.js";
import {
  enrollStaff,
  getEnrollmentReference,
  queryOwnCertificates,
  recordCourseResult,
  revokeCertificate,
} from "../../../data/training/enrollments.js";
import { detachBusinessEnrollments } from "../../../functions/src/training/businessDeletion.js";
import { createTestBusiness } from "../../support/business.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { createOrganizer, moveCourseToPast, publishCourse } from "../../support/training.js";

let organizer;
let courseId;

beforeEach(async () => {
  organizer = await createOrganizer();
  courseId = await publishCourse(organizer);
});

describe("a certificate", () => {
  let business;
  let joko;
  let certificateNo;

  function recordPass() {
    const key = { courseId, businessId: business.id, staffId: joko.userId };
    return recordCourseResult(organizer, { ...key, status: "passed" });
  }

  function revokeAs(client) {
    return revokeCertificate(client, { courseId, certificateNo, reason: "Salah peserta" });
  }

  async function readAsOwner() {
    const reference = getEnrollmentReference(business.owner, `${courseId}_${joko.userId}`);
    return (await getDoc(reference)).data();
  }

  beforeEach(async () => {
    business = await createTestBusiness();
    joko = await business.addStaff("operator");
    await enrollStaff(business.owner, { courseId, staffId: joko.userId });
    await moveCourseToPast(courseId);
    await recordPass();
    [{ certificateNo }] = await getCourseRoster(organizer, courseId);
  });

  test("stays readable by the owner after its holder is deactivated", async () => {
    await business.seed(`staff/${joko.userId}`, { active: false });

    expect(await readAsOwner()).toMatchObject({ status: "passed", certificateNo });
  });

  test("stays complete on the organizer's roster after its business is erased", async () => {
    await detachBusinessEnrollments(business.id);

    expect(await getCourseRoster(organizer, courseId)).toMatchObject([
      {
        certificateNo,
        staffName: "Joko",
        businessName: "Melati Laundry",
        courseTitle: "Teknik setrika uap",
        courseDate: "2099-03-14",
        organizerName: "Akademi Binatu",
        instructorName: "Ratna Kusuma",
      },
    ]);
  });

  test("that is revoked leaves its holder's list, and the owner sees the reason", async () => {
    await revokeAs(organizer);

    expect((await getDocs(queryOwnCertificates(joko))).size).toBe(0);
    expect(await readAsOwner()).toMatchObject({
      status: "failed",
      certificateNo: null,
      revocation: { certificateNo, reason: "Salah peserta" },
    });
  });

  test("that replaces a revoked one survives a repeat of the revocation", async () => {
    await revokeAs(organizer);
    await recordPass();

    await revokeAs(organizer);

    const enrollment = await readAsOwner();
    expect(enrollment.status).toBe("passed");
    expect(enrollment.certificateNo).not.toBe(certificateNo);
  });

  test("cannot be revoked by another organizer", async () => {
    await expectRejection(revokeAs(await createOrganizer()), "access/denied");
  });
});

describe("a course's open form", () => {
  let expectedRecord;

  function saveForm() {
    return publishCourse(organizer, { courseId, expectedRecord, seats: 12 });
  }

  beforeEach(async () => {
    expectedRecord = await readDocument(`courses/${courseId}`);
  });

  test("can be saved twice", async () => {
    await saveForm();

    await saveForm();

    expect(await readDocument(`courses/${courseId}`)).toMatchObject({ seats: 12 });
  });

  test("does not move back a course that was moved meanwhile", async () => {
    await publishCourse(organizer, { courseId, startsAt: new Date("2099-03-14T06:00:00Z") });

    await expectRejection(saveForm(), "save/record-changed");
  });

  test("does not reinstate a course that was cancelled meanwhile", async () => {
    await cancelCourse(organizer, { courseId, reason: "Banjir" });

    await expectRejection(saveForm(), "save/record-changed");
  });

  test("does not publish a course that was deleted meanwhile", async () => {
    await deleteCourse(organizer, courseId);

    await expectRejection(saveForm(), "course/missing");
  });
});
