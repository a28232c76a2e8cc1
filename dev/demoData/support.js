import { splitIntoChunks } from "../../domain/collections.js";
import { firestore } from "../../functions/src/shared/firebase.js";

const BATCH_SIZE = 400;
const CONCURRENT_BATCH_COUNT = 4;

export function addTime(date, durationMs) {
  return new Date(date.getTime() + Math.round(durationMs));
}

function writeBatch(entries) {
  const batch = firestore.batch();
  for (const [path, fields] of entries) batch.set(firestore.doc(path), fields);
  return batch.commit();
}

/** Writes `[path, fields]` entries in concurrent batches, so each path must be unique. */
export async function writeDocuments(entries) {
  const chunks = splitIntoChunks([...entries], BATCH_SIZE);
  async function writeChunks() {
    while (chunks.length > 0) await writeBatch(chunks.shift());
  }
  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, writeChunks));
}

/** Like writeDocuments, with each path relative to the business. */
export function writeBusinessDocuments(businessId, entries) {
  return writeDocuments(
    entries.map(([path, fields]) => [`businesses/${businessId}/${path}`, fields]),
  );
}
