import { collectionGroup, limit, orderBy, query, where } from "firebase/firestore";
import { MAX_SEAT_COUNT } from "../../domain/training/course.js";
import { getNoticeField } from "../../domain/training/enrollment.js";
import { callOperation } from "../callOperation.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

const MAX_NOTICE_COUNT = 10;
const MAX_CERTIFICATE_COUNT = 100;

/** An owner reads the business's enrollments; other staff read their own. */
function queryReadableEnrollments(client, ...constraints) {
  return query(
    getBusinessCollection(client, "enrollments"),
    ...whereEqualUnlessNull("staffId", client.staff.role === "owner" ? null : client.userId),
    ...constraints,
  );
}

export function getEnrollmentReference(client, enrollmentId) {
  return getBusinessDocument(client, "enrollments", enrollmentId);
}

export function queryEnrollments(client) {
  return queryReadableEnrollments(client, orderBy("courseDate", "desc"));
}

export function queryCourseEnrollments(client, courseId) {
  return queryReadableEnrollments(client, where("courseId", "==", courseId), limit(MAX_SEAT_COUNT));
}

export function queryCourseNotices(client) {
  return queryReadableEnrollments(
    client,
    where(getNoticeField(client.staff), "==", true),
    limit(MAX_NOTICE_COUNT),
  );
}

/** Matches the user's passed enrollments from every employer. `client` needs no business. */
export function queryOwnCertificates(client) {
  return query(
    collectionGroup(client.firestore, "enrollments"),
    where("staffId", "==", client.userId),
    where("status", "==", "passed"),
    orderBy("courseDate", "desc"),
    limit(MAX_CERTIFICATE_COUNT),
  );
}

export function dismissCourseNotice(client, courseId) {
  return callOperation(client, "training", "dismissCourseNotice", { courseId });
}

export function correctCertificateName(client, input) {
  return callOperation(client, "training", "correctCertificateName", input);
}

export function revokeCertificate(client, input) {
  return callOperation(client, "training", "revokeCertificate", input);
}

export function enrollStaff(client, { courseId, staffId }) {
  return callOperation(client, "training", "enrollStaff", { courseId, staffId });
}

export function withdrawStaff(client, { courseId, staffId }) {
  return callOperation(client, "training", "withdrawStaff", { courseId, staffId });
}

export function recordCourseResult(client, { courseId, businessId, staffId, status }) {
  return callOperation(client, "training", "recordCourseResult", {
    courseId,
    businessId,
    staffId,
    status,
  });
}
