import { createContext, useContext } from "react";

export const OrderDraftContext = createContext(null);

/** Returns the device's loaded OrderDraftStore. */
export function useOrderDraftStore() {
  return useContext(OrderDraftContext);
}
