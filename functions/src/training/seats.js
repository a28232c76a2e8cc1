import { FieldValue } from "firebase-admin/firestore";
import { getCourseReference } from "./references.js";

/** Deletes the enrollment in `snapshot`, and returns its seat to the course. */
export function releaseSeat(transaction, snapshot) {
  transaction.delete(snapshot.ref);
  transaction.update(getCourseReference(snapshot.get("courseId")), {
    enrolledCount: FieldValue.increment(-1),
  });
}
