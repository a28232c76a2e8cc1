import { BUSINESSES } from "../../dev/demoData/catalog.js";
import { createTradingHistory } from "../../dev/demoData/tradingHistory.js";
import { toRecordArrays } from "../../dev/demoData/tradingRecords.js";
import { listAuditEvents } from "../../domain/audit/auditEvents.js";
import { createHistoryLookups } from "../../domain/reports/calculateSummaries.js";
import { findRecordViolations } from "../support/simulation/invariants.js";

describe("the demo history a minute into a new year", () => {
  const records = toRecordArrays(createTradingHistory(new Date("2026-12-31T17:01Z")));

  test("has totals that agree with its records", () => {
    const { branches } = BUSINESSES[0];
    const auditEvents = listAuditEvents(
      {},
      records,
      createHistoryLookups({ ...records, branches }),
    );

    expect(findRecordViolations({ ...records, branches, auditEvents })).toEqual([]);
  });

  test("has orders in all eight statuses", () => {
    expect(new Set(records.orders.map(({ status }) => status)).size).toBe(8);
  });
});
