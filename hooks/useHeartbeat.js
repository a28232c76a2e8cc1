import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { create, createStore } from "zustand";
import { getHeartbeatReference } from "../data/connection.js";
import { subscribeToDocument } from "../data/subscriptions.js";
import { getServerTime } from "../utils/serverTime.js";
import { useClient } from "./useClient.js";
import { useStallRecovery } from "./useStallRecovery.js";

const HEARTBEAT_INTERVAL_MS = 60_000;

const useHeartbeatStore = create(() => ({ stalledSince: null }));
const lastUpdateStore = createStore(() => ({ receivedAt: null }));

/** Call when a listener receives an update, which shows that the stream is alive without a read. */
export function postponeHeartbeat() {
  lastUpdateStore.setState({ receivedAt: getServerTime() });
}

/** Returns the time of the stream's last answer while a heartbeat is overdue, or else null. */
export function useStreamStallTime() {
  return useHeartbeatStore((state) => state.stalledSince);
}

/**
 * Detects a stream that has died without an error, which the SDK reports as live for up to 10
 * minutes. Reads one document through it after each idle interval and each return to the foreground.
 */
export function useHeartbeat() {
  const { firestore } = useClient();
  const { stalledSince, setIsUnconfirmed } = useStallRecovery();
  const answeredAtRef = useRef(null);

  useEffect(() => {
    let unsubscribe = null;

    function endHeartbeat() {
      unsubscribe?.();
      unsubscribe = null;
      answeredAtRef.current = getServerTime();
      setIsUnconfirmed(false);
    }

    function sendHeartbeat() {
      if (AppState.currentState === "background") return;
      const reference = getHeartbeatReference(firestore);
      unsubscribe ??= subscribeToDocument(reference, endHeartbeat, endHeartbeat, {
        onUnconfirmed: setIsUnconfirmed,
      });
    }

    answeredAtRef.current = getServerTime();
    let intervalId = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    const unsubscribeFromUpdates = lastUpdateStore.subscribe(({ receivedAt }) => {
      answeredAtRef.current = receivedAt;
      clearInterval(intervalId);
      intervalId = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    });
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") sendHeartbeat();
    });
    return () => {
      clearInterval(intervalId);
      unsubscribeFromUpdates();
      subscription.remove();
      endHeartbeat();
    };
  }, [firestore, setIsUnconfirmed]);

  useEffect(() => {
    if (!stalledSince) return undefined;
    useHeartbeatStore.setState({ stalledSince: answeredAtRef.current });
    return () => useHeartbeatStore.setState({ stalledSince: null });
  }, [stalledSince]);
}
