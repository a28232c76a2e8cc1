import { countFilteredOrders, meetsAgeThreshold } from "../../../domain/orders/orderFilter.js";

const STATUS_COUNTS = { received: 15, washing: 7, washed: 5, ironing: 4, ironed: 3, ready: 22 };

test.each([
  ["received", 15],
  ["processing", 19],
  ["active", 56],
  ["overdue", null],
  ["delivered", null],
  ["all", null],
])("the count of the filter %s is %s", (filter, expected) => {
  expect(countFilteredOrders(filter, STATUS_COUNTS)).toBe(expected);
});

test.each([
  ["2027-01-08T10:00+07:00", true],
  ["2027-01-09T23:59+07:00", true],
  ["2027-01-10T00:00+07:00", false],
])("on 9 January, dueToday for an order due at %s is %s", (dueAt, expected) => {
  const filters = { filter: "dueToday", timeZone: "WIB" };
  const now = new Date("2027-01-09T08:00+07:00");

  expect(meetsAgeThreshold({ dueAt: new Date(dueAt) }, filters, now)).toBe(expected);
});
