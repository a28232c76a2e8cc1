// A database that release 1.0.0 wrote, as a Map from each document's path to its record.
import { readFileSync } from "node:fs";
import { posix } from "node:path";
import { splitIntoChunks } from "../../domain/collections.js";
import { toRecord } from "../../domain/record.js";
import { MIGRATION_STEPS } from "../../scripts/migration/steps.js";
import { applyTransforms } from "../../scripts/migration/transforms.js";
import { reviveDate } from "../../utils/dateJson.js";

export function readDump() {
  const lines = readFileSync("tests/support/format1Dump.jsonl", "utf8").trim().split("\n");
  const entries = lines.map((line) => JSON.parse(line, reviveDate));
  return new Map(entries.map(([path, fields]) => [path, { ...fields, id: posix.basename(path) }]));
}

/** Returns the `[path, record]` entries of the collections that match `pattern`. */
function listEntries(records, pattern) {
  const pathPattern = new RegExp(`^${pattern}/*$`.replaceAll("*", "[^/]+"));
  return [...records].filter(([path]) => pathPattern.test(path));
}

/** The migration visits stored businesses only, and most demo community members have none. */
function isOrphan(records, path) {
  return path.startsWith("businesses/") && !records.has(path.split("/", 2).join("/"));
}

/**
 * Applies every step's transforms in memory, and returns `{ records, readRecord, listRecords }`.
 * Paths are full, and `listRecords(pattern, { field: value })` accepts "*" for an id.
 */
export async function migrateDump(dump = readDump()) {
  const records = new Map(dump);
  const source = {
    readRecord: (path) => records.get(path) ?? null,
    listRecords: (pattern, filter = {}) =>
      listEntries(records, pattern)
        .map(([, record]) => record)
        .filter((record) => Object.keys(filter).every((field) => record[field] === filter[field])),
  };
  for (const { pattern, transforms } of MIGRATION_STEPS.flatMap((step) => step.collections)) {
    for (const [path, record] of listEntries(records, pattern)) {
      if (isOrphan(records, path)) continue;
      records.set(path, await applyTransforms(transforms, { path, record }, source));
    }
  }
  return { records, ...source };
}

/** Writes `[path, record]` entries through the Admin SDK's `firestore`. */
export async function writeRecords(firestore, entries) {
  for (const chunk of splitIntoChunks([...entries], 400)) {
    const batch = firestore.batch();
    for (const [path, { id, ...fields }] of chunk) batch.set(firestore.doc(path), fields);
    await batch.commit();
  }
}

/** Expects the documents at `paths` to equal the result of migrateDump, apart from summaries. */
export async function expectMigratedDocuments(firestore, paths) {
  const { records } = await migrateDump();
  const references = paths
    .map((path) => firestore.doc(path))
    .filter(({ parent }) => parent.id !== "summaries");

  for (const snapshot of await firestore.getAll(...references)) {
    const { path, parent } = snapshot.ref;
    const formatFields = parent.path === "businesses" && {
      format: 2,
      migratedAt: expect.any(Date),
    };
    const randomFields = parent.id === "orders" && {
      receiptToken: expect.stringMatching(/^[0-9a-f]{32}$/),
    };
    const expectedRecord = { ...records.get(path), ...formatFields, ...randomFields };
    expect([path, toRecord(snapshot)]).toEqual([path, expectedRecord]);
  }
}
