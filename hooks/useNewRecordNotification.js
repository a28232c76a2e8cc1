import { useEffect, useRef } from "react";
import { useDevice } from "./useDevice.js";

/**
 * Shows `describeRecord(record)`, `{ title, body }`, through PushService for each record that
 * enters the query's `result` after its first snapshot.
 */
export function useNewRecordNotification(result, describeRecord) {
  const { pushService } = useDevice();
  const previousIdsRef = useRef(null);
  const records = result.cachedAt ? undefined : result.data;

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    previousIdsRef.current = records ? new Set(records.map(({ id }) => id)) : null;
    if (!records || !previousIds) return;
    for (const record of records.filter(({ id }) => !previousIds.has(id))) {
      const { title, body } = describeRecord(record);
      pushService.show(title, body);
    }
  }, [records, describeRecord, pushService]);
}
