import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { assertOwnCourse } from "./organizers.js";
import { getCourseReference, queryCourseEnrollments } from "./references.js";

/** Returns the snapshots of the enrollments in `organizer`'s course `courseId`. */
export async function readOwnEnrollments(transaction, courseId, organizer) {
  assertOwnCourse(toRecord(await transaction.get(getCourseReference(courseId))), organizer);
  return (await transaction.get(queryCourseEnrollments(courseId))).docs;
}

export function requireCertificate(snapshots, certificateNo) {
  const certificate = snapshots.find((snapshot) => snapshot.get("certificateNo") === certificateNo);
  if (certificate) return certificate;
  throw new DomainError("certificate/missing", `no enrollment has certificateNo ${certificateNo}`);
}
