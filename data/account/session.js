import { onAuthStateChanged, onIdTokenChanged } from "firebase/auth";
import { doc, limit, orderBy, query } from "firebase/firestore";
import { MAX_BRANCH_COUNT } from "../../domain/branches/branch.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

/** Emits `{ uid, email }`, or null when signed out. */
export function subscribeToUser(auth, onUser) {
  return onAuthStateChanged(auth, (user) => onUser(user && { uid: user.uid, email: user.email }));
}

/** Emits the claims of each ID token, or null when signed out. */
export function subscribeToToken(auth, onToken) {
  return onIdTokenChanged(auth, async (user) => {
    try {
      onToken(user && (await user.getIdTokenResult()).claims);
    } catch (error) {
      // An expired token cannot be refreshed offline. Its later refresh calls this listener again.
      console.warn(`getIdTokenResult failed with code ${error.code}`);
    }
  });
}

export function getUserReference(client) {
  return doc(client.firestore, "users", client.userId);
}

export function getOwnStaffReference(client) {
  return getBusinessDocument(client, "staff", client.userId);
}

export function getBusinessReference(client) {
  return getBusinessDocument(client);
}

export function queryBranches(client) {
  return query(
    getBusinessCollection(client, "branches"),
    orderBy("createdAt"),
    limit(MAX_BRANCH_COUNT),
  );
}
