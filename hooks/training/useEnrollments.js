import {
  getEnrollmentReference,
  queryCourseEnrollments,
  queryCourseNotices,
  queryEnrollments,
  queryOwnCertificates,
} from "../../data/training/enrollments.js";
import { groupBy } from "../../domain/collections.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";

export function useEnrollments() {
  return usePaginatedQuery("enrollments", queryEnrollments);
}

export function useCourseEnrollments(courseId) {
  return useLiveQuery("courseEnrollments", queryCourseEnrollments, courseId);
}

export function useEnrollment(enrollmentId) {
  return useLiveDocument("enrollment", getEnrollmentReference, enrollmentId);
}

export function useOwnCertificates() {
  return useLiveQuery("ownCertificates", queryOwnCertificates);
}

/** `data` has one `{ id, courseTitle, isCourseCancelled }` for each course with an unread notice. */
export function useCourseNotices() {
  const result = useLiveQuery("courseNotices", queryCourseNotices);
  const data =
    result.data &&
    [...groupBy(result.data, ({ courseId }) => courseId)].map(
      ([id, [{ courseTitle, isCourseCancelled }]]) => ({ id, courseTitle, isCourseCancelled }),
    );
  return { ...result, data };
}
