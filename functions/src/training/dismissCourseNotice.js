import { ALL_ROLES } from "../../../domain/roles.js";
import { courseIdSchema } from "../../../domain/training/course.js";
import { getNoticeField } from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { getEnrollmentCollection } from "./references.js";

/** An owner dismisses the notice for the business, and a participant for themselves. */
export const dismissCourseNotice = defineOperation(
  { schema: courseIdSchema, roles: ALL_ROLES },
  ({ courseId }, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const enrollments = await transaction.get(
        getEnrollmentCollection(staff.businessId).where("courseId", "==", courseId),
      );
      enrollments.docs
        .filter((snapshot) => staff.role === "owner" || snapshot.get("staffId") === staff.id)
        .forEach(({ ref }) => transaction.update(ref, { [getNoticeField(staff)]: false }));
    }),
);
