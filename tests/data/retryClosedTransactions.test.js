import { retryClosedTransactions } from "../../dev/retryClosedTransactions.js";

function createFirestoreFailingOnce(message) {
  const runTransaction = jest.fn().mockRejectedValueOnce(new Error(message)).mockResolvedValue(7);
  const firestore = { runTransaction };
  retryClosedTransactions(firestore);
  return firestore;
}

test("retries a transaction that the emulator closed", async () => {
  const firestore = createFirestoreFailingOnce(
    "3 INVALID_ARGUMENT: Transaction is invalid or closed.",
  );

  await expect(firestore.runTransaction()).resolves.toBe(7);
});

test("does not retry another error", async () => {
  const firestore = createFirestoreFailingOnce("3 INVALID_ARGUMENT: Document is too large.");

  await expect(firestore.runTransaction()).rejects.toThrow("Document is too large");
});
