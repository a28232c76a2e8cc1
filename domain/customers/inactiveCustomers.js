import { getBusinessDate, getPeriodRange, shiftPeriod } from "../businessDate.js";
import { DAY_MS } from "../duration.js";
import { formatInteger } from "../money.js";

export const INACTIVE_DAY_COUNTS = [30, 60, 90];

const GREETING_INTERVAL_MS = 30 * DAY_MS;

/** Returns the instant before which a visit is at least `dayCount` business dates old at `now`. */
export function getInactivityCutoff(dayCount, now, timeZone) {
  return getPeriodRange(shiftPeriod(getBusinessDate(now, timeZone), -dayCount), timeZone).end;
}

/** A customer is offered at most one greeting in 30 days, whichever device sends it. */
export function needsGreeting({ phone, lastGreetedAt }, now) {
  return phone !== null && (lastGreetedAt === null || now - lastGreetedAt >= GREETING_INTERVAL_MS);
}

/** Messages to customers are in Indonesian. */
export function formatGreeting({ name, points }, businessName) {
  const sentences = [
    `Halo ${name}, apa kabar? Sudah lama tidak mampir ke ${businessName}.`,
    points > 0 && `Anda masih punya ${formatInteger(points)} poin.`,
    "Kalau ada cucian, balas saja pesan ini. Kami tunggu, ya!",
  ];
  return sentences.filter(Boolean).join(" ");
}
