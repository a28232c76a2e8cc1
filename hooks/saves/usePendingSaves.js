import { createContext, useContext, useEffect, useSyncExternalStore } from "react";
import { useClient } from "../useClient.js";
import { useIsOnline } from "../useIsOnline.js";

const CHECK_INTERVAL_MS = 10_000;

export const PendingSaveContext = createContext(null);

export function usePendingSaveStore() {
  return useContext(PendingSaveContext);
}

/** Returns the signed-in user's pending saves, oldest first. */
export function usePendingSaves() {
  const client = useClient();
  const store = usePendingSaveStore();
  return useSyncExternalStore(store.subscribe, () => store.getPendingSaves(client));
}

export function useFollowUps() {
  const client = useClient();
  const store = usePendingSaveStore();
  return useSyncExternalStore(store.subscribe, () => store.getFollowUps(client));
}

/** Checks the pending saves on launch, on reconnecting, and while one is unconfirmed. */
export function usePendingSaveChecks() {
  const client = useClient();
  const store = usePendingSaveStore();
  const isOnline = useIsOnline();
  const hasUnconfirmedSave = usePendingSaves().some(({ status }) => status === "unconfirmed");

  useEffect(() => {
    if (isOnline) store.checkAll(client);
    else store.load(client);
  }, [store, client, isOnline]);

  useEffect(() => {
    if (!isOnline || !hasUnconfirmedSave) return;
    store.checkAll(client);
    const intervalId = setInterval(() => store.checkAll(client), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [store, client, isOnline, hasUnconfirmedSave]);
}
