import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { getHeartbeatReference } from "../data/connection.js";
import { subscribeToDocument } from "../data/subscriptions.js";
import { getServerTime } from "../utils/serverTime.js";
import { useClient } from "./useClient.js";
import { useStallRecovery } from "./useStallRecovery.js";

const HEARTBEAT_INTERVAL_MS = 60_000;

const useHeartbeatStore = create(() => ({ stalledSince: null }));

/** Returns the time of the last answered heartbeat while a later one is overdue, or else null. */
export function useStreamStallTime() {
  return useHeartbeatStore((state) => state.stalledSince);
}

/**
 * Detects a stream that has died without an error, which the SDK reports as live for up to 10
 * minutes. Reads one document through it at each interval and on each return to the foreground.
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
    const intervalId = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") sendHeartbeat();
    });
    return () => {
      clearInterval(intervalId);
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
