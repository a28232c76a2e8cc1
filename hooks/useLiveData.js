import { useEffect, useState } from "react";
import { reconnectListeners } from "../data/connection.js";
import { subscribeToDocument, subscribeToPages, subscribeToQuery } from "../data/subscriptions.js";
import { DomainError } from "../domain/DomainError.js";
import { readCacheEntry, writeCacheEntry } from "../utils/offlineCache.js";
import { useClient } from "./useClient.js";
import { useErrorReporter } from "./useErrorReporter.js";
import { useIsOnline } from "./useIsOnline.js";
import { useStallRecovery } from "./useStallRecovery.js";

const LOAD_TIMEOUT_MS = 15_000;
// Start-up loads pinned records in sequence, so on a stalled connection their timeouts would add up.
const PINNED_CACHE_DELAY_MS = 2000;

/** The options of a subscription that the first screen needs: its offline copy is never evicted. */
export const PINNED = { cache: "pinned" };

/** Reads after `delayMs`. Returns undefined until then, and `{ data, cachedAt }` or null after. */
function useCacheEntry(userId, key, { isEnabled, delayMs }) {
  const [state, setState] = useState({});

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const entry = await readCacheEntry(userId, key);
      if (isCurrent) setState({ key, entry });
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [userId, key, isEnabled, delayMs]);

  return state.key === key ? state.entry : undefined;
}

function useSubscription(subscribe, name, getTarget, params, options = {}) {
  const { cache = "evictable", pageSize } = options;
  const client = useClient();
  const isOnline = useIsOnline();
  const reportError = useErrorReporter();
  const { stalledSince, setIsUnconfirmed } = useStallRecovery();
  const [state, setState] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const paramsJson = JSON.stringify({ params });
  const key = params === null ? null : `${name}:${paramsJson}`;

  useEffect(() => {
    if (key === null) return undefined;
    const timeoutId = setTimeout(() => {
      setState((previous) => ({ ...(previous.key === key && previous), key, hasTimedOut: true }));
    }, LOAD_TIMEOUT_MS);

    function handleResult(result) {
      clearTimeout(timeoutId);
      setState({ key, result });
      if (cache !== "none") {
        writeCacheEntry(client.userId, key, result.data, { isPinned: cache === "pinned" });
      }
    }

    function handleError(error) {
      clearTimeout(timeoutId);
      setIsUnconfirmed(false);
      setState({ key, error });
      // Every listener is denied when its user signs out or loses access.
      if (error.code !== "permission-denied") {
        reportError(error, { source: "subscription", sourceName: name });
      }
    }

    const target = getTarget(client, JSON.parse(paramsJson).params);
    const unsubscribe = subscribe(target, handleResult, handleError, {
      pageSize,
      onUnconfirmed: setIsUnconfirmed,
    });
    return () => {
      clearTimeout(timeoutId);
      setIsUnconfirmed(false);
      unsubscribe();
    };
  }, [
    subscribe,
    name,
    getTarget,
    client,
    key,
    paramsJson,
    cache,
    pageSize,
    retryCount,
    reportError,
    setIsUnconfirmed,
  ]);

  const { result, error = null, hasTimedOut } = state.key === key ? state : {};
  const isWaiting = key !== null && !result && !error;
  const isUnreachable = !isOnline || Boolean(hasTimedOut);
  const cacheEntry = useCacheEntry(client.userId, key, {
    isEnabled: isWaiting && (isUnreachable || cache === "pinned"),
    delayMs: isUnreachable ? 0 : PINNED_CACHE_DELAY_MS,
  });

  function retry() {
    if (isOnline) reconnectListeners(client.firestore);
    setState({});
    setRetryCount((count) => count + 1);
  }

  const defaults = { data: undefined, isLoading: false, error, cachedAt: null, retry };
  if (result) return { ...defaults, ...result, cachedAt: stalledSince };
  if (!isWaiting) return defaults;
  if (cacheEntry) return { ...defaults, ...cacheEntry };
  if (cacheEntry === null && isUnreachable) {
    return { ...defaults, error: new DomainError("network/no-data", `no result for key ${key}`) };
  }
  return { ...defaults, isLoading: true };
}

/**
 * Subscribes to `getReference(client, params)`, and returns
 * `{ data, isLoading, error, cachedAt, retry }`. `data` is null for a missing document.
 * `cachedAt` is the time of data that is not live: the offline copy, or a stalled listener's result.
 *
 * `name` and the JSON-serializable `params` form the offline cache key; null `params` disables the
 * subscription. `getReference` must be a module-level function. `options.cache` is "evictable",
 * "pinned" or "none".
 */
export function useLiveDocument(name, getReference, params, options) {
  return useSubscription(subscribeToDocument, name, getReference, params, options);
}

/** Like useLiveDocument, for a query with its own limit. `data` is an array. */
export function useLiveQuery(name, buildQuery, params, options) {
  return useSubscription(subscribeToQuery, name, buildQuery, params, options);
}

/**
 * Like useLiveQuery, for an ordered query without a limit. Adds `hasMore` and `loadMore`, and
 * accepts `options.pageSize`.
 */
export function usePaginatedQuery(name, buildQuery, params, options) {
  return useSubscription(subscribeToPages, name, buildQuery, params, options);
}

/** Merges named results into one, whose `data` has the same names once all have loaded. */
export function combineResults(resultsByName) {
  const results = Object.values(resultsByName);
  const error = results.find((result) => result.error)?.error ?? null;
  const isLoading = !error && results.some((result) => result.isLoading);
  const entries = Object.entries(resultsByName).map(([name, result]) => [name, result.data]);
  return {
    data: error || isLoading ? undefined : Object.fromEntries(entries),
    isLoading,
    error,
    cachedAt: results.find((result) => result.cachedAt)?.cachedAt ?? null,
    retry: () => results.filter((result) => result.error).forEach((result) => result.retry()),
  };
}
