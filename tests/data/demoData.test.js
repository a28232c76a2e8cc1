import { BUSINESSES } from "../../dev/demoData/catalog.js";
import { createTradingHistory } from "../../dev/demoData/tradingHistory.js";
import { toRecordArrays } from "../../dev/demoData/tradingRecords.js";
import { listDemoAuditEvents } from "../../dev/demoData/summaries.js";
import { findRecordViolations } from "../support/simulation/invariants.js";

describe("the demo history a minute into a new year", () => {
  const now = new Date("2026-12-31T17:01Z");
  const records = toRecordArrays(createTradingHistory(now));
  const { branches } = BUSINESSES[0];
  const auditEvents = listDemoAuditEvents({ ...records, branches }, now);

  test("has totals that agree with its records", () => {
    expect(findRecordViolations({ ...records, branches, auditEvents })).toEqual([]);
  });

  test("has unaccounted cash without its drops", () => {
    expect(findRecordViolations({ ...records, branches, auditEvents, cashDrops: [] })).toEqual([
      expect.stringMatching(/^cash in sessions/),
    ]);
  });

  test("has orders in all eight statuses", () => {
    expect(new Set(records.orders.map(({ status }) => status)).size).toBe(8);
  });
});
