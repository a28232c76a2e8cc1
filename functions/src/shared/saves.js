import { FieldValue } from "firebase-admin/firestore";
import { toRecord } from "../../../domain/record.js";
import { createSaveFields, getStoredResult } from "../../../domain/saves/saveRecord.js";
import { getBusinessReference } from "./firebase.js";

export function getSaveReference(businessId, saveId) {
  return getBusinessReference(businessId).collection("saves").doc(saveId);
}

/**
 * Calls `write()` and adds the save record of `input.saveId` to the Admin `transaction`, which must
 * have no writes yet. Returns `write`'s result; a repeat returns it without calling `write`.
 */
export async function writeSaveOnce(transaction, { staff, operation, input }, write) {
  const reference = getSaveReference(staff.businessId, input.saveId);
  const request = { userId: staff.id, operation, input };
  const save = toRecord(await transaction.get(reference));
  if (save) return getStoredResult(save, request);

  const result = (await write()) ?? null;
  const createdAt = FieldValue.serverTimestamp();
  transaction.create(reference, createSaveFields({ ...request, result, createdAt }));
  return result;
}
