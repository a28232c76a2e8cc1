// A shift's `corrections` lists an owner's changes, oldest first. Each is a staff stamp with `id`,
// `kind` ("added", "edited" or "voided"), `reason`, and the `previousTimes`, which an addition lacks.
import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { DAY_MS, MINUTE_MS } from "../duration.js";
import { idSchema, reasonSchema } from "../fieldSchemas.js";
import { getShiftStatus, truncateToMinute } from "./attendance.js";

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const timesSchema = z.object({ at: timestampSchema, clockOutAt: timestampSchema.nullable() });

export const shiftVoidSchema = z.object({
  correctionId: idSchema,
  shiftId: idSchema,
  expectedCorrectionCount: z.int().nonnegative(),
  reason: reasonSchema,
});
export const shiftEditSchema = shiftVoidSchema.extend({ times: timesSchema });
export const newShiftSchema = z.object({
  shiftId: idSchema,
  staffId: idSchema,
  reason: reasonSchema,
  times: timesSchema,
});

/** Returns the first instant from `at` with the time of day of `time`, so a shift can pass midnight. */
export function resolveClockOutTime(at, time) {
  const start = truncateToMinute(at);
  const offsetMs = (truncateToMinute(time) - start) % DAY_MS;
  return new Date(start.getTime() + ((offsetMs + DAY_MS) % DAY_MS));
}

export const shiftFormSchema = z
  .object({
    staffId: idSchema,
    at: z.date(),
    clockOutTime: z.date().nullable(),
    reason: reasonSchema,
  })
  .transform(({ at, clockOutTime, ...fields }) => ({
    ...fields,
    times: {
      at: at.toISOString(),
      clockOutAt: clockOutTime && resolveClockOutTime(at, clockOutTime).toISOString(),
    },
  }));

export function getShiftTimes({ at, clockOut }) {
  return { at, clockOutAt: clockOut?.at ?? null };
}

export function hasSameTimes(first, second) {
  return JSON.stringify(getShiftTimes(first)) === JSON.stringify(getShiftTimes(second));
}

/** Returns the fields of `shift` that hold `times`. A recorded distance stays. */
export function toShiftTimeFields({ at, clockOutAt }, shift = null) {
  return {
    at,
    clockOut: clockOutAt && { at: clockOutAt, distanceM: shift?.clockOut?.distanceM ?? null },
  };
}

/** The end of a shift with a forgotten clock-out is unknown, so it occupies only its first minute. */
function getShiftRange(shift, now) {
  const start = truncateToMinute(shift.at);
  if (shift.clockOut) return { start, end: truncateToMinute(shift.clockOut.at) };
  return {
    start,
    end: getShiftStatus(shift, now) === "open" ? now : new Date(start.getTime() + MINUTE_MS),
  };
}

/** `otherShifts` are the same staff member's valid shifts that start within a day of `shift`. */
export function assertValidShift(shift, { otherShifts, now }) {
  const { start, end } = getShiftRange(shift, now);
  const rangeText = `${start.toISOString()} to ${end.toISOString()}`;
  if (start > now || (shift.clockOut && end > now)) {
    throw new DomainError("attendance/future", `shift from ${rangeText} is in the future`);
  }
  if (shift.clockOut && (end <= start || end - start >= DAY_MS)) {
    throw new DomainError(
      "attendance/invalid-duration",
      `shift from ${rangeText} is empty, or lasts a day or more`,
    );
  }
  const hasOverlap = otherShifts
    .map((other) => getShiftRange(other, now))
    .some((other) => other.start < end && start < other.end);
  if (hasOverlap)
    throw new DomainError("attendance/overlap", `shift from ${rangeText} overlaps another`);
}
