import { migrateDump } from "../../support/format1Dump.js";

let dump;

beforeAll(async () => {
  dump = await migrateDump();
});

test("a business and its customers start without prepaid balances", () => {
  expect(dump.readRecord("businesses/melati").hasPrepaid).toBe(false);
  expect(dump.readRecord("businesses/melati/customers/rina").prepaid).toBeNull();
});

test.each(["order-voided", "order-null-line"])("%s uses no package or deposit", (orderId) => {
  const order = dump.readRecord(`businesses/melati/orders/${orderId}`);

  expect(order.prepaid).toBeNull();
  expect(order.lines.at(-1).packageUses).toEqual([]);
});
