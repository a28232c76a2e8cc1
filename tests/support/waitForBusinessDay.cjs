// Many tests read today's or this month's records, and the emulators use the real clock. A test file
// that could run across midnight in a business time zone therefore loads after that midnight.
const { getBusinessDate, TIME_ZONES } = require("../../domain/businessDate.js");
const { MINUTE_MS } = require("../../domain/duration.js");
const { waitUntil } = require("./waitUntil.js");

const MAX_FILE_DURATION_MS = 3 * MINUTE_MS;

function assertNoDateChange() {
  const start = new Date();
  const end = new Date(start.getTime() + MAX_FILE_DURATION_MS);
  for (const timeZone of TIME_ZONES) {
    if (getBusinessDate(start, timeZone) !== getBusinessDate(end, timeZone)) {
      throw new Error(`the date in ${timeZone} changes within ${MAX_FILE_DURATION_MS} ms`);
    }
  }
}

module.exports = () => waitUntil(assertNoDateChange, MAX_FILE_DURATION_MS + MINUTE_MS);
