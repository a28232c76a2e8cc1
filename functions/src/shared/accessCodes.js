import { randomInt } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import { ACCESS_CODE_ALPHABET, ACCESS_CODE_LENGTH } from "../../../domain/accessCode.js";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "./firebase.js";

const MAX_FAILURE_COUNT = 5;
const RATE_LIMIT_WINDOW_MS = 15 * 60 * 1000;

export function generateAccessCode() {
  const characters = Array.from(
    { length: ACCESS_CODE_LENGTH },
    () => ACCESS_CODE_ALPHABET[randomInt(ACCESS_CODE_ALPHABET.length)],
  );
  return characters.join("");
}

/**
 * Returns the record at `codeReference`, or null for an unknown code. Throws once `userId` has
 * tried MAX_FAILURE_COUNT unknown codes in one window. The lookup and the count share a
 * transaction, so parallel requests cannot exceed the limit.
 */
export function lookUpAccessCode(userId, codeReference) {
  const limitReference = firestore.doc(`rateLimits/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(limitReference, codeReference);
    const [rateLimit, codeRecord] = snapshots.map(toRecord);
    const isWindowOpen = rateLimit !== null && rateLimit.expiresAt > new Date();
    if (isWindowOpen && rateLimit.failureCount >= MAX_FAILURE_COUNT) {
      throw new DomainError(
        "code/rate-limited",
        `userId ${userId} tried ${rateLimit.failureCount} unknown codes`,
      );
    }
    if (codeRecord) return codeRecord;
    if (isWindowOpen) {
      transaction.update(limitReference, { failureCount: FieldValue.increment(1) });
    } else {
      const expiresAt = new Date(Date.now() + RATE_LIMIT_WINDOW_MS);
      transaction.set(limitReference, { failureCount: 1, expiresAt });
    }
    return null;
  });
}
