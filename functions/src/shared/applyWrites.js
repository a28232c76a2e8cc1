import { FieldValue } from "firebase-admin/firestore";
import { toDocumentData } from "../../../domain/writes.js";
import { firestore, getBusinessReference } from "./firebase.js";

/** Adds a plan's `writes` to an Admin `transaction`. */
export function applyWrites(transaction, businessId, writes) {
  for (const write of writes) {
    const reference = firestore.doc(`${getBusinessReference(businessId).path}/${write.path}`);
    if (write.method === "delete") transaction.delete(reference);
    else transaction[write.method](reference, toDocumentData(write, FieldValue.increment));
  }
}
