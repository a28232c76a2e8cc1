// Under load the Firestore emulator can end a contended Admin transaction with "Transaction is
// invalid or closed", which the SDK does not retry, and a new listener can miss a concurrent write.
// Jest prints the first failure. Domain, rules and data tests never retry.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
