// Many tests read today's or this month's records, and the emulators use the real clock.
import { getBusinessDate, getBusinessMonth, TIME_ZONES } from "../../domain/businessDate.js";
import { MINUTE_MS } from "../../domain/duration.js";
import { waitUntil } from "./waitUntil.js";

const MAX_FILE_DURATION_MS = 3 * MINUTE_MS;
const MAX_BATCH_DURATION_MS = 10 * MINUTE_MS;
export const MIDNIGHT_TIMEOUT_MS = MAX_BATCH_DURATION_MS + MINUTE_MS;

function assertSamePeriod(getPeriod, durationMs) {
  const start = new Date();
  const end = new Date(start.getTime() + durationMs);
  for (const timeZone of TIME_ZONES) {
    const period = getPeriod(start, timeZone);
    if (period !== getPeriod(end, timeZone)) {
      throw new Error(`period ${period} in ${timeZone} ends within ${durationMs} ms`);
    }
  }
}

/** Waits past a midnight that a test file could run across. */
export function waitForBusinessDay() {
  return waitUntil(
    () => assertSamePeriod(getBusinessDate, MAX_FILE_DURATION_MS),
    MIDNIGHT_TIMEOUT_MS,
  );
}

/** Waits past a month's end that a batch could run across. Its modules read the month as they load. */
export function waitForBusinessMonth() {
  return waitUntil(
    () => assertSamePeriod(getBusinessMonth, MAX_BATCH_DURATION_MS),
    MIDNIGHT_TIMEOUT_MS,
  );
}
