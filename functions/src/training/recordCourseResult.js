import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { assertNotCancelled, hasCourseStarted } from "../../../domain/training/course.js";
import {
  courseResultSchema,
  formatCertificateNumber,
} from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { assertOwnCourse, requireOrganizer } from "./organizers.js";
import { readParticipantName } from "./readParticipantName.js";
import { getCourseReference, getEnrollmentReference } from "./references.js";

async function issueCertificateNumber(transaction, course) {
  const year = course.date.slice(0, 4);
  const counter = await transaction.get(firestore.doc(`certificateCounters/${year}`));
  const lastNumber = (counter.get("lastNumber") ?? 0) + 1;
  transaction.set(counter.ref, { lastNumber });
  return formatCertificateNumber(year, lastNumber);
}

function assertCanRecordResult(course, enrollment) {
  if (!enrollment) {
    throw new DomainError("enrollment/missing", `staffId is not enrolled in course ${course.id}`);
  }
  assertNotCancelled(course);
  if (!hasCourseStarted(course, new Date())) {
    throw new DomainError(
      "course/not-started",
      `course ${course.id} has startsAt ${course.startsAt.toISOString()}`,
    );
  }
  if (enrollment.certificateNo) {
    throw new DomainError(
      "enrollment/certified",
      `enrollment ${enrollment.id} has certificateNo ${enrollment.certificateNo}`,
    );
  }
}

/** A pass issues a certificate, which only revokeCertificate undoes. A fail can become a pass. */
export const recordCourseResult = defineOperation(
  { schema: courseResultSchema },
  async ({ status, ...enrollmentKey }, { userId }) => {
    const organizer = await requireOrganizer(userId);
    const courseReference = getCourseReference(enrollmentKey.courseId);
    const enrollmentReference = getEnrollmentReference(enrollmentKey);

    await firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(courseReference, enrollmentReference);
      const [course, enrollment] = snapshots.map(toRecord);
      assertOwnCourse(course, organizer);
      if (enrollment?.status === status) return;
      assertCanRecordResult(course, enrollment);

      const staffName = await readParticipantName(enrollment);
      const certificateNo =
        status === "passed" ? await issueCertificateNumber(transaction, course) : null;
      transaction.update(enrollmentReference, { status, certificateNo, staffName });
      transaction.update(courseReference, { hasResults: true });
    });
  },
);
