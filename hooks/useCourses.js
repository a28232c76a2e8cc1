import {
  deleteCourse,
  getCourseReference,
  getOwnOrganizerReference,
  queryOrganizedCourses,
  queryUpcomingCourses,
  saveCourse,
} from "../data/courses.js";
import { getBusinessDate } from "../domain/businessDate.js";
import { useLiveDocument, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";
import { useNow } from "./useNow.js";
import { useSession } from "./useSession.js";

export function useUpcomingCourses() {
  const today = getBusinessDate(useNow(), useSession().activeBranch.timeZone);
  return usePaginatedQuery("upcomingCourses", queryUpcomingCourses, { today });
}

export function useOrganizedCourses() {
  return usePaginatedQuery("organizedCourses", queryOrganizedCourses);
}

export function useCourse(courseId) {
  return useLiveDocument("course", getCourseReference, courseId);
}

export function useIsOrganizer() {
  return Boolean(useLiveDocument("ownOrganizer", getOwnOrganizerReference).data);
}

export function useSaveCourse(options) {
  return useMutation(saveCourse, options);
}

export function useDeleteCourse(options) {
  return useMutation(deleteCourse, options);
}
