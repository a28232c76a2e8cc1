import { getBusinessDate } from "../../domain/businessDate.js";
import { MINUTE_MS } from "../../domain/duration.js";
import { waitUntil } from "./waitUntil.js";

const MAX_SUITE_DURATION_MS = 3 * MINUTE_MS;
const TIMEOUT_MS = MAX_SUITE_DURATION_MS + MINUTE_MS;

/**
 * For a file or `describe` block whose tests read today's or this month's records. The emulators use
 * the real clock, so a block that could cross midnight in `timeZones` starts after that midnight.
 */
export function runWithinBusinessDay(timeZones = ["WIB"]) {
  function expectNoDateChange() {
    const start = new Date();
    const end = new Date(start.getTime() + MAX_SUITE_DURATION_MS);
    for (const timeZone of timeZones) {
      expect(getBusinessDate(end, timeZone)).toBe(getBusinessDate(start, timeZone));
    }
  }

  beforeAll(() => waitUntil(expectNoDateChange, TIMEOUT_MS), TIMEOUT_MS);
}
