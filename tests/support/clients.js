import { randomUUID } from "node:crypto";
import { env } from "node:process";
import { deleteApp } from "firebase/app";
import { signInUser } from "../../data/account/auth.js";
import { createEmulatorFirebase } from "../../dev/createEmulatorFirebase.js";
import { EMULATOR_PROJECT_ID } from "../../dev/emulatorConfig.js";

export const TEST_PASSWORD = "test-password";

const openApps = [];
const authUserRequestsById = {};

export function createId() {
  return randomUUID().replaceAll("-", "").slice(0, 20);
}

/** Returns a signed-out `{ auth, firestore, functions }` that acts as one device. */
export function createTestFirebase({
  mockUserToken,
  address = JSON.parse(env.EXPO_PUBLIC_EMULATORS),
} = {}) {
  const firebase = createEmulatorFirebase(address, {
    projectId: env.GCLOUD_PROJECT,
    appName: createId(),
    mockUserToken,
  });
  openApps.push(firebase.auth.app);
  return firebase;
}

/** Uses the Auth emulator's admin API, because no client can set `emailVerified`. */
async function createAuthUser({ host, port }, fields) {
  const path = `identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts`;
  const response = await fetch(`http://${host}:${port}/${path}`, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify(fields),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`POST /${path} failed: ${body}`);
}

/** Registers a user who has no business, and returns their client. */
export async function createUserClient({ isEmailVerified = true } = {}) {
  const firebase = createTestFirebase();
  const login = { email: `${createId()}@lipat.test`, password: TEST_PASSWORD };
  await createAuthUser(firebase.auth.emulatorConfig, { ...login, emailVerified: isEmailVerified });
  const { user } = await signInUser(firebase, login);
  return { ...firebase, userId: user.uid, email: login.email, isEmailVerified };
}

/** Like createUserClient, without its three Auth requests. Only Firestore accepts its token. */
export function createMockUserClient({ isEmailVerified }) {
  const userId = createId();
  const email = `${userId}@lipat.test`;
  const mockUserToken = {
    sub: userId,
    email,
    email_verified: isEmailVerified,
    auth_time: Math.floor(Date.now() / 1000),
    firebase: { sign_in_provider: "password" },
  };
  const firebase = createTestFirebase({ mockUserToken });
  return { ...firebase, userId, email, isEmailVerified, mockUserToken };
}

function registerMockUser({ auth, userId, email, isEmailVerified }) {
  const fields = {
    localId: userId,
    email,
    password: TEST_PASSWORD,
    emailVerified: isEmailVerified,
  };
  return (authUserRequestsById[userId] ??= createAuthUser(auth.emulatorConfig, fields));
}

/** Signs `client`'s user in on another device. `options` go to createTestFirebase. */
export async function createSecondClient({ mockUserToken, ...client }, options) {
  if (mockUserToken) await registerMockUser(client);
  const firebase = createTestFirebase(options);
  await signInUser(firebase, { email: client.email, password: TEST_PASSWORD });
  return { ...client, ...firebase };
}

export async function closeClients() {
  await Promise.all(openApps.splice(0).map(deleteApp));
}
