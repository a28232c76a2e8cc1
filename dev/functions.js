// The server's entry point on the emulators.
import { firestore } from "../functions/src/shared/firebase.js";
import { retryClosedTransactions } from "./retryClosedTransactions.js";

retryClosedTransactions(firestore);

export * from "../functions/src/index.js";
