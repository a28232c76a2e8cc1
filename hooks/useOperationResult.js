import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { DomainError } from "../domain/DomainError.js";
import { getServerTime } from "../utils/serverTime.js";
import { useClient } from "./useClient.js";
import { useIsOnline } from "./useIsOnline.js";

/**
 * Loads the read-only `operation(client, input)`, and returns the result shape of useLiveQuery. It
 * reloads on `retry`, on reconnecting and when its screen regains focus, and keeps its data meanwhile.
 */
export function useOperationResult(operation, input) {
  const client = useClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [state, setState] = useState({});
  const [requestCount, setRequestCount] = useState(0);
  const key = JSON.stringify(input);

  useEffect(() => {
    if (!isOnline || !isFocused) return undefined;
    let isCurrent = true;
    operation(client, JSON.parse(key)).then(
      (data) => isCurrent && setState({ key, data, loadedAt: getServerTime() }),
      (error) => isCurrent && setState({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [operation, client, key, isOnline, isFocused, requestCount]);

  function retry() {
    setState((previous) => ({ ...previous, error: null }));
    setRequestCount((count) => count + 1);
  }

  const { data, loadedAt = null, error: requestError = null } = state.key === key ? state : {};
  const error =
    isOnline || data
      ? requestError
      : new DomainError("network/no-data", `no result for input ${key}`);
  return { data, error, isLoading: !data && !error, cachedAt: isOnline ? null : loadedAt, retry };
}
