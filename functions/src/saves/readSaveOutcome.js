import { toRecord } from "../../../domain/record.js";
import { assertSaveAuthor, parseSaveResult } from "../../../domain/saves/saveRecord.js";
import { getBusinessReference } from "../shared/firebase.js";
import { getSaveReference } from "../shared/saves.js";

/**
 * Returns the `{ status, result }` of `staff`'s save, or null when it has none yet. A save of version
 * 1.0 has no save record, and is stored if its id exists in `collectionName`.
 */
export async function readSaveOutcome(staff, { saveId, collectionName }) {
  const save = toRecord(await getSaveReference(staff.businessId, saveId).get());
  if (save) {
    assertSaveAuthor(save, staff.id);
    return { status: save.status, result: parseSaveResult(save) };
  }
  if (!collectionName) return null;

  const collection = getBusinessReference(staff.businessId).collection(collectionName);
  const record = toRecord(await collection.doc(saveId).get());
  return record && { status: "stored", result: { code: record.code } };
}
