import { migrateDump } from "../../support/format1Dump.js";

test("a shift has no corrections, and is not voided", async () => {
  const dump = await migrateDump();

  const [shift] = dump.listRecords("businesses/melati/attendance", { kind: "in" });

  expect(shift).toMatchObject({ isVoided: false, corrections: [] });
});
