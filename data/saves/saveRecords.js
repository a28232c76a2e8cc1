import { serverTimestamp } from "firebase/firestore";
import {
  createDiscardedSaveFields,
  createSaveFields,
  getStoredResult,
} from "../../domain/saves/saveRecord.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function getSaveReference(client, saveId) {
  return getBusinessDocument(client, "saves", saveId);
}

/**
 * A `runSave` whose commit also creates the save record of `input.saveId`. Returns `write`'s
 * result, which is small JSON; a repeat returns it without calling `write`.
 */
export function runRecoverableSave(client, { operation, input }, references, write) {
  const request = { userId: client.userId, operation, input };
  const saveReference = getSaveReference(client, input.saveId);

  return runSave(client, { ...references, save: saveReference }, (transaction, records) => {
    const { save, ...otherRecords } = records;
    if (save) return getStoredResult(save, request);

    const result = write(transaction, otherRecords) ?? null;
    const createdAt = serverTimestamp();
    transaction.set(saveReference, createSaveFields({ ...request, result, createdAt }));
    return result;
  });
}

function getOutcomeReferences(client, { input, recordPath }) {
  return {
    save: getSaveReference(client, input.saveId),
    record: recordPath ? getBusinessDocument(client, recordPath) : null,
  };
}

/** A save from interruptedSaves.js has no save record, and is stored if its `record` exists. */
function getSaveRecord({ save, record }) {
  return save ?? (record && { status: "stored", result: JSON.stringify({ code: record.code }) });
}

/**
 * Returns the save record of `pendingSave`, or null. Reads in a transaction, because
 * `getDocFromServer` fails until the listeners have reconnected.
 */
export function readSave(client, pendingSave) {
  return runSave(client, getOutcomeReferences(client, pendingSave), (_, records) =>
    getSaveRecord(records),
  );
}

/**
 * Claims the id of `pendingSave`, so that a delayed request cannot commit. Returns the save record,
 * whose `status` is "stored" if the request committed first.
 */
export function discardSave(client, pendingSave) {
  const references = getOutcomeReferences(client, pendingSave);
  const { operation, input } = pendingSave;

  return runSave(client, references, (transaction, records) => {
    const save = getSaveRecord(records);
    if (save) return save;
    const request = { userId: client.userId, operation, input };
    const fields = createDiscardedSaveFields({ ...request, createdAt: serverTimestamp() });
    transaction.set(references.save, fields);
    return fields;
  });
}
