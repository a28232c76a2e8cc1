import { createContext, useContext } from "react";

export const ModalLayerContext = createContext({ isShown: true, isTop: true });

/** Returns whether the enclosing window is on screen, and whether this is its top layer. */
export function useModalLayer() {
  return useContext(ModalLayerContext);
}
