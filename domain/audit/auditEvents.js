import { describeCashSessionEvents } from "../cash/auditEvents.js";
import { describeExpenseEvents } from "../expenses/auditEvents.js";
import { describeOrderEvents } from "../orders/auditEvents.js";
import { describePaymentEvents } from "../payments/auditEvents.js";
import { describePrepaidEvents } from "../prepaid/auditEvents.js";
import { createAuditEvent } from "./auditEvent.js";

/**
 * For each collection, `(record, previousRecord, lookups) => descriptions`: the arguments of
 * `createAuditEvent` for what a write of `record` caused. `previousRecord` can be undefined.
 */
const AUDIT_SOURCES = {
  orders: describeOrderEvents,
  payments: describePaymentEvents,
  prepaidLedger: describePrepaidEvents,
  expenses: describeExpenseEvents,
  cashSessions: describeCashSessionEvents,
};

/** Returns the audit events that arise when `previousRecords` become `records`. */
export function listAuditEvents(previousRecords, records, lookups) {
  return Object.entries(AUDIT_SOURCES).flatMap(([collection, describeEvents]) => {
    const previousById = new Map(previousRecords[collection]?.map((record) => [record.id, record]));
    return (records[collection] ?? [])
      .flatMap((record) => describeEvents(record, previousById.get(record.id), lookups))
      .map(createAuditEvent);
  });
}
