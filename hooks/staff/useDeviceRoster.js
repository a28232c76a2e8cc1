import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { getDeviceRoster } from "../../data/staff/sharedDevices.js";
import { DomainError } from "../../domain/DomainError.js";
import { isDeviceLossError } from "../../domain/staff/sharedDevice.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";
import { useIsOnline } from "../useIsOnline.js";
import { setSignOutCode } from "../useSessionStore.js";
import {
  removeDeviceCredential,
  setRoster,
  useDeviceCredential,
  useSharedDeviceStore,
} from "./useSharedDeviceStore.js";

/**
 * Returns the shared device's roster as a query result. It shows the last roster at once, and
 * reloads it on mounting, on reconnecting, on returning to the foreground, and on `retry()`.
 */
export function useDeviceRoster() {
  const client = useClient();
  const isOnline = useIsOnline();
  const { secureStorage } = useDevice();
  const credential = useDeviceCredential();
  const roster = useSharedDeviceStore((state) => state.roster);
  const [loadError, setLoadError] = useState(null);

  const loadRoster = useCallback(() => {
    function handleError(error) {
      if (!isDeviceLossError(error)) return setLoadError(error);
      setSignOutCode(error.code);
      return removeDeviceCredential(secureStorage);
    }
    getDeviceRoster(client, { credential }).then(setRoster, handleError);
  }, [client, credential, secureStorage]);

  useEffect(() => {
    if (!isOnline) return undefined;
    loadRoster();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") loadRoster();
    });
    return () => subscription.remove();
  }, [isOnline, loadRoster]);

  function retry() {
    setLoadError(null);
    loadRoster();
  }

  if (roster) return { data: roster, retry };
  const error = isOnline ? loadError : new DomainError("network/no-data", "roster is not loaded");
  return { isLoading: !error, error, retry };
}
