// Reads and writes that bypass the rules.
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  runTransaction,
} from "firebase/firestore";
import { toRecord } from "../../domain/record.js";
import { createTestFirebase } from "./clients.js";

let adminFirestore;

export function getAdminFirestore() {
  adminFirestore ??= createTestFirebase({ mockUserToken: "owner" }).firestore;
  return adminFirestore;
}

/** Merges each entry of `fieldsByPath` into its document. */
export function seedDocuments(fieldsByPath) {
  // Unlike a batch, a transaction skips the SDK's local cache.
  return runTransaction(getAdminFirestore(), async (transaction) => {
    for (const [path, fields] of Object.entries(fieldsByPath)) {
      transaction.set(doc(getAdminFirestore(), path), fields, { merge: true });
    }
  });
}

export async function readDocument(path) {
  return toRecord(await getDocFromServer(doc(getAdminFirestore(), path)));
}

export async function readCollection(path) {
  return (await getDocsFromServer(collection(getAdminFirestore(), path))).docs.map(toRecord);
}
