import { FieldValue } from "firebase-admin/firestore";
import { createSaveFields, getStoredResult } from "../../../domain/saves/saveRecord.js";
import { planCreate } from "../../../domain/writes.js";
import { commitOptimistically } from "./commitOptimistically.js";
import { defineOperation } from "./defineOperation.js";
import { runQueued } from "./runQueued.js";

class ExistingSaveError extends Error {
  constructor(save) {
    super(`save ${save.id} exists`);
    this.save = save;
  }
}

async function commitSaveOnce(businessId, request, plan) {
  const savePath = `saves/${request.input.saveId}`;

  async function planWithSaveRecord(read, list) {
    // Every read includes the save record. Otherwise `plan` could see the writes of a concurrent
    // repeat, and reject a save that is stored.
    const { writes, result } = await plan(async (pathsByName) => {
      const { save, ...records } = await read({ ...pathsByName, save: savePath });
      if (save) throw new ExistingSaveError(save);
      return records;
    }, list);
    const createdAt = FieldValue.serverTimestamp();
    const saveWrite = planCreate(savePath, createSaveFields({ ...request, result, createdAt }));
    return { writes: [...writes, saveWrite], result };
  }

  try {
    return await commitOptimistically(businessId, planWithSaveRecord);
  } catch (error) {
    if (error instanceof ExistingSaveError) return getStoredResult(error.save, request);
    throw error;
  }
}

/**
 * Returns the staff operation named `operation`, which commits once for each `input.saveId`; a
 * repeat returns the stored result. `plan(input, { business, staff, read, list })` receives the
 * output of `schema`, and works as in `commitOptimistically`. Saves for which the optional
 * `getQueueKey(input)` is equal would conflict, so an instance runs them in sequence.
 */
export function defineOptimisticSave({ operation, schema, roles, getQueueKey }, plan) {
  return (auth, rawInput) => {
    const runOperation = defineOperation({ schema, roles }, (input, { business, staff }) => {
      // The phone compares the save record with the input that it sent, not the parsed one.
      const request = { userId: staff.id, operation, input: rawInput };
      const { businessId } = staff;
      const commitSave = () =>
        commitSaveOnce(businessId, request, (read, list) =>
          plan(input, { business, staff, read, list }),
        );
      return getQueueKey
        ? runQueued(`${businessId}/${getQueueKey(input)}`, commitSave)
        : commitSave();
    });
    return runOperation(auth, rawInput);
  };
}
