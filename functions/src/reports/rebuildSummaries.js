import { splitIntoChunks } from "../../../domain/collections.js";
import { toRecord } from "../../../domain/record.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

const SOURCE_COLLECTIONS = ["branches", "orders", "payments", "expenses", "transfers"];
const BATCH_SIZE = 400;

async function readSourceRecords(businessReference) {
  const entries = SOURCE_COLLECTIONS.map(async (name) => [
    name,
    // A stream releases each snapshot, which is several times the size of its record.
    await businessReference.collection(name).stream().map(toRecord).toArray(),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * Replaces the summaries of `businessId` with a recomputation from its records, and returns their
 * count. A record that changes during the call can be miscounted, so the business must be idle.
 */
export async function rebuildSummaries(businessId) {
  const businessReference = getBusinessReference(businessId);
  if (!(await businessReference.get()).exists) {
    throw new Error(`businessId "${businessId}" does not exist`);
  }
  const collection = businessReference.collection("summaries");
  const summaries = calculateSummaries(await readSourceRecords(businessReference));
  const fieldsById = new Map(summaries.map(({ id, ...fields }) => [id, fields]));
  const storedIds = (await collection.select().get()).docs.map(({ id }) => id);
  const ids = [...new Set([...fieldsById.keys(), ...storedIds])];

  for (const chunk of splitIntoChunks(ids, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const id of chunk) {
      if (fieldsById.has(id)) batch.set(collection.doc(id), fieldsById.get(id));
      else batch.delete(collection.doc(id));
    }
    await batch.commit();
  }
  return summaries.length;
}
