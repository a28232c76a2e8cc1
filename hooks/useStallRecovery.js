import { useCallback, useEffect, useRef, useState } from "react";
import { reconnectListeners } from "../data/connection.js";
import { getServerTime } from "../utils/serverTime.js";
import { useClient } from "./useClient.js";
import { useIsOnline } from "./useIsOnline.js";

const STALL_TIMEOUT_MS = 5000;
const FIRST_RECONNECT_DELAY_MS = 5000;
// A reconnection restarts downloads, so the delay grows until a slow connection can finish them.
const RECONNECT_BACKOFF_FACTOR = 3;
const MAX_RECONNECT_DELAY_MS = 120_000;

/**
 * Monitors one subscription, which calls `setIsUnconfirmed` when it starts or stops waiting for
 * the server. Once a wait exceeds STALL_TIMEOUT_MS, `stalledSince` is the time that it began, and
 * the listeners reconnect with backoff until it ends.
 */
export function useStallRecovery() {
  const { firestore } = useClient();
  const isOnline = useIsOnline();
  const [stalledSince, setStalledSince] = useState(null);
  const stallTimeoutRef = useRef(null);

  const setIsUnconfirmed = useCallback((isUnconfirmed) => {
    if (isUnconfirmed) {
      const waitStartedAt = getServerTime();
      stallTimeoutRef.current ??= setTimeout(
        () => setStalledSince(waitStartedAt),
        STALL_TIMEOUT_MS,
      );
    } else if (stallTimeoutRef.current !== null) {
      clearTimeout(stallTimeoutRef.current);
      stallTimeoutRef.current = null;
      setStalledSince(null);
    }
  }, []);

  useEffect(() => {
    if (!stalledSince || !isOnline) return undefined;
    let timeoutId;
    function scheduleReconnection(delayMs) {
      timeoutId = setTimeout(() => {
        // Stalled subscriptions share one reconnection.
        reconnectListeners(firestore, { minIntervalMs: delayMs / 2 });
        scheduleReconnection(Math.min(delayMs * RECONNECT_BACKOFF_FACTOR, MAX_RECONNECT_DELAY_MS));
      }, delayMs);
    }
    scheduleReconnection(FIRST_RECONNECT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [stalledSince, isOnline, firestore]);

  return { stalledSince, setIsUnconfirmed };
}
