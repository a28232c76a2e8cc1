// Shared by machines and stock items. `collection` is "machines" or "stockItems".
import { orderBy, query, serverTimestamp, where } from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertBranchAccess, OPERATOR_ROLES } from "../../domain/roles.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { createStamp } from "../stamps.js";

export function getEquipmentReference(client, { collection, id }) {
  return getBusinessDocument(client, collection, id);
}

export function queryEquipment(client, { collection, branchId }, ...constraints) {
  return query(
    getBusinessCollection(client, collection),
    ...whereEqualUnlessNull("branchId", branchId),
    where("archived", "==", false),
    ...constraints,
  );
}

export function queryEquipmentLogs(client, { collection, id }) {
  return query(getBusinessCollection(client, collection, id, "logs"), orderBy("at", "desc"));
}

/** Creates `target` with `newFields`, or applies `getChanges(record)` when it exists. */
export function saveEquipment(client, target, { newFields, getChanges }) {
  const reference = getEquipmentReference(client, target);

  return runSave(client, { record: reference }, (transaction, { record }) => {
    assertBranchAccess(client.staff, OPERATOR_ROLES, (record ?? newFields).branchId);
    const defaults = { archived: false, lastLogId: null, createdAt: serverTimestamp() };
    if (record) transaction.update(reference, getChanges(record));
    else transaction.set(reference, { ...newFields, ...defaults });
  });
}

/**
 * Commits `createChange(record)`, `{ changes, logFields }`, once for each `logId`. On a retry, the
 * saved log entry must hold `getInputFields(record)`.
 */
export function saveLoggedChange(
  client,
  { collection, id, logId },
  { createChange, getInputFields },
) {
  const references = {
    record: getEquipmentReference(client, { collection, id }),
    log: getBusinessDocument(client, collection, id, "logs", logId),
  };

  return runSave(client, references, (transaction, { record, log }) => {
    if (log) {
      assertSameInput(log, getInputFields(record));
      return;
    }
    if (record.archived) {
      throw new DomainError("equipment/archived", `${collection}/${id} is archived`);
    }
    const { changes, logFields } = createChange(record);
    transaction.update(references.record, { ...changes, lastLogId: logId });
    transaction.set(references.log, { ...logFields, ...createStamp(client) });
  });
}

export function archiveEquipment(client, target) {
  return runSave(client, {}, (transaction) => {
    transaction.update(getEquipmentReference(client, target), { archived: true });
  });
}
