import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { courseIdSchema } from "../../../domain/training/course.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { assertOwnCourse, requireOrganizer } from "./organizers.js";
import { getCourseReference } from "./references.js";

export const deleteCourse = defineOperation(
  { schema: courseIdSchema },
  async ({ courseId }, { userId }) => {
    const organizer = await requireOrganizer(userId);
    const reference = getCourseReference(courseId);

    await firestore.runTransaction(async (transaction) => {
      const course = toRecord(await transaction.get(reference));
      if (!course) return;
      assertOwnCourse(course, organizer);
      if (course.enrolledCount > 0) {
        throw new DomainError(
          "course/has-enrollments",
          `course ${courseId} has enrolledCount ${course.enrolledCount}`,
        );
      }
      transaction.delete(reference);
    });
  },
);
