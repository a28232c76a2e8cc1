import { useEffect } from "react";
import { create } from "zustand";
import { signOutUser } from "../../data/account/auth.js";
import { registerSharedDevice } from "../../data/staff/sharedDevices.js";
import { useDevice } from "../useDevice.js";
import { useErrorReporter } from "../useErrorReporter.js";

const STORAGE_KEY = "sharedDevice";

/**
 * `credential` is undefined until it has been read, and null on a device that is not shared.
 * `roster` is the last result of getDeviceRoster.
 */
export const useSharedDeviceStore = create(() => ({
  credential: undefined,
  roster: undefined,
  isFirstSignInOfDay: false,
}));

export function useDeviceCredential() {
  return useSharedDeviceStore((state) => state.credential);
}

function setCredential(credential) {
  useSharedDeviceStore.setState({ ...useSharedDeviceStore.getInitialState(), credential });
}

export function setRoster(roster) {
  useSharedDeviceStore.setState({ roster });
}

export function setIsFirstSignInOfDay(isFirstSignInOfDay) {
  useSharedDeviceStore.setState({ isFirstSignInOfDay });
}

/** Registers this device with `input`, stores its credential, and signs the owner out. */
export async function startSharingDevice(client, secureStorage, input) {
  const credential = await registerSharedDevice(client, input);
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credential));
  await signOutUser(client);
  setCredential(credential);
}

export function removeDeviceCredential(secureStorage) {
  setCredential(null);
  return secureStorage.removeItem(STORAGE_KEY);
}

/** Reads the credential at launch. A shared device starts signed out, because anyone may hold it. */
export function useStoredDeviceCredential(firebase) {
  const { secureStorage } = useDevice();
  const reportError = useErrorReporter();

  useEffect(() => {
    async function readCredential() {
      const credential = JSON.parse(await secureStorage.getItem(STORAGE_KEY));
      if (credential) await signOutUser(firebase);
      return credential;
    }

    readCredential().then(setCredential, (error) => {
      reportError(error, { source: "app", sourceName: "readCredential" });
      setCredential(null);
    });
    return () => setCredential(undefined);
  }, [firebase, secureStorage, reportError]);

  return useDeviceCredential();
}
