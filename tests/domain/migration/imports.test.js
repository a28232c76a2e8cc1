import { migrateDump } from "../../support/format1Dump.js";

test("no order of format 1 is an opening debt", async () => {
  const dump = await migrateDump();

  expect(dump.readRecord("businesses/melati/orders/order-voided").isOpeningDebt).toBe(false);
});
