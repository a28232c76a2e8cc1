import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitUntil } from "./waitUntil.js";

export async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("offline:"));
}

/**
 * Waits until the rendered app has cached a result of the subscription `name`. A notification's
 * subscription renders nothing, and announces only the records that follow its first result.
 */
export function waitForSubscription(name) {
  return waitUntil(async () =>
    expect(await listCacheKeys()).toContainEqual(expect.stringContaining(`:${name}:`)),
  );
}
