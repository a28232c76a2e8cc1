import { useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { MINUTE_MS } from "../domain/duration.js";
import { CacheScopeContext, HasCachedResultContext } from "../hooks/useCacheScope.js";
import { useDebouncedValue } from "../hooks/useDebouncedValue.js";

const SUSPENSION_DELAY_MS = 5 * MINUTE_MS;

/**
 * Makes a screen's subscriptions show their offline copies at once, disables its saves until the
 * server has replaced them, and stops its listeners while it stays hidden.
 */
export default function CacheFirstScope({ children }) {
  const isHidden = !useIsFocused();
  const isSuspended = useDebouncedValue(isHidden, isHidden ? SUSPENSION_DELAY_MS : 0);
  const [cachedResultCount, setCachedResultCount] = useState(0);

  const registerCachedResult = useCallback(() => {
    setCachedResultCount((count) => count + 1);
    return () => setCachedResultCount((count) => count - 1);
  }, []);
  const scope = useMemo(
    () => ({ isCacheFirst: true, isSuspended, registerCachedResult }),
    [isSuspended, registerCachedResult],
  );

  return (
    <CacheScopeContext value={scope}>
      <HasCachedResultContext value={cachedResultCount > 0}>{children}</HasCachedResultContext>
    </CacheScopeContext>
  );
}
