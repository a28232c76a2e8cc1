import {
  addShift,
  editShift,
  queryBranchShifts,
  queryMissedClockOuts,
  voidShift,
} from "../../../data/attendance/attendance.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { expectRejection } from "../../support/errors.js";
import { listFieldValues } from "../../support/queries.js";

let business;
let operator;

function createTimes(start, end) {
  return { at: `2025-01-06T${start}:00+07:00`, clockOutAt: end && `2025-01-06T${end}:00+07:00` };
}

function addOperatorShift(fields, client = business.owner) {
  const defaults = {
    shiftId: "shift",
    staffId: operator.userId,
    times: createTimes("08:00", "16:00"),
    reason: "HP mati",
  };
  return addShift(client, { ...defaults, ...fields });
}

function createCorrection(fields) {
  return {
    correctionId: createId(),
    shiftId: "shift",
    expectedCorrectionCount: 1,
    times: createTimes("08:00", "17:00"),
    reason: "Salah jam",
    ...fields,
  };
}

beforeEach(async () => {
  business = await createTestBusiness();
  operator = await business.addStaff("operator");
  await addOperatorShift();
});

test("an added shift is in its staff member's branch", async () => {
  const params = { branchId: "tebet", period: "2025-01", timeZones: ["WIB"] };

  expect(await listFieldValues(queryBranchShifts(business.owner, params), "staffName")).toEqual([
    "Joko",
  ]);
});

test.each(["tebet", null])(
  "only a shift without a clock-out is missed, for branchId %s",
  async (branchId) => {
    await addOperatorShift({ shiftId: "evening", times: createTimes("18:00", null) });

    const params = { branchId, nowMs: Date.parse("2025-01-08") };

    expect(await listFieldValues(queryMissedClockOuts(business.owner, params), "clockOut")).toEqual(
      [null],
    );
  },
);

test("an edit keeps the previous times, and is an audit event", async () => {
  await editShift(business.owner, createCorrection({ correctionId: "edit" }));

  expect(await business.read("attendance/shift")).toMatchObject({
    clockOut: { at: new Date("2025-01-06T17:00+07:00") },
    corrections: [
      { kind: "added" },
      {
        kind: "edited",
        staffName: "Dewi",
        previousTimes: { clockOutAt: new Date("2025-01-06T16:00+07:00") },
      },
    ],
  });
  expect(await business.read("auditEvents/edit-shiftEdit")).toMatchObject({
    subject: "Joko",
    reason: "Salah jam",
    attendanceDate: "2025-01-06",
  });
});

test("a repeated addition and a repeated edit are each recorded once", async () => {
  const correction = createCorrection();

  await addOperatorShift();
  await editShift(business.owner, correction);
  await editShift(business.owner, correction);

  expect((await business.read("attendance/shift")).corrections).toHaveLength(2);
});

test("rejects an edit of a shift that another owner has changed", async () => {
  await editShift(business.owner, createCorrection());

  await expectRejection(editShift(business.owner, createCorrection()), "attendance/shift-changed");
});

test.each([
  ["that overlaps another", createTimes("15:00", "18:00"), "attendance/overlap"],
  ["without a clock-out inside another", createTimes("09:00", null), "attendance/overlap"],
  ["that ends at its start", createTimes("18:00", "18:00"), "attendance/invalid-duration"],
  ["in the future", { at: "2099-01-01T00:00:00Z", clockOutAt: null }, "attendance/future"],
])("rejects a shift %s", async (name, times, code) => {
  await expectRejection(addOperatorShift({ shiftId: "second", times }), code);
});

test("a voided shift stays stored, and frees its hours", async () => {
  await voidShift(business.owner, createCorrection());

  await addOperatorShift({ shiftId: "second" });

  expect(await business.list("attendance")).toMatchObject([
    { id: "second", isVoided: false },
    { id: "shift", isVoided: true },
  ]);
});

test("staff cannot add their own shift", async () => {
  await expectRejection(addOperatorShift({ shiftId: "second" }, operator), "access/role");
});

test("staff cannot edit their own shift", async () => {
  await expectRejection(editShift(operator, createCorrection()), "access/role");
});

test("staff cannot void their own shift", async () => {
  await expectRejection(voidShift(operator, createCorrection()), "access/role");
});
