import { createContext, useContext } from "react";

export const ClientContext = createContext(null);

/** Returns the first argument of every function in data/. */
export function useClient() {
  return useContext(ClientContext);
}
