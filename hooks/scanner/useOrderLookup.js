import { useState } from "react";
import { findScannedOrder, findTypedOrder } from "../../data/scanner/orderLookup.js";
import { findCachedRecord } from "../../utils/offlineCache.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";
import { useSession } from "../useSession.js";

/**
 * Calls `onOrder(order)` for each lookup. Lookups overlap, so a quick second scan is not lost. With
 * `allowsCache`, the order can be an offline copy, of which only the id and the code are reliable.
 */
export function useOrderLookup(onOrder, { allowsCache }) {
  const client = useClient();
  const { haptics } = useDevice();
  const session = useSession();
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState(null);

  async function findCachedOrder(criteria) {
    return allowsCache ? (await findCachedRecord(client.userId, criteria))?.data : undefined;
  }

  function handleError(lookupError) {
    haptics.notifyError();
    setError(lookupError);
  }

  function trackLookup(lookup) {
    setError(null);
    setPendingCount((count) => count + 1);
    lookup.finally(() => setPendingCount((count) => count - 1)).then(onOrder, handleError);
  }

  return {
    error,
    isPending: pendingCount > 0,
    lookUpScannedText: (text) => trackLookup(findScannedOrder(client, text, findCachedOrder)),
    lookUpTypedCode: (text) => trackLookup(findTypedOrder(client, text, session, findCachedOrder)),
  };
}
