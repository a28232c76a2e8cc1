import { FUNCTIONS_REGION } from "../domain/region.js";

export const EMULATOR_PROJECT_ID = "demo-lipat";
/** A second project in the same emulator: it has the rules, and no Firestore triggers. */
export const TRIGGERLESS_PROJECT_ID = "demo-lipat-triggerless";

export const DEFAULT_PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400 };

export function getFunctionsBaseUrl(host, ports) {
  return `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
