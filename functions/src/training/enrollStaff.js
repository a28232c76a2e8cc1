import { FieldValue } from "firebase-admin/firestore";
import { assertVerifiedEmail } from "../../../domain/account/emailVerification.js";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import {
  assertCanEnroll,
  createEnrollmentFields,
  enrollmentKeySchema,
} from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { assertHasOrganizer } from "./organizers.js";
import {
  getCourseReference,
  getEnrollmentCollection,
  getEnrollmentReference,
} from "./references.js";

export const enrollStaff = defineOperation(
  { schema: enrollmentKeySchema, roles: OWNER_ROLES },
  ({ courseId, staffId }, { token, staff: { businessId } }) => {
    assertVerifiedEmail(token);
    const courseReference = getCourseReference(courseId);
    const enrollmentReference = getEnrollmentReference({ businessId, courseId, staffId });
    const businessReference = getBusinessReference(businessId);

    return firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(
        courseReference,
        enrollmentReference,
        businessReference,
        businessReference.collection("staff").doc(staffId),
      );
      const [course, savedEnrollment, business, staff] = snapshots.map(toRecord);
      if (savedEnrollment) return;
      if (!course) throw new DomainError("course/missing", `courseId ${courseId} does not exist`);
      await assertHasOrganizer(transaction, course);
      const businessSeats = await transaction.get(
        getEnrollmentCollection(businessId).where("courseId", "==", courseId).select(),
      );
      const now = new Date();
      assertCanEnroll({ course, staff, businessSeatCount: businessSeats.size, now });

      transaction.create(
        enrollmentReference,
        createEnrollmentFields({ course, business, staff, createdAt: now }),
      );
      transaction.update(courseReference, { enrolledCount: FieldValue.increment(1) });
    });
  },
);
