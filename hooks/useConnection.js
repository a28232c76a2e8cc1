import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { reconnectListeners } from "../data/subscriptions.js";

/** Returns whether the device is online. Reconnects listeners after an outage or the background. */
export function useConnection(firestore, connectivity) {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    let wasOnline = true;
    return connectivity.subscribe((isNowOnline) => {
      if (isNowOnline && !wasOnline) reconnectListeners(firestore);
      wasOnline = isNowOnline;
      setIsOnline(isNowOnline);
    });
  }, [firestore, connectivity]);

  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "inactive") return;
      if (appState === "active" && wasInBackground) reconnectListeners(firestore);
      wasInBackground = appState === "background";
    });
    return () => subscription.remove();
  }, [firestore]);

  return isOnline;
}
