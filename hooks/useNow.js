import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { clockStore } from "../utils/serverTime.js";

/** Returns the current time by the server's clock, refreshed every `intervalMs`. */
export function useNow(intervalMs = 60_000) {
  const offsetMs = useStore(clockStore, (state) => state.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return useMemo(() => new Date(deviceTimeMs + offsetMs), [deviceTimeMs, offsetMs]);
}
