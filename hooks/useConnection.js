import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { reconnectListeners } from "../data/connection.js";

// Longer than it takes to send a receipt through WhatsApp.
const MAX_BACKGROUND_MS = 2 * 60 * 1000;

/**
 * Returns whether the device is online. Reconnects listeners after an outage, a change of network,
 * or a long time in the background.
 */
export function useConnection(firestore, connectivity) {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    let network = null;
    let backgroundedAtMs = null;

    function handleNetworkChange(isNowOnline, networkType) {
      const hasChanged = network !== null && (!network.isOnline || network.type !== networkType);
      if (isNowOnline && hasChanged) reconnectListeners(firestore);
      network = { isOnline: isNowOnline, type: networkType };
      setIsOnline(isNowOnline);
    }

    function handleAppStateChange(appState) {
      if (appState === "background") backgroundedAtMs ??= Date.now();
      if (appState !== "active" || backgroundedAtMs === null) return;
      const backgroundMs = Date.now() - backgroundedAtMs;
      backgroundedAtMs = null;
      if (network?.isOnline && backgroundMs > MAX_BACKGROUND_MS) reconnectListeners(firestore);
    }

    const unsubscribe = connectivity.subscribe(handleNetworkChange);
    const subscription = AppState.addEventListener("change", handleAppStateChange);
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [firestore, connectivity]);

  return isOnline;
}
