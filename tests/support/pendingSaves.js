import { PendingSaveStore } from "../../data/saves/PendingSaveStore.js";
import { createFakeFiles } from "../../dev/fakes/createFakeFiles.js";

/** Returns the `{ storage, files }` of one device, which outlive its PendingSaveStore. */
export function createDeviceStorage() {
  const valuesByKey = new Map();
  const storage = {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
    removeItem: async (key) => valuesByKey.delete(key),
  };
  return { storage, files: createFakeFiles() };
}

/** Returns a new store on `deviceStorage` that has run its launch check for `client`. */
export async function launchStore(deviceStorage, client) {
  const store = new PendingSaveStore(deviceStorage);
  await store.checkAll(client);
  return store;
}
