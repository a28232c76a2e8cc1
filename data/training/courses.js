import { collection, doc, orderBy, query, where } from "firebase/firestore";
import { callOperation } from "../callOperation.js";

export function getCourseReference(client, courseId) {
  return doc(client.firestore, "courses", courseId);
}

export function getOwnOrganizerReference(client) {
  return doc(client.firestore, "organizers", client.userId);
}

export function queryUpcomingCourses(client, { today }) {
  return query(
    collection(client.firestore, "courses"),
    where("cancellation", "==", null),
    where("date", ">=", today),
    orderBy("date"),
    orderBy("startsAt"),
  );
}

export function queryOrganizedCourses(client) {
  return query(
    collection(client.firestore, "courses"),
    where("organizerId", "==", client.userId),
    orderBy("startsAt", "desc"),
  );
}

export function saveCourse(client, { startsAt, ...input }) {
  return callOperation(client, "training", "saveCourse", {
    ...input,
    startsAt: startsAt.toISOString(),
  });
}

export function cancelCourse(client, { courseId, reason }) {
  return callOperation(client, "training", "cancelCourse", { courseId, reason });
}

export function deleteCourse(client, courseId) {
  return callOperation(client, "training", "deleteCourse", { courseId });
}

export function getCourseRoster(client, courseId) {
  return callOperation(client, "training", "getCourseRoster", { courseId });
}
