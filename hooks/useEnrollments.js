import {
  enrollStaff,
  getEnrollmentReference,
  queryCourseEnrollments,
  queryEnrollments,
  recordCourseResult,
  withdrawStaff,
} from "../data/enrollments.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

export function useEnrollments() {
  return usePaginatedQuery("enrollments", queryEnrollments);
}

export function useCourseEnrollments(courseId) {
  return useLiveQuery("courseEnrollments", queryCourseEnrollments, courseId);
}

export function useEnrollment(enrollmentId) {
  return useLiveDocument("enrollment", getEnrollmentReference, enrollmentId);
}

export function useEnrollStaff(options) {
  return useMutation(enrollStaff, options);
}

export function useWithdrawStaff(options) {
  return useMutation(withdrawStaff, options);
}

export function useRecordCourseResult(options) {
  return useMutation(recordCourseResult, options);
}
