import { findViolations } from "../support/simulation/invariants.js";
import { runSimulation } from "../support/simulation/runSimulation.js";

const SIMULATION_TIMEOUT_MS = 300_000;

let simulation;

beforeAll(async () => {
  simulation = await runSimulation({ seed: 1, operationCount: 150 });
}, SIMULATION_TIMEOUT_MS);

test("every total agrees after races, double taps and network faults", () => {
  expect(simulation.violations).toEqual([]);
});

test("the run includes retries after network faults", () => {
  expect(simulation.counts.networkRetry).toBeGreaterThan(0);
});

test.each([
  ["payments", "amountIdr", /^order .* paidIdr/],
  ["payments", "amountIdr", /^cash session .* paymentTotalsIdr/],
  ["payments", "amountIdr", /^summaries/],
  ["customers", "points", /^customer .* points/],
  ["customers", "balanceIdr", /^customer .* balanceIdr/],
])("an error of 1 in %s %s is reported as %s", (collection, field, expectedPattern) => {
  const [record, ...otherRecords] = simulation.records[collection];
  const records = {
    ...simulation.records,
    [collection]: [{ ...record, [field]: record[field] + 1 }, ...otherRecords],
  };

  expect(findViolations(records)).toContainEqual(expect.stringMatching(expectedPattern));
});

test("a gap in the order codes is reported", () => {
  const orders = simulation.records.orders.filter(({ code }) => !code.endsWith("-0001"));

  expect(findViolations({ ...simulation.records, orders })).toContainEqual(
    expect.stringContaining("missing code numbers: [1]"),
  );
});
