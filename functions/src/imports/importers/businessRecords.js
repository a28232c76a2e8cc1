import { FieldValue } from "firebase-admin/firestore";
import { toRecord } from "../../../../domain/record.js";
import { mergeWrites, toDocumentData } from "../../../../domain/writes.js";
import { firestore } from "../../shared/firebase.js";

function getReference({ reference }, path) {
  return firestore.doc(`${reference.path}/${path}`);
}

export async function listRecords(query) {
  return (await query.get()).docs.map(toRecord);
}

/** Returns a Map from each of `paths`, relative to the business, to its record or null. */
export async function readRecords(transaction, paths) {
  const distinctPaths = [...new Set(paths)];
  const references = distinctPaths.map((path) => getReference(transaction, path));
  const snapshots = await transaction.firestoreTransaction.getAll(...references);
  return new Map(distinctPaths.map((path, index) => [path, toRecord(snapshots[index])]));
}

/** A creation stays apart from the updates of its document, because it cannot hold a field path. */
export function applyWrites(transaction, writes) {
  const creations = writes.filter(({ method }) => method === "create");
  const changes = mergeWrites(writes.filter(({ method }) => method !== "create"));
  for (const write of [...creations, ...changes]) {
    const reference = getReference(transaction, write.path);
    if (write.method === "delete") transaction.firestoreTransaction.delete(reference);
    else
      transaction.firestoreTransaction[write.method](
        reference,
        toDocumentData(write, FieldValue.increment),
      );
  }
}
