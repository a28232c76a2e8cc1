import { useEffect, useState } from "react";

const DEFAULT_DELAY_MS = 200;

export function useDebouncedValue(value, delayMs = DEFAULT_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, debouncedValue, delayMs]);

  return debouncedValue;
}
