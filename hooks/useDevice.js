import { createContext, useContext } from "react";

export const DeviceContext = createContext(null);

/** Returns the device adapters that the entry point passed to App. */
export function useDevice() {
  return useContext(DeviceContext);
}
