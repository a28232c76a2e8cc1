import { setTimeout as delay } from "node:timers/promises";
import { PendingSaveStore } from "../../../data/saves/PendingSaveStore.js";
import { createFakeFiles } from "../../../dev/fakes/createFakeFiles.js";

// Longer than a request takes to reach the proxy, so a kill loses a write that was not awaited.
const STORAGE_WRITE_MS = 20;

/** A phone whose app can be killed. Its storage and files outlive the app, and `store` does not. */
export class SimulatedDevice {
  storedValues = new Map();
  files = createFakeFiles();
  killCount = 0;

  constructor({ client, proxy }) {
    this.client = client;
    this.proxy = proxy;
    this.startApp();
  }

  startApp() {
    const { killCount, storedValues, files } = this;
    const storage = {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => {
        await delay(STORAGE_WRITE_MS);
        if (this.killCount === killCount) storedValues.set(key, value);
      },
    };
    this.store = new PendingSaveStore({ storage, files });
    this.proxy.setOnline(true);
  }

  /** The app's pending promises still run, but reach neither the storage nor the network. */
  killApp() {
    this.killCount += 1;
    this.proxy.setOnline(false);
  }
}
