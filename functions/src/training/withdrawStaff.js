import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { assertCanWithdraw, enrollmentKeySchema } from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { getCourseReference, getEnrollmentReference } from "./references.js";
import { releaseSeat } from "./seats.js";

export const withdrawStaff = defineOperation(
  { schema: enrollmentKeySchema, roles: OWNER_ROLES },
  (enrollmentKey, { staff: { businessId } }) => {
    const reference = getEnrollmentReference({ ...enrollmentKey, businessId });

    return firestore.runTransaction(async (transaction) => {
      const [enrollment, course] = await transaction.getAll(
        reference,
        getCourseReference(enrollmentKey.courseId),
      );
      if (!enrollment.exists) return;
      assertCanWithdraw({
        course: toRecord(course),
        enrollment: toRecord(enrollment),
        now: new Date(),
      });
      releaseSeat(transaction, enrollment);
    });
  },
);
