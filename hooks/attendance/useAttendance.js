import { useRef, useState } from "react";
import {
  queryBranchShifts,
  queryOwnShifts,
  recordAttendance,
} from "../../data/attendance/attendance.js";
import { createDocumentId } from "../../data/references.js";
import { MAX_LOG_SHIFT_COUNT } from "../../domain/attendance/attendance.js";
import { readPosition } from "../../utils/readPosition.js";
import { useDevice } from "../useDevice.js";
import { useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useMutation } from "../useMutation.js";

export function useOwnShifts() {
  return usePaginatedQuery("ownShifts", queryOwnShifts);
}

export function useBranchShifts({ id: branchId, timeZone }, period) {
  // The offline cache truncates long lists, which would make the totals wrong.
  const result = useLiveQuery(
    "branchShifts",
    queryBranchShifts,
    { branchId, period, timeZone },
    { cache: "none" },
  );
  return { ...result, isTruncated: result.data?.length > MAX_LOG_SHIFT_COUNT };
}

/** `run({ kind, branchId })` reads the position, and records it after `lastShift`. */
export function useRecordAttendance(lastShift, options) {
  const { location } = useDevice();
  const idsRef = useRef({});
  const shiftKey = `${lastShift?.id}:${Boolean(lastShift?.clockOut)}`;
  const [attemptedShiftKey, setAttemptedShiftKey] = useState(null);

  const mutation = useMutation(async (client, { kind, branchId }) => {
    setAttemptedShiftKey(shiftKey);
    // The screen outlives a shift, so only a retry of the same step reuses an id.
    const step = `${kind}:${shiftKey}`;
    idsRef.current[step] ??= createDocumentId(client);
    const position = await readPosition(location);
    return recordAttendance(client, {
      attendanceId: idsRef.current[step],
      kind,
      branchId,
      ...position,
    });
  }, options);

  // After a lost response the shift changes anyway, and retrying a clock-in would clock out.
  return { ...mutation, error: attemptedShiftKey === shiftKey ? mutation.error : null };
}
