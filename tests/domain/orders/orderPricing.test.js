import { calculateEarnedPoints } from "../../../domain/loyalty/points.js";
import {
  calculateCorrectedPricing,
  calculateDueAt,
  calculateOrderPricing,
  calculateSubtotal,
  createOrderLine,
} from "../../../domain/orders/orderPricing.js";
import { getErrorCode } from "../../support/errors.js";

const service = {
  id: "kiloan",
  name: "Kiloan",
  unit: "kg",
  priceIdr: 7000,
  minimumQty: 0,
  turnaroundHours: 48,
  requiresIroning: true,
};
const lines = [createOrderLine(service, 3.5)];

test("a subtotal rounds half up without floating-point error", () => {
  expect(calculateSubtotal(4.35, 7250)).toBe(31538);
});

test("points round down without floating-point error", () => {
  expect(calculateEarnedPoints(10000, 0.0003)).toBe(3);
});

test("a line below the minimum bills the minimum and keeps the measured quantity", () => {
  expect(createOrderLine({ ...service, minimumQty: 3 }, 2.4)).toMatchObject({
    measuredQty: 2.4,
    qty: 3,
    subtotalIdr: 21000,
  });
});

test("the due date follows the longest turnaround", () => {
  const expressLine = createOrderLine({ ...service, turnaroundHours: 6 }, 1);

  expect(
    calculateDueAt([expressLine, ...lines], new Date("2027-01-08T07:00Z"), { openingHours: null }),
  ).toEqual(new Date("2027-01-10T07:00Z"));
});

test("the total subtracts the discount and redeemed points", () => {
  expect(calculateOrderPricing({ lines, discountIdr: 500, pointsRedeemed: 2000 }).totalIdr).toBe(
    22000,
  );
});

test("a discount above the subtotal is rejected", () => {
  expect(getErrorCode(() => calculateOrderPricing({ lines, discountIdr: 24501 }))).toBe(
    "order/discount-exceeds-subtotal",
  );
});

test("points above what is left to pay are rejected", () => {
  expect(
    getErrorCode(() => calculateOrderPricing({ lines, discountIdr: 24000, pointsRedeemed: 501 })),
  ).toBe("order/points-exceed-total");
});

test("a reward is worth at most what is left to pay", () => {
  const reward = { id: "voucher", name: "Voucher", costPoints: 900, discountIdr: 30000 };

  expect(calculateOrderPricing({ lines, reward })).toMatchObject({
    totalIdr: 0,
    redeemedValueIdr: 24500,
    pointsRedeemed: 900,
  });
});

describe("calculateCorrectedPricing", () => {
  const order = calculateOrderPricing({ lines, discountIdr: 5000, pointsRedeemed: 4000 });

  test("returns points before the discount shrinks", () => {
    expect(calculateCorrectedPricing(order, [createOrderLine(service, 1)])).toMatchObject({
      discountIdr: 5000,
      pointsRedeemed: 2000,
      totalIdr: 0,
    });
  });

  test("shrinks the discount once all points are returned", () => {
    expect(calculateCorrectedPricing(order, [createOrderLine(service, 0.5)])).toMatchObject({
      discountIdr: 3500,
      pointsRedeemed: 0,
      totalIdr: 0,
    });
  });
});
