import { getDocsFromServer } from "firebase/firestore";

/** Runs `recordQuery`, and returns `fieldName` of each matching document. */
export async function listFieldValues(recordQuery, fieldName) {
  const snapshot = await getDocsFromServer(recordQuery);
  return snapshot.docs.map((document) => document.get(fieldName));
}
