import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { MINUTE_MS } from "../duration.js";
import { normalizeCode } from "../text.js";

export const PIN_LENGTH = 6;
export const PIN_ROLES = ["cashier", "operator", "driver"];
export const NO_PIN_FAILURES = { failureCount: 0, lockedUntil: null };

const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

export const pinSchema = z
  .string("field/required")
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), "pin/invalid");

export const pinFormSchema = z.object({ pin: pinSchema });
export const pinChangeSchema = z.object({ pin: pinSchema, newPin: pinSchema });

export function isPinLocked({ lockedUntil }, now) {
  return lockedUntil !== null && lockedUntil > now;
}

/** Returns `{ failureCount, lockedUntil }` after one more wrong PIN. A lock restarts the count. */
export function addPinFailure({ failureCount }, now) {
  return failureCount + 1 < MAX_FAILURE_COUNT
    ? { failureCount: failureCount + 1, lockedUntil: null }
    : { failureCount: 0, lockedUntil: new Date(now.getTime() + LOCK_DURATION_MS) };
}

/** Returns the error for an attempt that was rejected and left `failures`. */
export function createPinError(failures, now) {
  if (isPinLocked(failures, now)) {
    return new DomainError(
      "pin/locked",
      `pin is locked until ${failures.lockedUntil.toISOString()}`,
      {
        minutes: Math.ceil((failures.lockedUntil - now) / MINUTE_MS),
      },
    );
  }
  return new DomainError(
    "pin/wrong",
    `pin is wrong, and failureCount is ${failures.failureCount}`,
    {
      remainingCount: MAX_FAILURE_COUNT - failures.failureCount,
    },
  );
}
