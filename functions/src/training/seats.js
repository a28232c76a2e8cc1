import { FieldValue } from "firebase-admin/firestore";
import { firestore } from "../shared/firebase.js";

/** Deletes the enrollment in `snapshot`, and returns its seat to the course. */
export function releaseSeat(transaction, snapshot) {
  transaction.delete(snapshot.ref);
  transaction.update(firestore.doc(`courses/${snapshot.get("courseId")}`), {
    enrolledCount: FieldValue.increment(-1),
  });
}
