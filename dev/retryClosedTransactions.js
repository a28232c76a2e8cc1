const MAX_ATTEMPT_COUNT = 5;
const CLOSED_TRANSACTION_PATTERN = /Transaction is invalid or closed/;

/**
 * Makes the Admin SDK's `firestore` retry a transaction that the emulator closed under contention.
 * The emulator reports it as INVALID_ARGUMENT, which the SDK does not retry.
 */
export function retryClosedTransactions(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (...args) => {
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      try {
        return await runTransaction(...args);
      } catch (error) {
        const isClosed = CLOSED_TRANSACTION_PATTERN.test(error.message);
        if (!isClosed || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
