import { migrateDump } from "../../support/format1Dump.js";

let dump;

beforeAll(async () => {
  dump = await migrateDump();
});

function readOrder(orderId) {
  return dump.readRecord(`businesses/melati/orders/${orderId}`);
}

test.each([
  ["order-reward", ["order-reward-payment"]],
  ["order-voided", ["order-voided-payment-void"]],
  ["order-refunded", ["refund"]],
  ["order-corrected", []],
  ["order-washing", []],
])("%s lists the payments of its last revision", (orderId, expectedIds) => {
  expect(readOrder(orderId).revisionPaymentIds).toEqual(expectedIds);
  expect(readOrder(orderId)).not.toHaveProperty("lastPaymentId");
});

test("an order counter keeps only its number", () => {
  expect(dump.readRecord("businesses/melati/orderCounters/tebet")).toEqual({
    id: "tebet",
    lastNumber: 25,
  });
});

test("a null line is removed", () => {
  expect(readOrder("order-null-line").lines).toMatchObject([
    { serviceId: "kiloan", qty: 3.5, subtotalIdr: 24500 },
  ]);
});

test("malformed lines become one line for the order's subtotal", () => {
  expect(readOrder("order-malformed-lines")).toMatchObject({
    lines: [{ serviceId: "unlisted-1", name: "Layanan lain", qty: 1, subtotalIdr: 24500 }],
    totalIdr: 24500,
    balanceIdr: 14500,
  });
});

test("a line of an unknown service keeps its name and price", () => {
  expect(readOrder("order-unlisted-service").lines).toMatchObject([
    { serviceId: "kiloan" },
    { serviceId: "unlisted-2", name: "Cuci rahasia", qty: 10, subtotalIdr: 1000 },
  ]);
});
