import { FUNCTIONS_REGION } from "../domain/region.js";

export const EMULATOR_PROJECT_ID = "demo-lipat";
/**
 * More projects in the same emulator, with the rules and no Firestore triggers. Tests are spread
 * over several, because the emulator scans all of a project's documents, even deleted ones, for
 * each query.
 */
export const TRIGGERLESS_PROJECT_IDS = Array.from(
  { length: 16 },
  (_, index) => `demo-lipat-triggerless-${index}`,
);

export const DEFAULT_PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400 };

export function getFunctionsBaseUrl(host, ports) {
  return `http://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
