import { getDiscountLimit, parsePercent } from "../../../domain/orders/discount.js";
import {
  calculateCorrectedPricing,
  calculateOrderPricing,
} from "../../../domain/orders/orderPricing.js";
import { calculateRounding } from "../../../domain/orders/rounding.js";
import { getErrorCode } from "../../support/errors.js";
import { createLine } from "../../support/orderRecords.js";

const REWARD = { id: "free-3kg", name: "Gratis 3 kg", costPoints: 7500, discountIdr: 21000 };

function createLines(qty, priceIdr = 7000) {
  return [createLine(qty, { priceIdr, minimumQty: 0 })];
}

describe("rounding", () => {
  test.each([
    [22890, 500, "down", -390],
    [22890, 500, "nearest", 110],
    [22750, 500, "nearest", 250],
    [22749, 500, "nearest", -249],
    [22890, 100, "nearest", 10],
    [23000, 1000, "down", 0],
  ])("%d to a step of %d, %s, adds %d", (totalIdr, stepIdr, mode, expectedIdr) => {
    expect(calculateRounding(totalIdr, { stepIdr, mode })).toBe(expectedIdr);
  });

  test.each([
    { stepIdr: 0, mode: "down" },
    { stepIdr: 500, mode: "up" },
  ])("%j is rejected", (rounding) => {
    expect(getErrorCode(() => calculateRounding(22890, rounding))).toBe("input/invalid");
  });

  test("it applies last, after the deductions and the delivery fee", () => {
    const pricing = calculateOrderPricing({
      lines: createLines(3.27),
      discountPercent: 10,
      pointsRedeemed: 300,
      deliveryFeeIdr: 5000,
      rounding: { stepIdr: 500, mode: "down" },
    });

    expect(pricing).toMatchObject({ discountIdr: 2289, roundingIdr: -301, totalIdr: 25000 });
  });
});

describe("percentages", () => {
  test.each([
    ["10", 10],
    [" 12,5 % ", 12.5],
    ["7.25", 7.25],
    ["100", 100],
  ])("%j is %d", (text, expected) => {
    expect(parsePercent(text)).toBe(expected);
  });

  test.each(["101", "-5", "1,234", "sepuluh"])("%j is rejected", (text) => {
    expect(getErrorCode(() => parsePercent(text))).toBe("order/invalid-percent");
  });

  test("a half rupiah rounds up", () => {
    expect(
      calculateOrderPricing({ lines: createLines(3.27), discountPercent: 5 }).discountIdr,
    ).toBe(1145);
  });
});

describe("the discount limit", () => {
  const CASHIER_RECORDS = { business: { maxDiscountPercent: 20 }, staff: { role: "cashier" } };

  test.each([
    ["cashier", 20, 4900],
    ["cashier", 0, 0],
    ["cashier", null, null],
    ["owner", 20, null],
  ])("for the %s at a maxDiscountPercent of %s is %s", (role, maxDiscountPercent, expectedIdr) => {
    expect(getDiscountLimit({ business: { maxDiscountPercent }, staff: { role } }, 24500)).toBe(
      expectedIdr,
    );
  });

  test.each([
    [{ discountIdr: 14000 }, 28000, 14000],
    [{ discountIdr: 14000 }, 35000, 14000],
    [{ discountIdr: 14000 }, 21000, 10500],
    [{ discountPercent: 50 }, 35000, 17500],
  ])(
    "after an owner's %j on 28000, a subtotal of %d allows %d",
    (discount, subtotalIdr, expectedIdr) => {
      const order = calculateOrderPricing({ lines: createLines(4), ...discount });

      expect(getDiscountLimit({ ...CASHIER_RECORDS, order }, subtotalIdr)).toBe(expectedIdr);
    },
  );
});

describe("a corrected order costs what it would have cost if typed right", () => {
  test.each([
    [2, 3],
    [3, 2.9],
  ])("a reward worth 21000 covers %d kg corrected to %d kg", (qty, correctedQty) => {
    const order = calculateOrderPricing({ lines: createLines(qty), reward: REWARD });

    expect(calculateCorrectedPricing(order, createLines(correctedQty))).toMatchObject({
      totalIdr: 0,
      pointsRedeemed: 7500,
    });
  });

  test.each([{ discountIdr: 10000 }, { pointsRedeemed: 10000 }])(
    "%j survives a correction to 0.35 kg and back",
    (deduction) => {
      const order = calculateOrderPricing({ lines: createLines(3.5, 12000), ...deduction });
      const mistypedOrder = calculateCorrectedPricing(order, createLines(0.35, 12000));

      expect(calculateCorrectedPricing(mistypedOrder, createLines(3.5, 12000)).totalIdr).toBe(
        32000,
      );
    },
  );

  test("the order keeps its rounding and delivery fee", () => {
    const rounding = { stepIdr: 500, mode: "down" };
    const order = calculateOrderPricing({ lines: createLines(3), deliveryFeeIdr: 5000, rounding });

    expect(calculateCorrectedPricing(order, createLines(3.27)).totalIdr).toBe(27500);
  });
});
