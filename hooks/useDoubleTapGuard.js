import { useEffect, useState } from "react";

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Returns true just after mounting, while the second tap of a double tap can still arrive. */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isGuarded;
}
