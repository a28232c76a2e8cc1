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

test("30000 per point earns nothing for 29500", () => {
  expect(calculateEarnedPoints(29500, toPointsPerIdr(30000))).toBe(0);
});

test.each([1, 7, 9999])("every idrPerPoint earns %d points from exactly their price", (points) => {
  const inexactRates = EVERY_IDR_PER_POINT.filter((idrPerPoint) => {
    const pointsPerIdr = toPointsPerIdr(idrPerPoint);
    return (
      calculateEarnedPoints(idrPerPoint * points, pointsPerIdr) !== points ||
      calculateEarnedPoints(idrPerPoint * points - 1, pointsPerIdr) !== points - 1
    );
  });

  expect(inexactRates).toEqual([]);
});

test("every idrPerPoint reads back as it was entered", () => {
  const changedRates = EVERY_IDR_PER_POINT.filter(
    (idrPerPoint) => toIdrPerPoint(toPointsPerIdr(idrPerPoint)) !== idrPerPoint,
  );

  expect(changedRates).toEqual([]);
});

test.each([
  [{ isEnabled: true, idrPerPoint: "Rp 3.000" }, 1 / 3000],
  [{ isEnabled: false, idrPerPoint: "" }, 0],
])("the rate form %j gives pointsPerIdr %d", (input, pointsPerIdr) => {
  expect(pointsRateSchema.parse(input)).toEqual({ pointsPerIdr });
});

test.each([
  ["", "field/required"],
  ["0", "rupiah/zero"],
  ["100.001", "points/rate-too-low"],
])("an idrPerPoint of %j is rejected as %s", (idrPerPoint, code) => {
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
  "a costPoints of %j is rejected",
  (costPoints) => {
    expect(getIssueCode(rewardSchema, { name: "Tas", costPoints })).toBe("reward/invalid-cost");
  },
);
