// A write describes a change to one document, for either SDK: `{ method, path, fields, increments }`.
// `path` is relative to the business. `increments` maps a dotted field path to the number to add.
import { groupBy } from "./collections.js";

/** The path of the business document. */
export const BUSINESS_PATH = "";

/** The document must not exist. */
export function planCreate(path, fields) {
  return { method: "create", path, fields, increments: {} };
}

export function planUpdate(path, fields, increments = {}) {
  return { method: "update", path, fields, increments };
}

/** Only the server applies a deletion. */
export function planDelete(path) {
  return { method: "delete", path, fields: {}, increments: {} };
}

function mergeDocumentWrites(writes) {
  const mergedWrite = { ...writes[0], fields: {}, increments: {} };
  for (const { fields, increments } of writes) {
    Object.assign(mergedWrite.fields, fields);
    for (const [fieldPath, delta] of Object.entries(increments)) {
      // Adding to 0 also turns -0, which Firestore stores as a double, into 0.
      mergedWrite.increments[fieldPath] = (mergedWrite.increments[fieldPath] ?? 0) + delta;
    }
  }
  return mergedWrite;
}

/** Returns one write for each path. Later fields replace earlier ones, and increments add up. */
export function mergeWrites(writes) {
  return [...groupBy(writes, (write) => write.path).values()].map(mergeDocumentWrites);
}

/** Returns the data of `write` for an SDK, given that SDK's `increment` function. */
export function toDocumentData({ fields, increments }, increment) {
  const entries = Object.entries(increments).map(([path, delta]) => [path, increment(delta)]);
  return { ...fields, ...Object.fromEntries(entries) };
}
