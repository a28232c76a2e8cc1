import { summarizeShifts, validateAttendance } from "../../../domain/attendance/attendance.js";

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

/** Returns the distance, or the error code of a refusal. */
function getOutcome({ kind = "in", position, branch, lastShift = null }) {
  try {
    return validateAttendance({
      kind,
      position: { ...POSITION, ...position },
      branch: { ...BRANCH, ...branch },
      lastShift,
      now: NOW,
    });
  } catch (error) {
    return error.code;
  }
}

const OPEN_SHIFT = createShift("2027-01-08T06:00");
const OVERNIGHT_SHIFT = createShift("2027-01-07T22:00");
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
  ["without a shift", {}, "attendance/not-clocked-in"],
  ["23 hours after clock-in", { lastShift: FORGOTTEN_SHIFT }, "attendance/not-clocked-in"],
])("clock-out %s", (name, input, expected) => {
  expect(getOutcome({ kind: "out", ...input })).toBe(expected);
});

test("totals only closed shifts, for each staff member", () => {
  const shifts = [
    createShift("2027-01-06T08:00", "2027-01-06T12:00"),
    createShift("2027-01-06T13:00", "2027-01-06T17:30"),
    FORGOTTEN_SHIFT,
    createShift("2027-01-08T06:00", null, "sari"),
  ];

  expect(summarizeShifts(shifts, { now: NOW, timeZone: "WIB" })).toMatchObject([
    { staffId: "joko", durationMs: 30_600_000, dayCount: 2, incompleteCount: 1 },
    { staffId: "sari", durationMs: 0, dayCount: 1, incompleteCount: 0 },
  ]);
});
