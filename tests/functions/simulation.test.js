import { findSaveViolations, findViolations } from "../support/simulation/invariants.js";
import { runSimulation } from "../support/simulation/runSimulation.js";

const SIMULATION_TIMEOUT_MS = 300_000;

let simulation;

beforeAll(async () => {
  simulation = await runSimulation({ seed: 1, operationCount: 150 });
}, SIMULATION_TIMEOUT_MS);

test("every total agrees after races, double taps, network faults and restarts", () => {
  expect(simulation.violations).toEqual([]);
});

test.each([
  ["a restart before the request", { isKilled: true, deliveryTime: "never" }],
  ["a restart with the request in flight", { isKilled: true, deliveryTime: "afterCheck" }],
  ["a restart after the commit", { isKilled: true, deliveryTime: "beforeFailure" }],
  ["a delivery after a discard", { choice: "discard", deliveryTime: "afterChoice" }],
])("the run includes %s", (_, expectedInterruption) => {
  const interruptions = simulation.outcomes.map(({ interruption }) => interruption ?? {});

  expect(interruptions).toContainEqual(expect.objectContaining(expectedInterruption));
});

test("the run includes a rounded total", () => {
  expect(simulation.records.orders.some(({ roundingIdr }) => roundingIdr !== 0)).toBe(true);
});

test("a stored order that no device confirmed is reported", () => {
  const { records, outcomes } = simulation;
  const copy = { id: "copy", code: "TBT-9999", status: "received", corrections: {} };

  expect(findSaveViolations({ ...records, orders: [...records.orders, copy] }, outcomes)).toEqual([
    "order copy with code TBT-9999: 1, expected 0",
  ]);
});

test("a confirmed payment that is not stored is reported", () => {
  const { records, outcomes } = simulation;

  expect(findSaveViolations({ ...records, payments: [] }, outcomes)).toContainEqual(
    expect.stringMatching(/^payments of save \w+: 0, expected/),
  );
});

test.each([
  ["payments", "amountIdr", /^order .* paidIdr/],
  ["payments", "amountIdr", /^cash session .* paymentTotalsIdr/],
  ["payments", "amountIdr", /^summaries/],
  ["prepaidLedger", "depositDeltaIdr", /^customer .* depositIdr/],
  ["customers", "points", /^customer .* points/],
  ["customers", "balanceIdr", /^customer .* balanceIdr/],
])("an error of 1 in %s %s is reported as %s", (collection, field, expectedPattern) => {
  // Every record changes, because an invariant can apply to only some, such as an order's payments.
  const addError = (record) => ({ ...record, [field]: record[field] + 1 });
  const records = {
    ...simulation.records,
    [collection]: simulation.records[collection].map(addError),
  };

  expect(findViolations(records)).toContainEqual(expect.stringMatching(expectedPattern));
});

test("a gap in the order codes is reported", () => {
  const orders = simulation.records.orders.filter(({ code }) => !code.endsWith("-0001"));

  expect(findViolations({ ...simulation.records, orders })).toContainEqual(
    expect.stringContaining("missing code numbers: [1]"),
  );
});
