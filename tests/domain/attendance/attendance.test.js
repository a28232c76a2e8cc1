import {
  getShiftDuration,
  shouldOfferClockIn,
  summarizeShifts,
  validateAttendance,
} from "../../../domain/attendance/attendance.js";
import { resolveClockOutTime } from "../../../domain/attendance/shiftCorrection.js";

const BRANCH = { id: "tebet", lat: -6.2262, lng: 106.8543, geofenceM: 100, timeZone: "WIB" };
const POSITION = { lat: -6.2262, lng: 106.8543, accuracyM: 10, isMocked: false };
const NOW = new Date("2027-01-08T07:00+07:00");

function createShift(at, clockOutAt, staffId = "joko") {
  return {
    staffId,
    staffName: staffId,
    at: new Date(`${at}+07:00`),
    clockOut: clockOutAt ? { at: new Date(`${clockOutAt}+07:00`) } : null,
    isSuperseded: false,
  };
}

/** Returns the distance, or the error code of a rejection. */
function getOutcome({ kind = "in", position, branch, lastShift = null, isConfirmed }) {
  try {
    return validateAttendance({
      kind,
      position: { ...POSITION, ...position },
      branch: { ...BRANCH, ...branch },
      lastShift,
      now: NOW,
      isConfirmed,
    });
  } catch (error) {
    return error.code;
  }
}

const OPEN_SHIFT = createShift("2027-01-08T06:00");
const OVERNIGHT_SHIFT = createShift("2027-01-07T22:00");
const AFTERNOON_SHIFT = createShift("2027-01-07T15:05");
const FORGOTTEN_SHIFT = createShift("2027-01-07T08:00");

test.each([
  ["on the geofence", { position: { lat: -6.2271 } }, 100],
  ["1 m outside the geofence", { position: { lat: -6.22711 } }, "attendance/outside-geofence"],
  ["with poor accuracy", { position: { accuracyM: 100 } }, "attendance/inaccurate"],
  ["with a mocked location", { position: { isMocked: true } }, "attendance/mocked"],
  ["at a branch without coordinates", { branch: { lat: null } }, "attendance/no-coordinates"],
  ["during an open shift", { lastShift: OPEN_SHIFT }, "attendance/already-clocked-in"],
  ["after a forgotten clock-out", { lastShift: FORGOTTEN_SHIFT }, 0],
  ["with last night's shift still open", { lastShift: OVERNIGHT_SHIFT }, 0],
])("clock-in %s", (name, input, expected) => {
  expect(getOutcome(input)).toBe(expected);
});

test.each([
  ["far from the branch", { lastShift: OPEN_SHIFT, position: { lat: -6.2307 } }, 500],
  ["after midnight", { lastShift: OVERNIGHT_SHIFT }, 0],
  [
    "a second after clock-in",
    { lastShift: createShift("2027-01-08T06:59:59") },
    "attendance/short-shift",
  ],
  ["the morning after an afternoon shift", { lastShift: AFTERNOON_SHIFT }, "attendance/long-shift"],
  ["of a long shift, once confirmed", { lastShift: AFTERNOON_SHIFT, isConfirmed: true }, 0],
  ["without a shift", {}, "attendance/not-clocked-in"],
  ["23 hours after clock-in", { lastShift: FORGOTTEN_SHIFT }, "attendance/not-clocked-in"],
])("clock-out %s", (name, input, expected) => {
  expect(getOutcome({ kind: "out", ...input })).toBe(expected);
});

test.each([
  ["a forgotten clock-out", true, AFTERNOON_SHIFT],
  ["today's shift", false, OPEN_SHIFT],
  ["a night shift", false, OVERNIGHT_SHIFT],
])("the offer to clock in with %s is %s", (name, expected, lastShift) => {
  expect(shouldOfferClockIn(lastShift, NOW, "WIB")).toBe(expected);
});

test("totals only closed shifts, for each staff member", () => {
  const shifts = [
    createShift("2027-01-06T08:00", "2027-01-06T12:00"),
    createShift("2027-01-06T13:00", "2027-01-06T17:30"),
    { ...createShift("2027-01-05T08:00", "2027-01-05T16:00"), isVoided: true },
    FORGOTTEN_SHIFT,
    createShift("2027-01-08T06:00", null, "sari"),
  ];

  expect(summarizeShifts(shifts, { now: NOW, getTimeZone: () => "WIB" })).toMatchObject([
    { staffId: "joko", durationMs: 30_600_000, dayCount: 2, incompleteCount: 1 },
    { staffId: "sari", durationMs: 0, dayCount: 1, incompleteCount: 0 },
  ]);
});

test("a shift shown as 08.00 to 16.00 lasts 8 hours", () => {
  expect(getShiftDuration(createShift("2027-01-06T08:00:50", "2027-01-06T16:00:10"))).toBe(
    28_800_000,
  );
});

test.each([
  ["2027-03-01T23:00", "2027-01-06T23:00"],
  ["2026-03-01T06:00", "2027-01-07T06:00"],
])("the time of %s ends a shift from 22.00 on 6 January at %s", (time, expected) => {
  const at = new Date("2027-01-06T22:00:30+07:00");

  expect(resolveClockOutTime(at, new Date(`${time}+07:00`))).toEqual(new Date(`${expected}+07:00`));
});
