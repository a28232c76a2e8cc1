import { INITIAL_SHIFT_FIELDS } from "../../domain/attendance/attendance.js";
import { getBusinessDate, getPeriodRange, shiftPeriod } from "../../domain/businessDate.js";
import { calculateDistance } from "../../domain/coordinates.js";
import { HOUR_MS, MINUTE_MS } from "../../domain/duration.js";
import { createStaffStamp } from "../../domain/stamp.js";
import { createRandom } from "../createRandom.js";
import { DEMO_LOGINS } from "../demoLogins.js";
import { BUSINESSES } from "./catalog.js";
import { addTime, writeBusinessDocuments } from "./support.js";

const HISTORY_DAY_COUNT = 35;

function createAttendance(random, { login, branch, kind, at }) {
  const position = { lat: branch.lat + random.nextInteger(4, 35) / 100_000, lng: branch.lng };
  return {
    ...createStaffStamp(login, at),
    ...position,
    branchId: branch.id,
    kind,
    accuracyM: random.nextInteger(5, 20),
    distanceM: calculateDistance(branch, position),
  };
}

function listShiftDocuments(random, { login, branch, ageDays, now }) {
  const date = shiftPeriod(getBusinessDate(now, branch.timeZone), -ageDays);
  const { start } = getPeriodRange(date, branch.timeZone);
  const arrivalMs = 6.5 * HOUR_MS + random.nextInteger(0, 50) * MINUTE_MS;
  const at = addTime(start, Math.min(arrivalMs, (now - start) / 2));
  const clockIn = {
    ...createAttendance(random, { login, branch, kind: "in", at }),
    ...INITIAL_SHIFT_FIELDS,
  };
  const path = `attendance/${login.id}-${date}`;
  const isForgotten = login.id === "operator" && ageDays === 1;
  if (ageDays === 0 || isForgotten) return [[`${path}-in`, clockIn]];

  const endedAt = addTime(at, 8 * HOUR_MS + random.nextInteger(0, 70) * MINUTE_MS);
  const clockOut = createAttendance(random, { login, branch, kind: "out", at: endedAt });
  return [
    [`${path}-in`, { ...clockIn, clockOut: { at: endedAt, distanceM: clockOut.distanceM } }],
    [`${path}-out`, clockOut],
  ];
}

/** Only cashiers with an open session have clocked in today; the operator forgot yesterday's clock-out. */
export function seedAttendance({ now }) {
  const [business] = BUSINESSES;
  const random = createRandom(8);
  const logins = DEMO_LOGINS.filter(
    ({ staff }) => staff.businessId === business.id && staff.role !== "owner",
  );

  const entries = logins.flatMap((login, loginIndex) => {
    const branch = business.branches.find(({ id }) => id === login.staff.branchId);
    const firstAgeDays = ["cashier", "cashier-depok"].includes(login.id) ? 0 : 1;
    return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => firstAgeDays + index)
      .filter((ageDays) => ageDays % 7 !== loginIndex + 2)
      .flatMap((ageDays) => listShiftDocuments(random, { login, branch, ageDays, now }));
  });
  return writeBusinessDocuments(business.id, entries);
}
