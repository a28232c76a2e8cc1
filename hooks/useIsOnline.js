import { createContext, useContext } from "react";

export const OnlineContext = createContext(true);

export function useIsOnline() {
  return useContext(OnlineContext);
}
