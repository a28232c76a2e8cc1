import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

const MIN_CORRECTION_MS = 1000;

/** `offsetMs` is the server's clock minus the device's. It persists for a launch without network. */
export const clockStore = createStore(
  persist(() => ({ offsetMs: 0 }), {
    name: "clock",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns the current time by the server's clock. A component that shows it calls useNow. */
export function getServerTime() {
  return new Date(Date.now() + clockStore.getState().offsetMs);
}

/** Measures the offset to `readServerTimeMs()`, and ignores a change within the measurement's error. */
export async function synchronizeClock(readServerTimeMs) {
  const sentAtMs = Date.now();
  const serverTimeMs = await readServerTimeMs();
  const maxErrorMs = (Date.now() - sentAtMs) / 2;
  const offsetMs = Math.round(serverTimeMs - sentAtMs - maxErrorMs);
  const correctionMs = Math.abs(offsetMs - clockStore.getState().offsetMs);
  if (correctionMs > Math.max(maxErrorMs, MIN_CORRECTION_MS)) clockStore.setState({ offsetMs });
}
