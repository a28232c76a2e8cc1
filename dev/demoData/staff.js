import { DAY_MS, HOUR_MS } from "../../domain/duration.js";
import { INITIAL_SIGN_IN_FIELDS } from "../../domain/staff/signIn.js";
import { createStaffStamp } from "../../domain/stamp.js";
import { firestore } from "../../functions/src/shared/firebase.js";
import { createPinFields } from "../../functions/src/staff/pins.js";
import { hashSecret } from "../../functions/src/staff/secretHashes.js";
import { DEMO_LOGINS, DEMO_PASSWORD, DEMO_PIN } from "../demoLogins.js";
import { addTime, writeBusinessDocuments, writeDocuments } from "./support.js";

const BUSINESS_ID = "melati";
const PIN_LOGINS = DEMO_LOGINS.filter(
  ({ staff }) => staff.businessId === BUSINESS_ID && staff.role !== "owner",
);
const PIN_ONLY_STAFF = {
  ...INITIAL_SIGN_IN_FIELDS,
  userId: "ironer",
  businessId: BUSINESS_ID,
  branchId: "tebet",
  role: "operator",
  name: "Wati Ningsih",
  email: null,
  active: true,
  hasPin: true,
};

function createDepokDevice(now) {
  const cashier = PIN_LOGINS.find(({ id }) => id === "cashier-depok");
  return {
    name: "HP kasir Depok",
    branchId: "depok",
    idleMinutes: 5,
    lastSignIn: createStaffStamp(cashier, addTime(now, -HOUR_MS)),
    createdById: "owner",
    createdAt: addTime(now, -30 * DAY_MS),
  };
}

/** Gives Melati's staff DEMO_PIN, and adds an operator without an email and a shared device. */
export async function seedStaff({ now }) {
  const pinFields = await createPinFields(DEMO_PIN);
  const { userId } = PIN_ONLY_STAFF;

  await writeDocuments([[`users/${userId}`, { businessId: BUSINESS_ID }]]);
  await writeBusinessDocuments(BUSINESS_ID, [
    [`staff/${userId}`, { ...PIN_ONLY_STAFF, createdAt: addTime(now, -60 * DAY_MS) }],
    [`staffPins/${userId}`, pinFields],
    ...PIN_LOGINS.map(({ id }) => [`staffPins/${id}`, pinFields]),
    ["sharedDevices/depok", createDepokDevice(now)],
    ["sharedDeviceSecrets/depok", await hashSecret(DEMO_PASSWORD)],
  ]);
  await Promise.all(
    PIN_LOGINS.map(({ id }) =>
      firestore.doc(`businesses/${BUSINESS_ID}/staff/${id}`).update({ hasPin: true }),
    ),
  );
}
