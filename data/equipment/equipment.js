// Shared by machines and stock items. `collection` is "machines" or "stockItems".
import { orderBy, query, serverTimestamp, where } from "firebase/firestore";
import { assertNotArchived, createArchiveChange } from "../../domain/equipment/archive.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertBranchAccess, OWNER_ROLES } from "../../domain/roles.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { createDocumentId, getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { createStamp } from "../stamps.js";

export function getEquipmentReference(client, { collection, id }) {
  return getBusinessDocument(client, collection, id);
}

function getLogReference(client, { collection, id, logId }) {
  return getBusinessDocument(client, collection, id, "logs", logId);
}

export function queryEquipment(client, { collection, branchId, archived = false }, ...constraints) {
  return query(
    getBusinessCollection(client, collection),
    ...whereEqualUnlessNull("branchId", branchId),
    where("archived", "==", archived),
    ...constraints,
  );
}

export function queryEquipmentLogs(client, { collection, id }) {
  return query(getBusinessCollection(client, collection, id, "logs"), orderBy("at", "desc"));
}

export function writeNewEquipment(client, transaction, target, fields) {
  const defaults = { archived: false, lastLogId: null, createdAt: serverTimestamp() };
  transaction.set(getEquipmentReference(client, target), { ...defaults, ...fields });
}

/** `target` is `{ collection, id, logId }`. */
export function writeLog(client, transaction, target, logFields) {
  transaction.set(getLogReference(client, target), { ...logFields, ...createStamp(client) });
}

export function writeLoggedChange(client, transaction, target, { changes, logFields }) {
  transaction.update(getEquipmentReference(client, target), {
    ...changes,
    lastLogId: target.logId,
  });
  writeLog(client, transaction, target, logFields);
}

/**
 * Commits `createChange(record, records)`, `{ changes, logFields }`, once for each `target.logId`.
 * `records` are those of `references`. On a retry, the saved log entry must hold
 * `getInputFields(record)`.
 */
export function saveLoggedChange(client, target, { references, createChange, getInputFields }) {
  const allReferences = {
    ...references,
    record: getEquipmentReference(client, target),
    log: getLogReference(client, target),
  };

  return runSave(client, allReferences, (transaction, { record, log, ...records }) => {
    if (log) {
      assertSameInput(log, getInputFields(record));
      return;
    }
    assertNotArchived(record);
    writeLoggedChange(client, transaction, target, createChange(record, records));
  });
}

/** Archives or restores `record` with a log entry and an audit event. A repeat writes nothing. */
export function writeArchiveChange(client, transaction, { collection, record, archived }) {
  assertBranchAccess(client.staff, OWNER_ROLES, record.branchId);
  if (record.archived === archived) return;

  const logId = createDocumentId(client);
  const change = createArchiveChange(record, {
    collection,
    archived,
    logId,
    stamp: createStamp(client),
  });
  const { id: auditEventId, ...auditEventFields } = change.auditEvent;
  writeLoggedChange(client, transaction, { collection, id: record.id, logId }, change);
  transaction.set(getBusinessDocument(client, "auditEvents", auditEventId), auditEventFields);
}
