import { addStaff } from "../../data/staff/staff.js";
import { registerSharedDevice, signInWithPin } from "../../data/staff/sharedDevices.js";
import { createId, createTestFirebase } from "./clients.js";
import { waitUntil } from "./waitUntil.js";

export const TEST_PIN = "482916";

/** Returns the credential of a new shared device, in Tebet by default. */
export function registerTestDevice(business, fields) {
  const defaults = { deviceId: createId(), name: "HP kasir", branchId: "tebet", idleMinutes: 5 };
  return registerSharedDevice(business.owner, { ...defaults, ...fields });
}

/** Adds Wati, a cashier in Tebet with TEST_PIN and no email, and returns her id. */
export async function addPinStaff(business, fields) {
  const defaults = {
    requestId: createId(),
    name: "Wati",
    role: "cashier",
    branchId: "tebet",
    pin: TEST_PIN,
  };
  return (await addStaff(business.owner, { ...defaults, ...fields })).staffId;
}

/** Returns the client of a PIN sign-in. */
export async function createPinClient(credential, staffId, pin = TEST_PIN) {
  const firebase = createTestFirebase();
  await signInWithPin(firebase, { credential, staffId, pin });
  const { businessId, deviceId, signInId } = (await firebase.auth.currentUser.getIdTokenResult())
    .claims;
  return { ...firebase, userId: staffId, businessId, pinClaims: { deviceId, signInId } };
}

/** `auth_time` is in whole seconds, so two sign-ins differ only once the second has changed. */
export async function waitForLaterAuthTime({ auth }) {
  const { claims } = await auth.currentUser.getIdTokenResult();
  await waitUntil(() => expect(Date.now() / 1000).toBeGreaterThanOrEqual(claims.auth_time + 1));
}
