// Shared by machines and stock items. `collection` is "machines" or "stockItems".
import { createAuditEvent } from "../audit/auditEvent.js";
import { DomainError } from "../DomainError.js";

const ID_FIELDS = { machines: "machineId", stockItems: "itemId" };

export function assertNotArchived({ id, archived }) {
  if (archived) throw new DomainError("equipment/archived", `record ${id} is archived`);
}

/** Returns `{ changes, logFields, auditEvent }` for archiving or restoring `record`. */
export function createArchiveChange(record, { collection, archived, logId, stamp }) {
  const auditEvent = createAuditEvent({
    sourceId: logId,
    kind: archived ? "equipmentArchive" : "equipmentRestore",
    group: "other",
    stamp,
    branchId: record.branchId,
    subject: record.name,
    [ID_FIELDS[collection]]: record.id,
  });
  return { changes: { archived }, logFields: { archived, note: "" }, auditEvent };
}
