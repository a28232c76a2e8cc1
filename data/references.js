// A `client` is `{ auth, firestore, functions, userId, businessId, staff }`.
import { collection, doc } from "firebase/firestore";

export function getBusinessCollection(client, ...segments) {
  return collection(client.firestore, "businesses", client.businessId, ...segments);
}

/** With no `segments`, returns the business document itself. */
export function getBusinessDocument(client, ...segments) {
  return doc(client.firestore, "businesses", client.businessId, ...segments);
}

/** Returns a random document id, without a network request. */
export function createDocumentId(client) {
  return doc(collection(client.firestore, "ids")).id;
}
