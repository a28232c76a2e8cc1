import { isDeepStrictEqual } from "node:util";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { toRecord } from "../../domain/record.js";
import { firestore } from "../../functions/src/shared/firebase.js";
import { applyTransforms } from "./transforms.js";

const PAGE_SIZE = 200;
const MAX_ATTEMPT_COUNT = 10;
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

export async function* readPages(query) {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Yields the pages of every collection that matches `pattern`, or the one document at that path. */
async function* readMatchingPages(pattern) {
  const isDocumentPath = pattern.split("/").length % 2 === 0;
  if (isDocumentPath) {
    yield [await firestore.doc(pattern).get()];
    return;
  }
  const [path, ...childPatterns] = pattern.split("/*/");
  if (childPatterns.length === 0) {
    yield* readPages(firestore.collection(path));
    return;
  }
  for await (const parents of readPages(firestore.collection(path).select())) {
    for (const { ref } of parents)
      yield* readMatchingPages(`${ref.path}/${childPatterns.join("/*/")}`);
  }
}

function memoizeRead(read) {
  const results = new Map();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    if (!results.has(key)) results.set(key, read(...parameters));
    return results.get(key);
  };
}

async function readRecord(path) {
  return toRecord(await firestore.doc(path).get());
}

async function listRecords(path, filter) {
  let query = firestore.collection(path);
  for (const [field, value] of Object.entries(filter)) query = query.where(field, "==", value);
  return (await query.get()).docs.map(toRecord);
}

function getChangedFields(record, newRecord) {
  return Object.fromEntries(
    Object.keys({ ...record, ...newRecord })
      .filter((field) => !isDeepStrictEqual(record[field], newRecord[field]))
      .map((field) => [field, field in newRecord ? newRecord[field] : FieldValue.delete()]),
  );
}

async function planUpdate(snapshot, transforms, source) {
  const { path } = snapshot.ref;
  try {
    const newRecord = await applyTransforms(
      transforms,
      { path, record: toRecord(snapshot) },
      source,
    );
    return { snapshot, fields: getChangedFields(toRecord(snapshot), newRecord) };
  } catch (cause) {
    throw new Error(`the transform of document ${path} failed`, { cause });
  }
}

/** Returns the count of changed documents. Fails if one of them was written after its snapshot. */
async function commitPage(snapshots, transforms) {
  const source = { readRecord: memoizeRead(readRecord), listRecords: memoizeRead(listRecords) };
  const plans = await Promise.all(
    snapshots.map((snapshot) => planUpdate(snapshot, transforms, source)),
  );
  const updates = plans.filter(({ fields }) => Object.keys(fields).length > 0);
  if (updates.length === 0) return 0;

  const batch = firestore.batch();
  for (const { snapshot, fields } of updates) {
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  }
  await batch.commit();
  return updates.length;
}

async function migratePage(snapshots, transforms, attemptCount = 1) {
  try {
    return await commitPage(snapshots, transforms);
  } catch (error) {
    if (!CONFLICT_CODES.includes(error.code) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    const latestSnapshots = await firestore.getAll(...snapshots.map(({ ref }) => ref));
    return migratePage(
      latestSnapshots.filter(({ exists }) => exists),
      transforms,
      attemptCount + 1,
    );
  }
}

/** Applies `transforms` to each document that `pattern` matches, and logs once a page. */
export async function migrateCollection({ pattern, transforms }, logProgress) {
  let readCount = 0;
  let changedCount = 0;
  for await (const snapshots of readMatchingPages(pattern)) {
    changedCount += await migratePage(snapshots, transforms);
    readCount += snapshots.length;
    logProgress(`  ${pattern}: ${readCount} read, ${changedCount} changed`);
  }
}
