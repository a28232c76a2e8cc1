import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebase } from "../data/createFirebase.js";
import { EMULATOR_PROJECT_ID, getFunctionsBaseUrl } from "./emulatorConfig.js";

/** Connects to the emulators at `{ host, ports }`. A `mockUserToken` of "owner" bypasses the rules. */
export function createEmulatorFirebase(
  { host, ports },
  { projectId = EMULATOR_PROJECT_ID, persistence, appName, mockUserToken } = {},
) {
  const firebase = createFirebase({
    options: { projectId, apiKey: "emulator" },
    persistence,
    appName,
    webBaseUrl: `${getFunctionsBaseUrl(host, ports)}/web`,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore, { mockUserToken });
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
