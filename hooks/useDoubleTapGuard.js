import { useLayoutEffect } from "react";
import { create } from "zustand";
import { useDebouncedValue } from "./useDebouncedValue.js";

export const DOUBLE_TAP_INTERVAL_MS = 350;

export const useTapBlockStore = create(() => ({ isBlocking: false }));

let unblockTimeoutId;

/** Makes TapBlocker absorb taps for as long as the second tap of a double tap can arrive. */
export function blockTaps() {
  clearTimeout(unblockTimeoutId);
  useTapBlockStore.setState({ isBlocking: true });
  unblockTimeoutId = setTimeout(
    () => useTapBlockStore.setState({ isBlocking: false }),
    DOUBLE_TAP_INTERVAL_MS,
  );
}

/** Blocks taps when `layoutKey` changes or the component unmounts, because controls then move. */
export function useBlockTapsOnChange(layoutKey) {
  useLayoutEffect(() => blockTaps, [layoutKey]);
}

/** Returns true just after `value` changes, while a tap meant for the previous value can arrive. */
export function useHasJustChanged(value) {
  return useDebouncedValue(value, DOUBLE_TAP_INTERVAL_MS) !== value;
}
