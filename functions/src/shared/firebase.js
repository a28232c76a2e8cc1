import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/v2/options";
import { FUNCTIONS_REGION } from "../../../domain/region.js";

// Options apply only to functions defined afterwards, so every function imports this module.
setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });

export const app = initializeApp();
export const firestore = getFirestore(app);

export function getBusinessReference(businessId) {
  return firestore.doc(`businesses/${businessId}`);
}
