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
    where("date", ">=", today),
    orderBy("date"),
  );
}

export function queryOrganizedCourses(client) {
  return query(
    collection(client.firestore, "courses"),
    where("organizerId", "==", client.userId),
    orderBy("date", "desc"),
  );
}

export function saveCourse(client, { startsAt, ...input }) {
  return callOperation(client, "training", "saveCourse", {
    ...input,
    startsAt: startsAt.toISOString(),
  });
}

export function deleteCourse(client, courseId) {
  return callOperation(client, "training", "deleteCourse", { courseId });
}

export function getCourseRoster(client, courseId) {
  return callOperation(client, "training", "getCourseRoster", { courseId });
}
