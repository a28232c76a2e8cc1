import { BUSINESSES } from "../../dev/demoData/catalog.js";
import { createTradingHistory } from "../../dev/demoData/tradingHistory.js";
import { toRecordArrays } from "../../dev/demoData/tradingRecords.js";
import { findRecordViolations } from "../support/simulation/invariants.js";

describe.each(["2027-01-08T07:20Z", "2026-12-31T17:01Z"])("the demo history at %s", (instant) => {
  const records = toRecordArrays(createTradingHistory(new Date(instant)));

  test("has totals that agree with its records", () => {
    const { branches } = BUSINESSES[0];

    expect(findRecordViolations({ ...records, branches, cashMovements: [] })).toEqual([]);
  });

  test("has orders in all eight statuses", () => {
    expect(new Set(records.orders.map(({ status }) => status)).size).toBe(8);
  });
});
