import { execa } from "execa";
import { ROOT_DIRECTORY } from "./paths.js";

// Offline mode skips Expo's account and version requests, so no command needs internet access.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export function runExpo(args, { env, ...options } = {}) {
  return execa("expo", args, {
    preferLocal: true,
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
    env: { ...EXPO_ENVIRONMENT, ...env },
    ...options,
  });
}
