import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { certificateNameSchema } from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { assertOwnCourse, requireOrganizer } from "./organizers.js";
import { getCourseReference, queryCourseEnrollments } from "./references.js";

export const correctCertificateName = defineOperation(
  { schema: certificateNameSchema },
  async ({ courseId, certificateNo, staffName }, { userId }) => {
    const organizer = await requireOrganizer(userId);

    await firestore.runTransaction(async (transaction) => {
      assertOwnCourse(toRecord(await transaction.get(getCourseReference(courseId))), organizer);
      const enrollments = await transaction.get(queryCourseEnrollments(courseId));
      const certificate = enrollments.docs.find(
        (snapshot) => snapshot.get("certificateNo") === certificateNo,
      );
      if (!certificate) {
        throw new DomainError(
          "enrollment/missing",
          `course ${courseId} has no certificateNo ${certificateNo}`,
        );
      }
      transaction.update(certificate.ref, { staffName });
    });
  },
);
