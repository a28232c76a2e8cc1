import { serverTimestamp } from "firebase/firestore";
import { createSaveFields, getStoredResult } from "../../domain/saves/saveRecord.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

/**
 * A `runSave` whose commit also creates the save record of `input.saveId`. Returns `write`'s
 * result, which is small JSON; a repeat returns it without calling `write`.
 */
export function runRecoverableSave(client, { operation, input }, references, write) {
  const request = { userId: client.userId, operation, input };
  const saveReference = getBusinessDocument(client, "saves", input.saveId);

  return runSave(client, { ...references, save: saveReference }, (transaction, records) => {
    const { save, ...otherRecords } = records;
    if (save) return getStoredResult(save, request);

    const result = write(transaction, otherRecords) ?? null;
    const createdAt = serverTimestamp();
    transaction.set(saveReference, createSaveFields({ ...request, result, createdAt }));
    return result;
  });
}
