import { signInWithEmailAndPassword, signOut } from "firebase/auth";

export function signInUser(client, { email, password }) {
  return signInWithEmailAndPassword(client.auth, email, password);
}

export function signOutUser(client) {
  return signOut(client.auth);
}
