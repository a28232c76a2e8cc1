import { useLayoutEffect, useRef } from "react";
import { blockTaps } from "./useDoubleTapGuard.js";

/**
 * Blocks taps when a listed row moves or leaves, because another row's button then takes its place.
 * `rowKeys` identify the rows in order. A page that is appended moves nothing.
 */
export function useBlockTapsOnRowMove(rowKeys) {
  const previousKeysRef = useRef([]);

  useLayoutEffect(() => {
    if (previousKeysRef.current.some((key, index) => key !== rowKeys[index])) blockTaps();
    previousKeysRef.current = rowKeys;
  }, [rowKeys]);
}
