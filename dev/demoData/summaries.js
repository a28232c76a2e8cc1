import { listAuditEvents } from "../../domain/audit/auditEvents.js";
import { DAY_MS } from "../../domain/duration.js";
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
  const auditEvents = listAuditEvents({}, records, createHistoryLookups(records)).map(
    (auditEvent) => ({
      ...auditEvent,
      isReviewed: records.now - auditEvent.at > DAY_MS,
    }),
  );
  const summaries = calculateSummaries({ ...records, auditEvents });
  await writeDocuments(listDocuments({ summaries, auditEvents }, businessId));
}
