import { recordAttendance } from "../../../data/attendance/attendance.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { DISTANT_COORDINATES } from "../../support/coordinates.js";

let business;
let operator;

beforeAll(async () => {
  business = await createTestBusiness();
});

beforeEach(async () => {
  operator = await business.addStaff("operator");
});

function sendAttendance(overrides) {
  return recordAttendance(operator, {
    attendanceId: createId(),
    kind: "in",
    branchId: TEBET.id,
    lat: TEBET.lat,
    lng: TEBET.lng,
    accuracyM: 10,
    isMocked: false,
    ...overrides,
  });
}

async function listOwnRecords() {
  const records = await business.list("attendance");
  return records
    .filter(({ staffId }) => staffId === operator.userId)
    .sort((first, second) => first.at - second.at);
}

test("the server sets the staff member, time and distance", async () => {
  await sendAttendance({ staffId: business.owner.userId, at: "2020-01-01", distanceM: 77 });

  const [record] = await listOwnRecords();
  expect(record).toMatchObject({ staffName: "Joko", distanceM: 0 });
  expect(record.at.getTime()).toBeGreaterThanOrEqual(operator.staff.createdAt.getTime());
});

test("a clock-out outside the geofence closes the shift with its distance", async () => {
  await sendAttendance();

  await sendAttendance({ kind: "out", isConfirmed: true, ...DISTANT_COORDINATES });

  expect(await listOwnRecords()).toMatchObject([
    { kind: "in", clockOut: { distanceM: 500 } },
    { kind: "out", distanceM: 500 },
  ]);
});

test("a retried clock-in is recorded once", async () => {
  const attendanceId = createId();

  await sendAttendance({ attendanceId });
  await sendAttendance({ attendanceId });

  expect(await listOwnRecords()).toHaveLength(1);
});

test("a second clock-in is rejected", async () => {
  await sendAttendance();

  await expect(sendAttendance()).rejects.toMatchObject({ code: "attendance/already-clocked-in" });
});

test("a clock-in supersedes a shift with a forgotten clock-out", async () => {
  const attendanceId = createId();
  await sendAttendance({ attendanceId });
  await business.seed(`attendance/${attendanceId}`, { at: new Date("2025-01-06T08:00+07:00") });

  await sendAttendance();

  expect(await listOwnRecords()).toMatchObject([
    { clockOut: null, isSuperseded: true },
    { isSuperseded: false },
  ]);
});

test("staff cannot clock in at another branch", async () => {
  await expect(sendAttendance({ branchId: "depok" })).rejects.toMatchObject({
    code: "access/branch",
  });
});
