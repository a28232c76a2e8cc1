// The last result of each live query, kept in AsyncStorage for read-only use while offline.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { CURRENT_FORMAT } from "../domain/migration/storedFormat.js";
import { reviveDate, serializeDate } from "./dateJson.js";

const KEY_NAMESPACE = "offline:";
const KEY_PREFIX = `${KEY_NAMESPACE}v${CURRENT_FORMAT}:`;
const INDEX_KEY = `${KEY_PREFIX}index`;
const MAX_ENTRY_COUNT = 200;
// Android limits AsyncStorage to 6 MB in total and 2 MB for one value.
const MAX_TOTAL_LENGTH = 2_000_000;
const MAX_RECORD_COUNT = 200;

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
async function readJson(storageKey) {
  const json = await AsyncStorage.getItem(storageKey);
  try {
    return JSON.parse(json, reviveDate);
  } catch (error) {
    await removeAllEntries();
    throw error;
  }
}

/** Returns `{ data, cachedAt }` or null. */
export function readCacheEntry(userId, key) {
  return enqueueOperation(async () => {
    const entry = await readJson(`${KEY_PREFIX}${userId}:${key}`);
    return entry?.cachedAt instanceof Date ? entry : null;
  });
}

/** Stores `data`, and evicts the least recently written entries that are not pinned. */
export function writeCacheEntry(userId, key, data, { isPinned = false } = {}) {
  return enqueueOperation(async () => {
    const storageKey = `${KEY_PREFIX}${userId}:${key}`;
    const boundedData = Array.isArray(data) ? data.slice(0, MAX_RECORD_COUNT) : data;
    const json = JSON.stringify({ data: boundedData, cachedAt: new Date() }, serializeDate);
    if (isPinned) return AsyncStorage.setItem(storageKey, json);

    const olderEntries = ((await readJson(INDEX_KEY)) ?? []).filter(
      (entry) => entry.storageKey !== storageKey,
    );
    const entries = [{ storageKey, length: json.length }, ...olderEntries];
    let totalLength = 0;
    const keptEntries = entries.filter((entry, index) => {
      totalLength += entry.length;
      return index < MAX_ENTRY_COUNT && totalLength <= MAX_TOTAL_LENGTH;
    });
    await AsyncStorage.multiSet([
      [storageKey, json],
      [INDEX_KEY, JSON.stringify(keptEntries)],
    ]);
    const evictedEntries = entries.slice(keptEntries.length);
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
