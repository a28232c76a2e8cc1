import { toRecord } from "../../../domain/record.js";
import { courseIdSchema } from "../../../domain/training/course.js";
import { defineOperation } from "../shared/defineOperation.js";
import { assertOwnCourse, requireOrganizer } from "./organizers.js";
import { readParticipantName } from "./readParticipantName.js";
import { getCourseReference, queryCourseEnrollments } from "./references.js";

/** Returns a course's enrollments, from every business, to its organizer. */
export const getCourseRoster = defineOperation(
  { schema: courseIdSchema },
  async ({ courseId }, { userId }) => {
    const organizer = await requireOrganizer(userId);
    assertOwnCourse(toRecord(await getCourseReference(courseId).get()), organizer);

    const enrollments = await queryCourseEnrollments(courseId)
      .select(
        "businessId",
        "businessName",
        "staffId",
        "staffName",
        "status",
        "certificateNo",
        "isCourseCancelled",
        "courseTitle",
        "courseDate",
        "organizerName",
        "instructorName",
      )
      .get();
    const roster = await Promise.all(
      enrollments.docs.map(toRecord).map(async (enrollment) => ({
        ...enrollment,
        staffName: await readParticipantName(enrollment),
      })),
    );
    return roster.sort((first, second) => first.staffName.localeCompare(second.staffName, "id"));
  },
);
