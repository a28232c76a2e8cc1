import { reasonSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { assertNoResults, courseIdSchema } from "../../../domain/training/course.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { writeCourseCancellation } from "./cancellations.js";
import { assertOwnCourse, requireOrganizer } from "./organizers.js";
import { getCourseReference } from "./references.js";

export const cancelCourse = defineOperation(
  { schema: courseIdSchema.extend({ reason: reasonSchema }) },
  async ({ courseId, reason }, { userId }) => {
    const organizer = await requireOrganizer(userId);

    await firestore.runTransaction(async (transaction) => {
      const course = toRecord(await transaction.get(getCourseReference(courseId)));
      assertOwnCourse(course, organizer);
      assertNoResults(course);
      await writeCourseCancellation(transaction, course, reason);
    });
  },
);
