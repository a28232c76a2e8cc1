import { signInWithCustomToken } from "firebase/auth";
import { orderBy, query } from "firebase/firestore";
import { callOperation } from "../callOperation.js";
import { getBusinessCollection } from "../references.js";

export function querySharedDevices(client) {
  return query(getBusinessCollection(client, "sharedDevices"), orderBy("createdAt"));
}

export function registerSharedDevice(client, input) {
  return callOperation(client, "staff", "registerSharedDevice", input);
}

export function updateSharedDevice(client, input) {
  return callOperation(client, "staff", "updateSharedDevice", input);
}

export function revokeSharedDevice(client, input) {
  return callOperation(client, "staff", "revokeSharedDevice", input);
}

export function getDeviceRoster(client, input) {
  return callOperation(client, "staff", "getDeviceRoster", input);
}

/** `input` is `{ credential, staffId, pin }`. Returns `{ isFirstOfDay }`. */
export async function signInWithPin(client, input) {
  const { customToken, isFirstOfDay } = await callOperation(
    client,
    "staff",
    "signInWithPin",
    input,
  );
  await signInWithCustomToken(client.auth, customToken);
  return { isFirstOfDay };
}
