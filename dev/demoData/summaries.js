import { listAuditEvents } from "../../domain/audit/auditEvents.js";
import {
  calculateSummaries,
  createHistoryLookups,
} from "../../domain/reports/calculateSummaries.js";
import { BUSINESSES } from "./catalog.js";
import { writeDocuments } from "./support.js";
import { listDocuments } from "./tradingRecords.js";

export async function seedSummaries(tradingRecords) {
  const [{ id: businessId, branches }] = BUSINESSES;
  const records = { ...tradingRecords, branches };
  const summaries = calculateSummaries(records);
  const auditEvents = listAuditEvents({}, records, createHistoryLookups(records));
  await writeDocuments(listDocuments({ summaries, auditEvents }, businessId));
}
