import {
  getCourseReference,
  getOwnOrganizerReference,
  queryOrganizedCourses,
  queryUpcomingCourses,
} from "../../data/training/courses.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { useLiveDocument, usePaginatedQuery } from "../useLiveData.js";
import { useNow } from "../useNow.js";
import { useSession } from "../useSession.js";

/** `scope` is "upcoming" or "organized". */
export function useCourses(scope) {
  const today = getBusinessDate(useNow(), useSession().activeBranch.timeZone);
  const buildQuery = scope === "upcoming" ? queryUpcomingCourses : queryOrganizedCourses;
  return usePaginatedQuery(`${scope}Courses`, buildQuery, { today });
}

export function useCourse(courseId) {
  return useLiveDocument("course", getCourseReference, courseId);
}

export function useIsOrganizer() {
  return Boolean(useLiveDocument("ownOrganizer", getOwnOrganizerReference).data);
}
