import {
  getEnrollmentReference,
  queryCourseEnrollments,
  queryEnrollments,
} from "../../data/training/enrollments.js";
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
