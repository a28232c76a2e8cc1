import NetInfo from "@react-native-community/netinfo";

export const connectivity = {
  /** Calls `listener(isOnline)` with the current state and on each change. */
  subscribe(listener) {
    // Both fields are null until determined, so only false means offline.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
  },
};
