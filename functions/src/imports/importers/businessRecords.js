import { toRecord } from "../../../../domain/record.js";
import { mergeWrites } from "../../../../domain/writes.js";
import { applyWrites } from "../../shared/applyWrites.js";
import { firestore } from "../../shared/firebase.js";

export async function listRecords(query) {
  return (await query.get()).docs.map(toRecord);
}

/** Returns a Map from each of `paths`, relative to the business, to its record or null. */
export async function readRecords(transaction, paths) {
  const distinctPaths = [...new Set(paths)];
  const references = distinctPaths.map((path) =>
    firestore.doc(`${transaction.reference.path}/${path}`),
  );
  const snapshots = await transaction.firestoreTransaction.getAll(...references);
  return new Map(distinctPaths.map((path, index) => [path, toRecord(snapshots[index])]));
}

/** A creation stays apart from the updates of its document, because it cannot hold a field path. */
export function applyMergedWrites({ firestoreTransaction, reference }, writes) {
  const creations = writes.filter(({ method }) => method === "create");
  const changes = mergeWrites(writes.filter(({ method }) => method !== "create"));
  applyWrites(firestoreTransaction, reference.id, [...creations, ...changes]);
}
