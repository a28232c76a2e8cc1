import { useState } from "react";

/**
 * Returns `value`, or while `isFrozen` the one from when that began. A listener can deliver a save's
 * own effect before the save resolves, and the form must not show it as input.
 */
export function useFrozenValue(value, isFrozen) {
  const [frozen, setFrozen] = useState(null);
  if (isFrozen && !frozen) setFrozen({ value });
  if (!isFrozen && frozen) setFrozen(null);
  return isFrozen && frozen ? frozen.value : value;
}
