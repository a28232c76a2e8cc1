import { useRef, useState } from "react";
import {
  queryBranchShifts,
  queryLastOwnShift,
  queryMissedClockOuts,
  queryOwnShifts,
  recordAttendance,
} from "../../data/attendance/attendance.js";
import { createDocumentId } from "../../data/references.js";
import { MAX_LOG_SHIFT_COUNT } from "../../domain/attendance/attendance.js";
import { getPeriodRange } from "../../domain/businessDate.js";
import { HOUR_MS } from "../../domain/duration.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { readPosition } from "../../utils/readPosition.js";
import { useDevice } from "../useDevice.js";
import { useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useMutation } from "../useMutation.js";
import { useNow } from "../useNow.js";
import { useSelectedBranches } from "../useSelectedBranches.js";
import { useHasRole, useSession } from "../useSession.js";

export function useOwnShifts() {
  return usePaginatedQuery("ownShifts", queryOwnShifts);
}

/** `data` is the user's latest shift that is not voided, or null. */
export function useLastOwnShift() {
  const result = useLiveQuery("lastOwnShift", queryLastOwnShift);
  return { ...result, data: result.data && (result.data[0] ?? null) };
}

export function useMissedClockOuts() {
  const { selectedBranchId: branchId } = useSession();
  // Whole hours, so that the listener restarts only once an hour.
  const nowMs = Math.floor(useNow() / HOUR_MS) * HOUR_MS;
  const params = useHasRole(OWNER_ROLES) ? { branchId, nowMs } : null;
  return useLiveQuery("missedClockOuts", queryMissedClockOuts, params, { cache: "none" });
}

/** Returns the selected branches' shifts that began in `period`, each by its branch's time zone. */
export function useBranchShifts(period) {
  const { selectedBranchId: branchId, getBranch } = useSession();
  const timeZones = [...new Set(useSelectedBranches().map(({ timeZone }) => timeZone))];
  const rangesByTimeZone = Object.fromEntries(
    timeZones.map((timeZone) => [timeZone, getPeriodRange(period, timeZone)]),
  );
  // The offline cache truncates long lists, which would make the totals wrong.
  const result = useLiveQuery(
    "branchShifts",
    queryBranchShifts,
    { branchId, period, timeZones },
    { cache: "none" },
  );
  const data = result.data?.filter((shift) => {
    const { start, end } = rangesByTimeZone[getBranch(shift.branchId).timeZone];
    return shift.at >= start && shift.at < end;
  });
  return { ...result, data, isTruncated: result.data?.length > MAX_LOG_SHIFT_COUNT };
}

/** `run({ kind, branchId, isConfirmed })` reads the position, and records it after `lastShift`. */
export function useRecordAttendance(lastShift, options) {
  const { location } = useDevice();
  const idsRef = useRef({});
  const shiftKey = `${lastShift?.id}:${Boolean(lastShift?.clockOut)}`;
  const [attemptedShiftKey, setAttemptedShiftKey] = useState(null);

  const mutation = useMutation(async (client, { kind, ...input }) => {
    setAttemptedShiftKey(shiftKey);
    // The screen outlives a shift, so only a retry of the same step reuses an id.
    const step = `${kind}:${shiftKey}`;
    idsRef.current[step] ??= createDocumentId(client);
    const position = await readPosition(location);
    return recordAttendance(client, {
      attendanceId: idsRef.current[step],
      kind,
      ...input,
      ...position,
    });
  }, options);

  // After a lost response the shift changes anyway, and retrying a clock-in would clock out.
  return { ...mutation, error: attemptedShiftKey === shiftKey ? mutation.error : null };
}
