import { runTransaction } from "firebase/firestore";
import { toRecord } from "../domain/record.js";

const MAX_ATTEMPT_COUNT = 16;
const BACKOFF_STEP_MS = 60;
// Rules compare a commit with the current documents, so a lost race can also be
// "permission-denied", which the SDK never retries.
const CONFLICT_CODES = ["permission-denied", "failed-precondition", "aborted", "already-exists"];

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

/**
 * Runs every client write. Reads `references` (name to reference or null) in one round trip,
 * calls `write(transaction, records)`, commits in a second one, and returns `write`'s result.
 * Unlike `setDoc`, a transaction fails while offline and never commits later.
 */
export async function runSave(client, references, write) {
  let deniedState = null;

  for (let attemptNumber = 1; ; attemptNumber += 1) {
    let readState = null;
    try {
      return await runTransaction(
        client.firestore,
        async (transaction) => {
          const records = await readRecords(transaction, references);
          readState = JSON.stringify(records);
          return write(transaction, records);
        },
        { maxAttempts: 1 },
      );
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code) || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
      if (error.code === "permission-denied") {
        // A denied read, or a second denial with unchanged records, is a refusal and not a race.
        if (readState === null || readState === deniedState) throw error;
        deniedState = readState;
      }
      await waitForBackoff(attemptNumber);
    }
  }
}
