import { migrateDump } from "../../support/format1Dump.js";

test("staff have no PIN, and keep their email sign-ins", async () => {
  const dump = await migrateDump();

  expect(dump.readRecord("businesses/melati/staff/cashier")).toMatchObject({
    hasPin: false,
    pinSignIns: {},
    minAuthTime: 0,
    deactivatedAt: null,
    inactivePeriods: [],
  });
});

test("inactive staff count as deactivated since they were added", async () => {
  const dump = await migrateDump();

  expect(dump.readRecord("businesses/melati/staff/cashier-bekasi").deactivatedAt).toEqual(
    new Date("2025-11-15T07:41:14.343Z"),
  );
});
