import { runTransaction } from "firebase/firestore";
import { toRecord } from "../domain/record.js";

const MAX_ATTEMPT_COUNT = 16;
const BACKOFF_STEP_MS = 60;
// The SDK's requests have no timeout on a phone, and a saving sheet cannot be dismissed.
const ATTEMPT_TIMEOUT_MS = 30_000;
// Rules compare a commit with the current documents, so a lost race can also be
// "permission-denied", which the SDK never retries.
const CONFLICT_CODES = ["permission-denied", "failed-precondition", "aborted", "already-exists"];
const NETWORK_CODES = ["unavailable", "deadline-exceeded", "cancelled", "internal", "unknown"];

async function readRecords(transaction, references) {
  const entries = await Promise.all(
    Object.entries(references).map(async ([name, reference]) => [
      name,
      reference ? toRecord(await transaction.get(reference)) : null,
    ]),
  );
  return Object.fromEntries(entries);
}

function waitForBackoff(attemptNumber) {
  const delayMs = Math.random() * BACKOFF_STEP_MS * attemptNumber;
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function createTimeoutError() {
  const error = new Error(`no response within ${ATTEMPT_TIMEOUT_MS} ms`);
  return Object.assign(error, { code: "unavailable" });
}

async function attemptTransaction(client, update) {
  let isCommitSent = false;
  let timeoutId;
  const timeout = new Promise((_, reject) => {
    timeoutId = setTimeout(() => reject(createTimeoutError()), ATTEMPT_TIMEOUT_MS);
  });

  async function prepareCommit(transaction) {
    // Reads that resolve after the timeout must not lead to a commit.
    const result = await Promise.race([timeout, update(transaction)]);
    isCommitSent = true;
    return result;
  }

  try {
    const commit = runTransaction(client.firestore, prepareCommit, { maxAttempts: 1 });
    return await Promise.race([timeout, commit]);
  } catch (error) {
    if (isCommitSent && NETWORK_CODES.includes(error.code)) error.mayHaveCommitted = true;
    throw error;
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Runs every client write. Reads `references` (name to reference or null) in one round trip,
 * calls `write(transaction, records)`, commits in a second one, and returns `write`'s result.
 * Unlike `setDoc`, a transaction fails while offline and is never queued. An error means that
 * nothing was written, unless it has `mayHaveCommitted`.
 */
export async function runSave(client, references, write) {
  let deniedState = null;
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    let readState = null;
    try {
      return await attemptTransaction(client, async (transaction) => {
        const records = await readRecords(transaction, references);
        readState = JSON.stringify(records);
        return write(transaction, records);
      });
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code) || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
      if (error.code === "permission-denied") {
        // A denied read, or a second denial with unchanged records, is a rejection and not a race.
        if (readState === null || readState === deniedState) throw error;
        deniedState = readState;
      }
      await waitForBackoff(attemptNumber);
    }
  }
}
