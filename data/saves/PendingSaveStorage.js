import { migrateInterruptedSaves } from "./interruptedSaves.js";

const EMPTY_STATE = { saves: [], followUps: [] };

function getStorageKey({ businessId, userId }) {
  return `pendingSaves:v1:${businessId}/${userId}`;
}

/** Requests end with their process, and any of them may have committed since. */
function resetStatuses({ saves, followUps }) {
  return {
    saves: saves.map((save) =>
      save.status === "stored" ? save : { ...save, status: "unconfirmed" },
    ),
    followUps: followUps.map((followUp) => ({ ...followUp, status: "unsent" })),
  };
}

/** The observable `{ saves, followUps }` of each user and business, written through to `storage`. */
export class PendingSaveStorage {
  statesByKey = new Map();
  loadsByKey = new Map();
  listeners = new Set();
  lastWrite = Promise.resolve();

  constructor(storage) {
    this.storage = storage;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getState(client) {
    return this.statesByKey.get(getStorageKey(client)) ?? EMPTY_STATE;
  }

  setState(client, state) {
    this.statesByKey.set(getStorageKey(client), state);
    this.listeners.forEach((listener) => listener());
  }

  /** Reads the state from storage once. A failed read is repeated by the next call. */
  async load(client) {
    const key = getStorageKey(client);
    if (!this.loadsByKey.has(key)) this.loadsByKey.set(key, this.readState(client));
    try {
      await this.loadsByKey.get(key);
    } catch (error) {
      this.loadsByKey.delete(key);
      throw error;
    }
  }

  async readState(client) {
    const key = getStorageKey(client);
    let state = JSON.parse(await this.storage.getItem(key)) ?? EMPTY_STATE;
    await migrateInterruptedSaves(this.storage, client.userId, (migratedSaves) => {
      // An earlier launch can have ended between the migration's two writes.
      const isNew = ({ saveId }) => !state.saves.some((save) => save.saveId === saveId);
      state = { ...state, saves: [...state.saves, ...migratedSaves.filter(isNew)] };
      return this.storage.setItem(key, JSON.stringify(state));
    });
    this.setState(client, resetStatuses(state));
  }

  /** Merges `getChanges(state)` into the state at once, and resolves when it is persisted. */
  updateState(client, getChanges) {
    const state = this.getState(client);
    this.setState(client, { ...state, ...getChanges(state) });
    this.lastWrite = Promise.allSettled([this.lastWrite]).then(() =>
      this.storage.setItem(getStorageKey(client), JSON.stringify(this.getState(client))),
    );
    return this.lastWrite;
  }
}
