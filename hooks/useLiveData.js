import { useEffect, useLayoutEffect, useState } from "react";
import { reconnectListeners } from "../data/connection.js";
import {
  subscribeToDocument,
  subscribeToFirstResult,
  subscribeToPages,
  subscribeToQuery,
} from "../data/subscriptions.js";
import { DomainError } from "../domain/DomainError.js";
import { findCachedRecord, readCacheEntry, writeCacheEntry } from "../utils/offlineCache.js";
import { getServerTime } from "../utils/serverTime.js";
import { useCacheScope } from "./useCacheScope.js";
import { useClient } from "./useClient.js";
import { useErrorReporter } from "./useErrorReporter.js";
import { postponeHeartbeat, useStreamStallTime } from "./useHeartbeat.js";
import { useIsOnline } from "./useIsOnline.js";
import { useStableCallback } from "./useStableCallback.js";
import { useStallRecovery } from "./useStallRecovery.js";

const LOAD_TIMEOUT_MS = 15_000;
const MAX_CACHED_ROW_COUNT = 200;

/** The options of a subscription that the first screen needs: its offline copy is never evicted. */
export const PINNED = { cache: "pinned" };

/** Returns undefined until `readEntry()` resolves for `key`, and `{ data, cachedAt }` or null after. */
function useCacheEntry(key, readEntry, { isWaiting, allowsRead }) {
  const [state, setState] = useState({});
  const isEnabled = isWaiting && allowsRead;
  const readLatestEntry = useStableCallback(readEntry);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    readLatestEntry().then((entry) => isCurrent && setState({ key, entry }));
    return () => {
      isCurrent = false;
    };
  }, [key, readLatestEntry, isEnabled]);

  // The entry outlives `allowsRead`, so that a form stays mounted while the network returns.
  if (!isWaiting && state.key) setState({});
  return state.key === key ? state.entry : undefined;
}

function writeResult(userId, key, { data, collectionPath, loadMore }, isPinned) {
  // Only a paginated list is still correct without its last records.
  const cachedData = loadMore ? data.slice(0, MAX_CACHED_ROW_COUNT) : data;
  writeCacheEntry(userId, key, cachedData, { isPinned, collectionPath });
}

function useSubscription(subscribe, name, getTarget, params, options = {}) {
  const { cache = "evictable", pageSize } = options;
  const client = useClient();
  const isOnline = useIsOnline();
  const reportError = useErrorReporter();
  const { isCacheFirst, isSuspended, registerCachedResult } = useCacheScope();
  const { stalledSince: listenerStallTime, setIsUnconfirmed } = useStallRecovery();
  const stalledSince = useStreamStallTime() ?? listenerStallTime;
  const [state, setState] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const paramsJson = JSON.stringify({ params });
  const key = params === null ? null : `${name}:${paramsJson}`;

  useEffect(() => {
    if (key === null || isSuspended) return undefined;
    const timeoutId = setTimeout(() => {
      setState((previous) => ({ ...(previous.key === key && previous), key, hasTimedOut: true }));
    }, LOAD_TIMEOUT_MS);
    let hasResult = false;

    function handleResult(result) {
      // The SDK can answer a new listener from an equal one, without using the stream.
      if (hasResult) postponeHeartbeat();
      hasResult = true;
      clearTimeout(timeoutId);
      setState({ key, result });
      if (cache !== "none") writeResult(client.userId, key, result, cache === "pinned");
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
    isSuspended,
    retryCount,
    reportError,
    setIsUnconfirmed,
  ]);

  const { result, suspendedEntry, error = null, hasTimedOut } = state.key === key ? state : {};
  if (isSuspended && result) {
    const cachedAt = stalledSince ?? getServerTime();
    setState({ key, suspendedEntry: { data: result.data, cachedAt } });
  }

  async function readEntry() {
    if (cache === "none") return null;
    if (cache === "evictable" && subscribe === subscribeToDocument) {
      const { id, parent } = getTarget(client, params);
      const criteria = { collectionPath: parent.path, field: "id", value: id };
      const entry = await findCachedRecord(client.userId, criteria);
      if (entry) return entry;
    }
    return readCacheEntry(client.userId, key);
  }

  const isWaiting = key !== null && !result && !error;
  const isUnreachable = !isOnline || Boolean(hasTimedOut);
  const allowsRead = !suspendedEntry && (isCacheFirst || isUnreachable || cache === "pinned");
  const storedEntry = useCacheEntry(key, readEntry, { isWaiting, allowsRead });
  const cacheEntry = suspendedEntry ?? storedEntry;
  const isCached = isWaiting && Boolean(cacheEntry);

  useLayoutEffect(
    () => (isCached ? registerCachedResult() : undefined),
    [isCached, registerCachedResult],
  );

  function retry() {
    if (isOnline) reconnectListeners(client.firestore);
    setState({});
    setRetryCount((count) => count + 1);
  }

  const defaults = {
    data: undefined,
    isLoading: false,
    isRefreshing: false,
    error,
    cachedAt: null,
    retry,
  };
  if (result) return { ...defaults, ...result, cachedAt: stalledSince };
  if (!isWaiting) return defaults;
  if (isCached && (isUnreachable || stalledSince)) return { ...defaults, ...cacheEntry };
  if (isCached) return { ...defaults, data: cacheEntry.data, isRefreshing: true };
  if (cacheEntry === null && isUnreachable) {
    return { ...defaults, error: new DomainError("network/no-data", `no result for key ${key}`) };
  }
  return { ...defaults, isLoading: true };
}

/**
 * Subscribes to `getReference(client, params)`, and returns
 * `{ data, isLoading, isRefreshing, error, cachedAt, retry }`. `data` is null for a missing document.
 * `isRefreshing` marks an offline copy during the first seconds of waiting for the server. After
 * those, while offline, and for a stalled listener's result, `cachedAt` is the time of the data.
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

/** Like useLiveQuery, without updates. Use it when the fields that are shown no longer change. */
export function useQueryOnce(name, buildQuery, params, options) {
  return useSubscription(subscribeToFirstResult, name, buildQuery, params, options);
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
  const data = error || isLoading ? undefined : Object.fromEntries(entries);
  const cachedResult = data && results.find((result) => result.cachedAt);
  return {
    data,
    isLoading,
    isRefreshing: results.some((result) => result.isRefreshing),
    error,
    cachedAt: cachedResult?.cachedAt ?? null,
    retry: () => results.filter((result) => result.error).forEach((result) => result.retry()),
  };
}
