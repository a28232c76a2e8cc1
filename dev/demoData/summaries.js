import { listAuditEvents } from "../../domain/audit/auditEvents.js";
import { DAY_MS } from "../../domain/duration.js";
import {
  calculateSummaries,
  createHistoryLookups,
} from "../../domain/reports/calculateSummaries.js";
import { BUSINESSES } from "./catalog.js";
import { writeDocuments } from "./support.js";
import { listDocuments } from "./tradingRecords.js";

/** Returns the events that plans wrote and those that triggers would. The last day's are unreviewed. */
export function listDemoAuditEvents(records, now) {
  const triggeredEvents = listAuditEvents({}, records, createHistoryLookups(records));
  return [...records.auditEvents, ...triggeredEvents].map((auditEvent) => ({
    ...auditEvent,
    isReviewed: now - auditEvent.at > DAY_MS,
  }));
}

export async function seedSummaries({ now, ...tradingRecords }) {
  const [{ id: businessId, branches }] = BUSINESSES;
  const records = { ...tradingRecords, branches };
  const auditEvents = listDemoAuditEvents(records, now);
  const summaries = calculateSummaries({ ...records, auditEvents });
  await writeDocuments(listDocuments({ summaries, auditEvents }, businessId));
}
