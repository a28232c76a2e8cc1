import { useState } from "react";
import { hasSameJson } from "../utils/hasSameJson.js";

/** Returns `value` with an identity that changes only when its content does. */
export function useStableValue(value) {
  const [stableValue, setStableValue] = useState(value);
  if (value === stableValue || hasSameJson(value, stableValue)) return stableValue;
  setStableValue(value);
  return value;
}
