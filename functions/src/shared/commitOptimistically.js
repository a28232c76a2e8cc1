import { setTimeout as delay } from "node:timers/promises";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { toDocumentData } from "../../../domain/writes.js";
import { firestore, getBusinessReference } from "./firebase.js";

const MAX_ATTEMPT_COUNT = 40;
const BACKOFF_STEP_MS = 100;
const MAX_BACKOFF_MS = 400;
const CONFLICT_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

function getReference(businessId, path) {
  return firestore.doc(`${getBusinessReference(businessId).path}/${path}`);
}

/** Adds to `snapshots` the first version of each document that the attempt reads. */
async function readRecords(businessId, snapshots, pathsByName) {
  const paths = [...new Set(Object.values(pathsByName).flat())].filter((path) => path !== null);
  const results = await firestore.getAll(...paths.map((path) => getReference(businessId, path)));
  const records = new Map();
  for (const [index, path] of paths.entries()) {
    records.set(path, toRecord(results[index]));
    if (!snapshots.has(path)) snapshots.set(path, results[index]);
  }

  const getRecord = (path) => records.get(path) ?? null;
  return Object.fromEntries(
    Object.entries(pathsByName).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.map(getRecord) : getRecord(value),
    ]),
  );
}

async function listRecords(businessId, snapshots, collectionName, buildQuery) {
  const collection = getBusinessReference(businessId).collection(collectionName);
  const { docs } = await buildQuery(collection).get();
  for (const snapshot of docs) {
    const path = `${collectionName}/${snapshot.id}`;
    if (!snapshots.has(path)) snapshots.set(path, snapshot);
  }
  return docs.map(toRecord);
}

function createBatch(businessId, snapshots, writes) {
  const batch = firestore.batch();
  for (const write of writes) {
    const reference = getReference(businessId, write.path);
    const data = toDocumentData(write, FieldValue.increment);
    if (write.method === "create") {
      batch.create(reference, data);
    } else if (write.method === "delete") {
      batch.delete(reference);
    } else {
      const lastUpdateTime = snapshots.get(write.path)?.updateTime;
      if (!lastUpdateTime) throw new Error(`updated path "${write.path}" is unread or missing`);
      batch.update(reference, data, { lastUpdateTime });
    }
  }
  return batch;
}

/**
 * Commits the writes of `plan(read, list)`, which returns `{ writes, result }`, and returns `result`.
 * Unlike an Admin transaction it takes no locks: the batch fails if a created document exists or an
 * updated one has changed since it was read, and `plan` then runs again. A document that is only
 * read is not protected.
 *
 * `read(pathsByName)` is one consistent request, and returns the records under the same names. A
 * value is a path, an array of paths, or null; a missing document is null.
 * `list(collectionName, buildQuery)` returns the records of a query. A new match is no conflict, so
 * first read, and then update, a document that every new match also changes.
 */
export async function commitOptimistically(businessId, plan) {
  for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber += 1) {
    const snapshots = new Map();
    const { writes, result } = await plan(
      (paths) => readRecords(businessId, snapshots, paths),
      (collectionName, buildQuery) =>
        listRecords(businessId, snapshots, collectionName, buildQuery),
    );
    try {
      await createBatch(businessId, snapshots, writes).commit();
      return result;
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) throw error;
    }
    await delay(Math.random() * Math.min(BACKOFF_STEP_MS * attemptNumber, MAX_BACKOFF_MS));
  }
  throw new DomainError("save/conflict", `all ${MAX_ATTEMPT_COUNT} commit attempts had a conflict`);
}
