import { useEffect, useRef } from "react";
import { useDevice } from "./useDevice.js";

function isAbsentFrom(record, previousRecords) {
  return previousRecords.every(({ id }) => id !== record.id);
}

/**
 * Shows `describeRecord(record)`, `{ title, body }`, through PushService for each record that
 * enters the query's `result` after its first snapshot, as `isNew(record, previousRecords)` decides.
 */
export function useNewRecordNotification(result, describeRecord, isNew = isAbsentFrom) {
  const { pushService } = useDevice();
  const previousRecordsRef = useRef(null);
  const records = result.data;
  const isLive = !result.isRefreshing && !result.cachedAt;

  useEffect(() => {
    if (!isLive) return;
    const previousRecords = previousRecordsRef.current;
    previousRecordsRef.current = records;
    if (!records || !previousRecords) return;
    records
      .filter((record) => isNew(record, previousRecords))
      .map(describeRecord)
      .forEach(({ title, body }) => pushService.show(title, body));
  }, [records, isLive, describeRecord, isNew, pushService]);
}
