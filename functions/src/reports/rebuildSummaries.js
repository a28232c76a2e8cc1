import { randomUUID } from "node:crypto";
import { splitIntoChunks } from "../../../domain/collections.js";
import { toRecord } from "../../../domain/record.js";
import {
  calculateSummaries,
  mergeSummaries,
  negateSummary,
} from "../../../domain/reports/calculateSummaries.js";
import { SUMMARIZED_COLLECTIONS } from "../../../domain/reports/summarySources.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { getRebuildReference, runSummaryTransaction } from "./summaryTransaction.js";

const PAGE_SIZE = 5000;
const CHUNK_SIZE = 100;

async function readRecordsAt(collection, readTime) {
  const records = [];
  let pageQuery = collection.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await firestore.runTransaction((transaction) => transaction.get(pageQuery), {
      readOnly: true,
      readTime,
    });
    records.push(...docs.map(toRecord));
    if (docs.length < PAGE_SIZE) return records;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

async function readCollectionsAt(businessReference, readTime) {
  const entries = [...SUMMARIZED_COLLECTIONS, "summaries"].map(async (name) => [
    name,
    await readRecordsAt(businessReference.collection(name), readTime),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Stores the rebuilt summary, plus the deltas that triggers have added since `readTime`. */
function replaceSummary(transaction, snapshot, { readTime, rebuiltById, storedById }) {
  const addends = [rebuiltById.get(snapshot.id)];
  if (snapshot.exists && snapshot.updateTime > readTime) {
    const storedSummary = storedById.get(snapshot.id);
    addends.push(storedSummary && negateSummary(storedSummary), toRecord(snapshot));
  }
  const [summary] = mergeSummaries(addends.filter(Boolean));
  if (summary) {
    const { id, ...fields } = summary;
    transaction.set(snapshot.ref, fields);
  } else {
    transaction.delete(snapshot.ref);
  }
}

/**
 * Recomputes the summaries of `businessId` from its records, and returns their count. The business
 * may be trading: the rebuild counts the writes up to one read time, and triggers only later ones.
 * After a failure, the summaries can lack the events that were in flight until a call succeeds.
 */
export async function rebuildSummaries(businessId) {
  const businessReference = getBusinessReference(businessId);
  if (!(await businessReference.get()).exists) {
    throw new Error(`businessId "${businessId}" does not exist`);
  }
  const rebuildId = randomUUID();
  const { writeTime: readTime } = await getRebuildReference(businessReference).set({ rebuildId });
  const records = await readCollectionsAt(businessReference, readTime);
  const rebuiltById = indexById(calculateSummaries(records));
  const storedById = indexById(records.summaries);
  const references = [...new Set([...rebuiltById.keys(), ...storedById.keys()])].map((id) =>
    businessReference.collection("summaries").doc(id),
  );

  for (const [index, chunk] of splitIntoChunks(references, CHUNK_SIZE).entries()) {
    const eventId = `${rebuildId}-${index}`;
    await runSummaryTransaction(businessReference, eventId, async (transaction, rebuildTime) => {
      if (!rebuildTime.isEqual(readTime)) {
        throw new Error(`the rebuild of businessId "${businessId}" was superseded by a later one`);
      }
      for (const snapshot of await transaction.getAll(...chunk)) {
        replaceSummary(transaction, snapshot, { readTime, rebuiltById, storedById });
      }
    });
  }
  return rebuiltById.size;
}
