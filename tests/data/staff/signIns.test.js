import { EmailAuthProvider, linkWithCredential, signInWithCustomToken } from "firebase/auth";
import { changePassword, endOtherSignIns } from "../../../data/account/auth.js";
import { callOperation } from "../../../data/callOperation.js";
import { revokeSharedDevice } from "../../../data/staff/sharedDevices.js";
import { changePin, setStaffPin, updateProfile, updateStaff } from "../../../data/staff/staff.js";
import { createTestBusiness } from "../../support/business.js";
import {
  createId,
  createSecondClient,
  createTestFirebase,
  TEST_PASSWORD,
} from "../../support/clients.js";
import { expectRejection } from "../../support/errors.js";
import { expectAllowed, expectDenied, getAs, listAs } from "../../support/rules.js";
import {
  addPinStaff,
  createPinClient,
  registerTestDevice,
  TEST_PIN,
  waitForLaterAuthTime,
} from "../../support/sharedDevices.js";

const CASHIER_ACCESS = { role: "cashier", branchId: "tebet", active: true };
const NEW_PIN = "730551";

let business;
let credential;
let staffId;
let pinClient;

beforeEach(async () => {
  business = await createTestBusiness({ usesAuth: true });
  credential = await registerTestDevice(business);
  staffId = await addPinStaff(business);
  pinClient = await createPinClient(credential, staffId);
});

function changeAccess(client, changes) {
  return updateStaff(client, {
    staffId,
    expectedAccess: CASHIER_ACCESS,
    ...CASHIER_ACCESS,
    ...changes,
  });
}

async function expectValidSignIn(client) {
  await expectAllowed(getAs(client, business.path));
  await expectAllowed(updateProfile(client, { name: "Wati Ningsih" }));
}

/** Expects both the rules and the operations to reject `client`. */
async function expectEndedSignIn(client, code = "access/pin-sign-in-ended") {
  await expectDenied(getAs(client, business.path));
  await expectDenied(listAs(client, `${business.path}/customers`));
  await expectDenied(listAs(client, "courses"));
  await expectRejection(updateProfile(client, { name: "Wati Ningsih" }), code);
}

async function addCashierWithBothSignIns() {
  const emailClient = await business.addStaff("cashier");
  await setStaffPin(business.owner, { staffId: emailClient.userId, pin: TEST_PIN });
  return { emailClient, pinClient: await createPinClient(credential, emailClient.userId) };
}

describe("a PIN sign-in", () => {
  test("acts as its staff member", async () => {
    await expectValidSignIn(pinClient);
  });

  test("cannot list the shared devices", async () => {
    await expectDenied(listAs(pinClient, `${business.path}/sharedDevices`));
  });

  test.each([
    ["change a role", () => changeAccess(pinClient, { role: "owner" })],
    ["reset a PIN", () => setStaffPin(pinClient, { staffId, pin: NEW_PIN })],
    ["register a device", () => registerTestDevice({ owner: pinClient })],
    ["add staff", () => addPinStaff({ owner: pinClient })],
  ])("cannot %s", async (_, sendRequest) => {
    await expectRejection(sendRequest(), "access/role");
  });

  test("is rejected for an owner's record that still lists its device", async () => {
    await business.seed(`staff/${staffId}`, { role: "owner" });

    await expectEndedSignIn(pinClient);
  });

  test.each([
    ["account", "createBusiness"],
    ["account", "deleteAccount"],
    ["account", "endOtherSignIns"],
    ["staff", "leaveBusiness"],
    ["staff", "redeemInvite"],
  ])("cannot call %s.%s", async (area, operation) => {
    await expectRejection(callOperation(pinClient, area, operation), "access/email-required");
  });

  test("gains no email sign-in by linking an email through Auth", async () => {
    const email = `${createId()}@lipat.test`;
    await linkWithCredential(
      pinClient.auth.currentUser,
      EmailAuthProvider.credential(email, TEST_PASSWORD),
    );

    await expectEndedSignIn(await createSecondClient({ email }), "access/pin-required");
  });
});

test("revoking a device ends only the sign-ins on it", async () => {
  const otherClient = await createPinClient(await registerTestDevice(business), staffId);

  await revokeSharedDevice(business.owner, { deviceId: credential.deviceId });

  await expectEndedSignIn(pinClient);
  await expectValidSignIn(otherClient);
});

test("a PIN reset ends a sign-in, also once the new PIN is used on that device", async () => {
  await setStaffPin(business.owner, { staffId, pin: NEW_PIN });
  await expectEndedSignIn(pinClient);

  await expectValidSignIn(await createPinClient(credential, staffId, NEW_PIN));
  await expectEndedSignIn(pinClient);
});

test("a custom token from before a PIN reset gives no access", async () => {
  const client = createTestFirebase();
  const input = { credential, staffId, pin: TEST_PIN };
  const { customToken } = await callOperation(client, "staff", "signInWithPin", input);
  await setStaffPin(business.owner, { staffId, pin: NEW_PIN });

  await signInWithCustomToken(client.auth, customToken);

  await expectEndedSignIn(client);
});

test("changing one's own PIN ends only the sign-ins on other devices", async () => {
  const otherClient = await createPinClient(await registerTestDevice(business), staffId);

  await changePin(pinClient, { pin: TEST_PIN, newPin: NEW_PIN });

  await expectValidSignIn(pinClient);
  await expectEndedSignIn(otherClient);
});

test.each([
  [{ branchId: "depok" }, "access/pin-sign-in-ended"],
  [{ active: false }, "access/deactivated"],
])("the access change %j ends a PIN sign-in", async (changes, code) => {
  await changeAccess(business.owner, changes);

  await expectEndedSignIn(pinClient, code);
});

describe("promotion to owner", () => {
  test("is rejected for staff without an email", async () => {
    await expectRejection(
      changeAccess(business.owner, { role: "owner" }),
      "staff/owner-needs-email",
    );
  });

  test("removes the PIN and ends its sign-in", async () => {
    const cashier = await addCashierWithBothSignIns();
    const { userId } = cashier.emailClient;

    await changeAccess(business.owner, { staffId: userId, role: "owner" });

    await expectEndedSignIn(cashier.pinClient);
    await expectValidSignIn(cashier.emailClient);
    expect(await business.read(`staffPins/${userId}`)).toBeNull();
  });
});

test("a password change ends only the other email sign-ins", async () => {
  const cashier = await addCashierWithBothSignIns();
  const secondClient = await createSecondClient(cashier.emailClient);
  await waitForLaterAuthTime(secondClient);

  await changePassword(cashier.emailClient, {
    password: TEST_PASSWORD,
    newPassword: "another-password",
  });

  await expectEndedSignIn(secondClient, "access/password-changed");
  await expectRejection(endOtherSignIns(secondClient), "access/password-changed");
  await expectValidSignIn(cashier.emailClient);
  await expectValidSignIn(cashier.pinClient);
});
