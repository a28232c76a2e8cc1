// A slot is `{ date, startHour, endHour }` in the time zone of the delivery's branch, or null.
import { z } from "zod";
import { getBusinessDate, getPeriodRange, shiftPeriod } from "../businessDate.js";
import { HOUR_MS } from "../duration.js";

const SLOT_HOURS = [
  [8, 10],
  [10, 12],
  [12, 14],
  [14, 16],
  [16, 18],
  [18, 21],
];
const OFFERED_DAY_COUNT = 8;

const hourSchema = z.int().min(0).max(24);

export const slotSchema = z
  .object({ date: z.iso.date(), startHour: hourSchema, endHour: hourSchema })
  .refine(({ startHour, endHour }) => startHour < endHour)
  .nullable()
  .default(null);

export function hasSlotEnded({ date, endHour }, now, timeZone) {
  return now - getPeriodRange(date, timeZone).start >= endHour * HOUR_MS;
}

/** Returns the slots of today and the following week that have not ended, earliest first. */
export function listUpcomingSlots(now, timeZone) {
  const today = getBusinessDate(now, timeZone);
  return Array.from({ length: OFFERED_DAY_COUNT }, (_, dayIndex) => shiftPeriod(today, dayIndex))
    .flatMap((date) => SLOT_HOURS.map(([startHour, endHour]) => ({ date, startHour, endHour })))
    .filter((slot) => !hasSlotEnded(slot, now, timeZone));
}

/** Earliest first. No slot sorts after the slots of `today`, and before those of later dates. */
export function compareSlots(firstSlot, secondSlot, today) {
  const [first, second] = [firstSlot, secondSlot].map(
    (slot) => slot ?? { date: today, startHour: 24 },
  );
  return first.date.localeCompare(second.date) || first.startHour - second.startHour;
}

/** Returns `08.00–10.00`. */
export function formatSlotHours({ startHour, endHour }) {
  return [startHour, endHour].map((hour) => `${String(hour).padStart(2, "0")}.00`).join("–");
}
