// The last result of each live query, kept in AsyncStorage for read-only use while offline.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { CURRENT_FORMAT } from "../domain/migration/storedFormat.js";
import { reviveDate, serializeDate } from "./dateJson.js";
import { getServerTime } from "./serverTime.js";

const KEY_NAMESPACE = "offline:";
const KEY_PREFIX = `${KEY_NAMESPACE}v${CURRENT_FORMAT}:`;
const INDEX_KEY = `${KEY_PREFIX}index`;
const MAX_ENTRY_COUNT = 200;
// Android limits AsyncStorage to 6 MB in total and 2 MB for one value.
const MAX_TOTAL_LENGTH = 3_000_000;
// The quota of one subscription name, so that large reports evict each other and not the rest.
const MAX_GROUP_LENGTH = 1_000_000;

let pendingOperation = Promise.resolve();

/** Runs storage operations in call order. The cache is optional, so a failure yields null. */
function enqueueOperation(operation) {
  pendingOperation = pendingOperation.then(operation).catch((error) => {
    console.warn(`Offline cache operation failed: ${error.message}`);
    return null;
  });
  return pendingOperation;
}

async function listStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_NAMESPACE));
}

async function removeAllEntries() {
  await AsyncStorage.multiRemove(await listStorageKeys());
}

/** Returns the parsed value or null. Invalid JSON discards the whole cache. */
async function parseJson(json) {
  try {
    return JSON.parse(json, reviveDate);
  } catch (error) {
    await removeAllEntries();
    throw error;
  }
}

/** Returns each evictable entry's `{ storageKey, length, group, collectionPath }`, newest first. */
async function readIndex() {
  return (await parseJson(await AsyncStorage.getItem(INDEX_KEY))) ?? [];
}

function getStorageKey(userId, key) {
  return `${KEY_PREFIX}${userId}:${key}`;
}

/** Returns `{ data, cachedAt }` or null. */
export function readCacheEntry(userId, key) {
  return enqueueOperation(async () => {
    const entry = await parseJson(await AsyncStorage.getItem(getStorageKey(userId, key)));
    return entry?.cachedAt instanceof Date ? entry : null;
  });
}

/**
 * Returns `{ data, cachedAt }` for the newest copy, in any evictable entry, of the record of
 * `collectionPath` whose `field` equals `value`. Returns null when there is none.
 */
export function findCachedRecord(userId, { collectionPath, field, value }) {
  return enqueueOperation(async () => {
    const candidates = (await readIndex()).filter(
      (entry) =>
        entry.collectionPath === collectionPath &&
        entry.storageKey.startsWith(getStorageKey(userId, "")),
    );
    for (const { storageKey } of candidates) {
      const json = await AsyncStorage.getItem(storageKey);
      // Searching the text is much faster than parsing it.
      if (!json?.includes(`"${field}":${JSON.stringify(value)}`)) continue;
      const { data, cachedAt } = await parseJson(json);
      const record = [data].flat().find((candidate) => candidate[field] === value);
      if (record) return { data: record, cachedAt };
    }
    return null;
  });
}

function selectEntriesWithinLimits(entries) {
  const groupLengths = new Map();
  let totalLength = 0;
  return entries
    .filter(({ length }) => length <= MAX_GROUP_LENGTH)
    .filter(({ group, length }) => {
      groupLengths.set(group, (groupLengths.get(group) ?? 0) + length);
      return groupLengths.get(group) <= MAX_GROUP_LENGTH;
    })
    .filter(({ length }, index) => {
      totalLength += length;
      return index < MAX_ENTRY_COUNT && totalLength <= MAX_TOTAL_LENGTH;
    });
}

/**
 * Stores `data`, and evicts the least recently written entries that are not pinned. The part of
 * `key` before its first colon is the entry's group; `data` above a group's quota is not stored.
 * `collectionPath` is the source of the records, for findCachedRecord.
 */
export function writeCacheEntry(userId, key, data, { isPinned = false, collectionPath } = {}) {
  return enqueueOperation(async () => {
    const storageKey = getStorageKey(userId, key);
    const json = JSON.stringify({ data, cachedAt: getServerTime() }, serializeDate);
    if (isPinned) return AsyncStorage.setItem(storageKey, json);

    const newEntry = { storageKey, length: json.length, group: key.split(":")[0], collectionPath };
    const olderEntries = (await readIndex()).filter((entry) => entry.storageKey !== storageKey);
    const entries = [newEntry, ...olderEntries];
    const keptEntries = selectEntriesWithinLimits(entries);
    await AsyncStorage.multiSet([
      ...(keptEntries.includes(newEntry) ? [[storageKey, json]] : []),
      [INDEX_KEY, JSON.stringify(keptEntries)],
    ]);
    const evictedEntries = entries.filter((entry) => !keptEntries.includes(entry));
    await Promise.all(evictedEntries.map((entry) => AsyncStorage.removeItem(entry.storageKey)));
  });
}

/** Removes the entries that an earlier app version wrote in another stored format. */
export function removeOutdatedCacheEntries() {
  return enqueueOperation(async () => {
    const keys = (await listStorageKeys()).filter((key) => !key.startsWith(KEY_PREFIX));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}

export function clearOfflineCache() {
  return enqueueOperation(removeAllEntries);
}
