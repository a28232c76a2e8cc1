import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { FUNCTIONS_REGION } from "../domain/region.js";

/** Returns `{ auth, firestore, functions }`. `persistence` stores the sign-in across restarts. */
export function createFirebase({ options, persistence, appName }) {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
