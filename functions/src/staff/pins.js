import { toRecord } from "../../../domain/record.js";
import { DomainError } from "../../../domain/DomainError.js";
import {
  addPinFailure,
  createPinError,
  isPinLocked,
  NO_PIN_FAILURES,
} from "../../../domain/staff/pin.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { hashSecret, matchesHash } from "./secretHashes.js";

/** Holds the PIN's hash and its count of wrong attempts. No client reads it. */
export function getPinReference({ businessId, id }) {
  return getBusinessReference(businessId).collection("staffPins").doc(id);
}

export async function createPinFields(pin) {
  return { ...(await hashSecret(pin)), ...NO_PIN_FAILURES, lastSignInDate: null };
}

/**
 * Checks `pin` for the `staff` of `readRecords(transaction)`, and returns the result of
 * `writeChanges(transaction, { ...records, storedPin })`. The check and its count share one
 * transaction, so parallel attempts cannot exceed the limit.
 */
export async function runWithVerifiedPin(pin, { readRecords, writeChanges }) {
  // The transaction returns its error, because throwing would roll back the count.
  const { error, result } = await firestore.runTransaction(async (transaction) => {
    const records = await readRecords(transaction);
    const reference = getPinReference(records.staff);
    const storedPin = toRecord(await transaction.get(reference));
    if (!storedPin) throw new DomainError("pin/unavailable", `staff ${reference.id} has no PIN`);

    const now = new Date();
    if (isPinLocked(storedPin, now)) return { error: createPinError(storedPin, now) };
    if (!(await matchesHash(pin, storedPin))) {
      const failures = addPinFailure(storedPin, now);
      transaction.update(reference, failures);
      return { error: createPinError(failures, now) };
    }
    transaction.update(reference, NO_PIN_FAILURES);
    return { result: await writeChanges(transaction, { ...records, storedPin }) };
  });
  if (error) throw error;
  return result;
}
