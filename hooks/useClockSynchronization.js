import { useEffect } from "react";
import { AppState } from "react-native";
import { synchronizeClock } from "../utils/serverTime.js";
import { useDevice } from "./useDevice.js";
import { useIsOnline } from "./useIsOnline.js";

const RETRY_DELAY_MS = 30_000;

/** Also synchronizes on each return to the foreground, because the user may have set the clock. */
export function useClockSynchronization() {
  const { serverClock } = useDevice();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    let retryTimeoutId;

    function scheduleRetry() {
      clearTimeout(retryTimeoutId);
      if (isCurrent) retryTimeoutId = setTimeout(requestTime, RETRY_DELAY_MS);
    }

    function requestTime() {
      synchronizeClock(serverClock.readTimeMs).catch(scheduleRetry);
    }

    requestTime();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") requestTime();
    });
    return () => {
      isCurrent = false;
      clearTimeout(retryTimeoutId);
      subscription.remove();
    };
  }, [serverClock, isOnline]);
}
