import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { FUNCTIONS_REGION } from "../domain/region.js";

/**
 * Returns `{ auth, firestore, functions, webBaseUrl }`. `persistence` stores the sign-in across
 * restarts, and `webBaseUrl` is the public URL of the `web` function.
 */
export function createFirebase({ options, persistence, appName, webBaseUrl }) {
  const app = initializeApp(options, appName);
  // The default cache would keep one user's documents in memory for the next user of the device.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    webBaseUrl,
  };
}
