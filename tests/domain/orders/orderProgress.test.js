import { listProgressSteps } from "../../../domain/orders/orderProgress.js";

function listSteps(statuses, fields) {
  const timeline = Object.fromEntries(statuses.map((status) => [status, {}]));
  const order = { requiresWashing: true, requiresIroning: true, status: statuses.at(-1), timeline };
  return listProgressSteps({ ...order, ...fields });
}

test("an iron-only order has no washing step", () => {
  const steps = listSteps(["received"], { requiresWashing: false });

  expect(steps.map(({ status }) => status)).toEqual(["received", "ironing", "ready", "delivered"]);
});

test("a jump reaches the steps that it passes", () => {
  const steps = listSteps(["received", "ready"]);

  expect(steps.map(({ isReached }) => isReached)).toEqual([true, true, true, true, false]);
});

test("a washed order is on the washing step", () => {
  const steps = listSteps(["received", "washing", "washed"]);

  expect(steps.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ status: "washing" }]);
});

test("a cancelled order has no current step", () => {
  const steps = listSteps(["received", "washing", "cancelled"]);

  expect(steps.filter(({ isCurrent }) => isCurrent)).toEqual([]);
});
