import { useRef } from "react";
import { queryBranchShifts, queryOwnShifts, recordAttendance } from "../data/attendance.js";
import { createDocumentId } from "../data/references.js";
import { MAX_LOG_SHIFT_COUNT } from "../domain/attendance.js";
import { readPosition } from "../utils/readPosition.js";
import { useDevice } from "./useDevice.js";
import { useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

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

/** `run({ kind, branchId })` reads the position, and records it after the shift `lastShiftId`. */
export function useRecordAttendance(lastShiftId, options) {
  const { location } = useDevice();
  const idsRef = useRef({});

  return useMutation(async (client, { kind, branchId }) => {
    // The screen outlives a shift, so only a retry of the same step reuses an id.
    const step = `${kind}:${lastShiftId}`;
    idsRef.current[step] ??= createDocumentId(client);
    const position = await readPosition(location);
    return recordAttendance(client, {
      attendanceId: idsRef.current[step],
      kind,
      branchId,
      ...position,
    });
  }, options);
}
