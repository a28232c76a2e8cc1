import { BUSINESSES } from "../../dev/demoData/catalog.js";
import { createTradingHistory } from "../../dev/demoData/tradingHistory.js";
import { toRecordArrays } from "../../dev/demoData/tradingRecords.js";
import { listDemoAuditEvents } from "../../dev/demoData/summaries.js";
import { findRecordViolations } from "../support/simulation/invariants.js";

describe("the demo history a minute into a new year", () => {
  const now = new Date("2026-12-31T17:01Z");
  const records = toRecordArrays(createTradingHistory(now));

  test("has totals that agree with its records", () => {
    const { branches } = BUSINESSES[0];
    const auditEvents = listDemoAuditEvents({ ...records, branches }, now);

    expect(findRecordViolations({ ...records, branches, auditEvents })).toEqual([]);
  });

  test("has orders in all eight statuses", () => {
    expect(new Set(records.orders.map(({ status }) => status)).size).toBe(8);
  });
});
