import {
  getDeviceRoster,
  querySharedDevices,
  revokeSharedDevice,
  signInWithPin,
  updateSharedDevice,
} from "../../../data/staff/sharedDevices.js";
import { changePin, setStaffPin } from "../../../data/staff/staff.js";
import { createTestBusiness } from "../../support/business.js";
import { createTestFirebase } from "../../support/clients.js";
import { expectRejection } from "../../support/errors.js";
import { listFieldValues } from "../../support/queries.js";
import {
  addPinStaff,
  createPinClient,
  registerTestDevice,
  TEST_PIN,
} from "../../support/sharedDevices.js";

const WRONG_PIN = "000001";

let business;
let credential;
let staffId;

beforeEach(async () => {
  business = await createTestBusiness();
  credential = await registerTestDevice(business);
  staffId = await addPinStaff(business, { requestId: "request" });
});

function signIn(overrides) {
  return signInWithPin(createTestFirebase(), { credential, staffId, pin: TEST_PIN, ...overrides });
}

describe("addStaff", () => {
  test("a retry returns the same staff member", async () => {
    expect(await addPinStaff(business, { requestId: "request" })).toBe(staffId);
  });

  test.each([
    [{ requestId: "request", pin: WRONG_PIN }, "staff/already-added"],
    [{ name: " wati " }, "staff/name-taken"],
    [{ name: "Budi", role: "owner" }, "pin/owner"],
    [{ name: "Budi", pin: "12345" }, "pin/invalid"],
  ])("rejects %j", async (fields, code) => {
    await expectRejection(addPinStaff(business, fields), code);
  });

  test("stores equal PINs as different hashes, and no secret as text", async () => {
    await addPinStaff(business, { name: "Budi" });

    const [first, second] = await business.list("staffPins");
    expect(first.hash).not.toBe(second.hash);
    expect(Object.values(first)).not.toContain(TEST_PIN);
    expect(JSON.stringify(await business.list("sharedDeviceSecrets"))).not.toContain(
      credential.secret,
    );
  });
});

test("an owner cannot be given a PIN", async () => {
  await expectRejection(
    setStaffPin(business.owner, { staffId: business.owner.userId, pin: TEST_PIN }),
    "pin/owner",
  );
});

test("the roster has the device's settings, and only its branch's staff with a PIN", async () => {
  await business.addStaff("operator");
  await addPinStaff(business, { name: "Dimas", branchId: "depok" });
  await updateSharedDevice(business.owner, {
    deviceId: credential.deviceId,
    name: "HP depan",
    idleMinutes: 15,
  });

  expect(await getDeviceRoster(createTestFirebase(), { credential })).toEqual({
    businessName: "Melati Laundry",
    branchName: "Tebet",
    idleMinutes: 15,
    staff: [{ id: staffId, name: "Wati", role: "cashier" }],
  });
});

describe("signInWithPin", () => {
  test("records the device's last use", async () => {
    await signIn();

    expect(await listFieldValues(querySharedDevices(business.owner), "lastSignIn")).toMatchObject([
      { staffName: "Wati" },
    ]);
  });

  test("marks only the first sign-in of a day", async () => {
    expect([await signIn(), await signIn()]).toEqual([
      { isFirstOfDay: true },
      { isFirstOfDay: false },
    ]);
  });

  test("rejects a PIN without a device", async () => {
    await expectRejection(signIn({ credential: undefined }), "sharedDevice/revoked");
  });

  test("rejects a wrong device secret", async () => {
    await expectRejection(
      signIn({ credential: { ...credential, secret: "wrong" } }),
      "sharedDevice/revoked",
    );
  });

  test("rejects a revoked device", async () => {
    await revokeSharedDevice(business.owner, { deviceId: credential.deviceId });

    await expectRejection(signIn(), "sharedDevice/revoked");
  });

  test("rejects another branch's device", async () => {
    const depokCredential = await registerTestDevice(business, { branchId: "depok" });

    await expectRejection(signIn({ credential: depokCredential }), "pin/unavailable");
  });

  test("rejects another business's device", async () => {
    const otherCredential = await registerTestDevice(await createTestBusiness());

    await expectRejection(signIn({ credential: otherCredential }), "pin/unavailable");
  });

  test("rejects inactive staff", async () => {
    await business.seed(`staff/${staffId}`, { active: false });

    await expectRejection(signIn(), "pin/unavailable");
  });

  test("rejects a removed PIN", async () => {
    await setStaffPin(business.owner, { staffId, pin: null });

    await expectRejection(signIn(), "pin/unavailable");
  });
});

describe("wrong PINs", () => {
  test("seven parallel guesses get four answers before the lock, which blocks the right PIN", async () => {
    const outcomes = await Promise.allSettled(
      [..."1234567"].map((digit) => signIn({ pin: `00000${digit}` })),
    );

    const remainingCounts = outcomes
      .filter(({ reason }) => reason.code === "pin/wrong")
      .map(({ reason }) => reason.details.remainingCount);
    expect(remainingCounts.sort()).toEqual([1, 2, 3, 4]);
    await expect(signIn()).rejects.toMatchObject({ code: "pin/locked", details: { minutes: 15 } });
  });

  test("an expired lock accepts the right PIN, which restarts the count", async () => {
    await business.seed(`staffPins/${staffId}`, { failureCount: 4, lockedUntil: new Date(0) });

    await signIn();

    await expect(signIn({ pin: WRONG_PIN })).rejects.toMatchObject({
      details: { remainingCount: 4 },
    });
  });

  test("a reset removes the lock", async () => {
    await business.seed(`staffPins/${staffId}`, { lockedUntil: new Date("2099-01-01") });

    await setStaffPin(business.owner, { staffId, pin: "730551" });

    expect(await signIn({ pin: "730551" })).toEqual({ isFirstOfDay: true });
  });

  test("a wrong current PIN counts when changing it", async () => {
    const client = await createPinClient(credential, staffId);

    await expectRejection(changePin(client, { pin: WRONG_PIN, newPin: "730551" }), "pin/wrong");

    expect((await business.read(`staffPins/${staffId}`)).failureCount).toBe(1);
  });
});
