// Reads and writes that bypass the rules.
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  writeBatch,
} from "firebase/firestore";
import { toRecord } from "../../domain/record.js";
import { createTestFirebase } from "./clients.js";

let adminFirestore;

export function getAdminFirestore() {
  adminFirestore ??= createTestFirebase({ mockUserToken: "owner" }).firestore;
  return adminFirestore;
}

/** Merges each entry of `fieldsByPath` into its document. */
export async function seedDocuments(fieldsByPath) {
  const batch = writeBatch(getAdminFirestore());
  for (const [path, fields] of Object.entries(fieldsByPath)) {
    batch.set(doc(getAdminFirestore(), path), fields, { merge: true });
  }
  await batch.commit();
}

export async function readDocument(path) {
  return toRecord(await getDocFromServer(doc(getAdminFirestore(), path)));
}

export async function readCollection(path) {
  return (await getDocsFromServer(collection(getAdminFirestore(), path))).docs.map(toRecord);
}
