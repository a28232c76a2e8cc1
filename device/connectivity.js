import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

export const connectivity = {
  /** Calls `listener(isOnline, networkType)` with the current state and on each change. */
  subscribe(listener) {
    // Both fields are null until determined, so only false means offline.
    const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) =>
      listener(isConnected !== false && isInternetReachable !== false, type),
    );
    // iOS emits no event for a change that occurs while the app is in the background.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
