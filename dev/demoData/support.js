import { splitIntoChunks } from "../../domain/collections.js";
import { firestore } from "../../functions/src/shared/firebase.js";

const BATCH_SIZE = 400;

export function addTime(date, durationMs) {
  return new Date(date.getTime() + Math.round(durationMs));
}

/** Writes `[path, fields]` entries in batches. */
export async function writeDocuments(entries) {
  for (const chunk of splitIntoChunks([...entries], BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const [path, fields] of chunk) batch.set(firestore.doc(path), fields);
    await batch.commit();
  }
}

/** Like writeDocuments, with each path relative to the business. */
export function writeBusinessDocuments(businessId, entries) {
  return writeDocuments(
    entries.map(([path, fields]) => [`businesses/${businessId}/${path}`, fields]),
  );
}
