import { calculateEarnedPoints } from "../../../domain/loyalty/points.js";
import {
  pointsRateSchema,
  toIdrPerPoint,
  toPointsPerIdr,
} from "../../../domain/loyalty/pointsRate.js";
import { rewardSchema } from "../../../domain/loyalty/reward.js";

const EVERY_IDR_PER_POINT = Array.from({ length: 100000 }, (_, index) => index + 1);

function getIssueCode(schema, input) {
  return schema.safeParse(input).error.issues[0].message;
}

test("3000 per point earns 1 point for 3000", () => {
  expect(calculateEarnedPoints(3000, toPointsPerIdr(3000))).toBe(1);
});

test("no idrPerPoint earns fewer points than it states", () => {
  const underpayingRates = EVERY_IDR_PER_POINT.filter(
    (idrPerPoint) => calculateEarnedPoints(idrPerPoint * 7, toPointsPerIdr(idrPerPoint)) < 7,
  );

  expect(underpayingRates).toEqual([]);
});

test("saving a displayed rate leaves pointsPerIdr unchanged", () => {
  const changedRates = EVERY_IDR_PER_POINT.map(toPointsPerIdr).filter(
    (pointsPerIdr) => toPointsPerIdr(toIdrPerPoint(pointsPerIdr)) !== pointsPerIdr,
  );

  expect(changedRates).toEqual([]);
});

test.each([1, 3, 100, 750, 1500, 3000, 7000, 7500, 12000, 15000, 35000, 75000, 100000])(
  "an idrPerPoint of %d is displayed as it was entered",
  (idrPerPoint) => {
    expect(toIdrPerPoint(toPointsPerIdr(idrPerPoint))).toBe(idrPerPoint);
  },
);

test.each([
  [{ isEnabled: true, idrPerPoint: "Rp 3.000" }, 0.000334],
  [{ isEnabled: false, idrPerPoint: "" }, 0],
])("the rate form %j gives pointsPerIdr %d", (input, pointsPerIdr) => {
  expect(pointsRateSchema.parse(input)).toEqual({ pointsPerIdr });
});

test.each([
  ["", "field/required"],
  ["0", "rupiah/zero"],
  ["100.001", "points/rate-too-low"],
])("an idrPerPoint of %j is refused as %s", (idrPerPoint, code) => {
  expect(getIssueCode(pointsRateSchema, { isEnabled: true, idrPerPoint })).toBe(code);
});

test.each(["2500", "2.500", " 2.500 ", 2500])("a costPoints of %j is 2500", (costPoints) => {
  expect(rewardSchema.parse({ name: "Tas", costPoints, discountIdr: "" })).toEqual({
    name: "Tas",
    costPoints: 2500,
    discountIdr: 0,
  });
});

test.each(["0", "-5", "2,5", "seribu", "10.000.001"])(
  "a costPoints of %j is refused",
  (costPoints) => {
    expect(getIssueCode(rewardSchema, { name: "Tas", costPoints })).toBe("reward/invalid-cost");
  },
);
