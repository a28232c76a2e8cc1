import { createContext, useContext, useLayoutEffect, useRef } from "react";
import { useStableCallback } from "./useStableCallback.js";

/** CacheFirstScope provides this to a screen. The default applies everywhere else. */
export const CacheScopeContext = createContext({
  isCacheFirst: false,
  isSuspended: false,
  registerCachedResult: () => undefined,
});

export const HasCachedResultContext = createContext(false);

export function useCacheScope() {
  return useContext(CacheScopeContext);
}

/** Returns whether this cache-first screen shows a result that the server has not yet replaced. */
export function useHasCachedResult() {
  return useContext(HasCachedResultContext);
}

/** Calls `onRefresh` when the server has replaced the last of this screen's cached results. */
export function useOnCacheRefresh(onRefresh) {
  const hasCachedResult = useHasCachedResult();
  const hadCachedResultRef = useRef(false);
  const handleRefresh = useStableCallback(onRefresh);

  useLayoutEffect(() => {
    if (hadCachedResultRef.current && !hasCachedResult) handleRefresh();
    hadCachedResultRef.current = hasCachedResult;
  }, [hasCachedResult, handleRefresh]);
}
