import {
  hasPassedStage,
  listCompletedStages,
  listStageLines,
} from "../../../domain/orders/workCredits.js";

const ORDER = { status: "received", requiresWashing: true, requiresIroning: true };

test.each([
  [{}, "washing", []],
  [{ status: "washing" }, "washed", ["washing"]],
  [{ status: "ironing" }, "ironed", ["ironing"]],
  [{}, "ready", ["washing", "ironing", "packing"]],
  [{ status: "washed" }, "ready", ["ironing", "packing"]],
  [{ requiresWashing: false }, "ready", ["ironing", "packing"]],
  [{ status: "washing", requiresWashing: false }, "ironing", []],
  [{ status: "ready" }, "delivered", []],
])("an order with %j that becomes %s completes %j", (fields, targetStatus, expected) => {
  expect(listCompletedStages({ ...ORDER, ...fields }, targetStatus)).toEqual(expected);
});

test.each([
  ["washing", false],
  ["washed", true],
  ["ironing", true],
])("hasPassedStage for washing and the status %s is %s", (status, expected) => {
  expect(hasPassedStage({ status }, "washing")).toBe(expected);
});

test.each([
  ["washing", ["Bed cover"]],
  ["ironing", ["Setrika saja"]],
  ["packing", ["Bed cover", "Setrika saja"]],
])("the lines of the stage %s are %j", (stage, expected) => {
  const lines = [
    { name: "Bed cover", requiresWashing: true, requiresIroning: false },
    { name: "Setrika saja", requiresWashing: false, requiresIroning: true },
  ];

  expect(listStageLines({ lines }, stage).map(({ name }) => name)).toEqual(expected);
});
