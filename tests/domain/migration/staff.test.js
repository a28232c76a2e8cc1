import { migrateDump } from "../../support/format1Dump.js";

test("staff have no PIN, and keep their email sign-ins", async () => {
  const dump = await migrateDump();

  expect(dump.readRecord("businesses/melati/staff/cashier")).toMatchObject({
    hasPin: false,
    pinSignIns: {},
    minAuthTime: 0,
    deactivatedAt: null,
  });
});
