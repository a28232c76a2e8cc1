import { getAuth } from "firebase-admin/auth";
import { DomainError } from "../../../domain/DomainError.js";
import { emailSchema, nameSchema, parseInput } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { app, firestore } from "../shared/firebase.js";
import { cancelOrganizerCourses } from "./cancellations.js";

const organizerCollection = firestore.collection("organizers");

async function findOrganizerReference(email) {
  const { uid } = await getAuth(app).getUserByEmail(parseInput(emailSchema, email));
  return organizerCollection.doc(uid);
}

/** `name` is the organization that courses and certificates show. */
export async function grantOrganizerRole(email, name) {
  const fields = { name: parseInput(nameSchema, name) };
  await (await findOrganizerReference(email)).set(fields);
}

export async function revokeOrganizerRole(email) {
  const reference = await findOrganizerReference(email);
  await reference.delete();
  await cancelOrganizerCourses(reference.id);
}

export async function requireOrganizer(userId) {
  const organizer = toRecord(await organizerCollection.doc(userId).get());
  if (!organizer) throw new DomainError("access/role", `userId ${userId} is not an organizer`);
  return organizer;
}

export function assertOwnCourse(course, organizer) {
  if (course?.organizerId !== organizer.id) {
    throw new DomainError("access/denied", `courseId names no course of organizer ${organizer.id}`);
  }
}

/** No one can record the results of a course whose organizer lost the role or their account. */
export async function assertHasOrganizer(transaction, course) {
  if (!(await transaction.get(organizerCollection.doc(course.organizerId))).exists) {
    throw new DomainError(
      "course/no-organizer",
      `organizerId ${course.organizerId} of course ${course.id} is not an organizer`,
    );
  }
}
