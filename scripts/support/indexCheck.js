import { readFile, writeFile } from "node:fs/promises";
import { format, resolveConfig } from "prettier";
import { resolveFromRoot } from "./paths.js";

const INDEX_FILE = resolveFromRoot("firestore.indexes.json");

function getIndexKey({ collectionGroup, queryScope, fields }) {
  const fieldKeys = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldKeys.join(", ")}`;
}

// The emulator runs every query without indexes, and reports the composite ones that it needed.
async function fetchUsedIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(index.name)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== "__name__"),
  }));
}

async function readIndexFile() {
  return JSON.parse(await readFile(INDEX_FILE, "utf8"));
}

/** Returns a Map from description to definition of each used index that the index file lacks. */
export async function findMissingIndexes(projectIds) {
  const declaredKeys = (await readIndexFile()).indexes.map(getIndexKey);
  const usedIndexes = (await Promise.all(projectIds.map(fetchUsedIndexes))).flat();
  const entries = usedIndexes
    .filter((index) => index.fields.length > 1)
    .map((index) => [getIndexKey(index), index]);
  return new Map(entries.filter(([key]) => !declaredKeys.includes(key)));
}

export async function addIndexes(newIndexes) {
  const config = await readIndexFile();
  const indexes = [...config.indexes, ...newIndexes].sort((first, second) =>
    getIndexKey(first).localeCompare(getIndexKey(second)),
  );
  const options = { ...(await resolveConfig(INDEX_FILE)), parser: "json" };
  await writeFile(INDEX_FILE, await format(JSON.stringify({ ...config, indexes }), options));
}
