import { getAuth } from "firebase-admin/auth";
import { DAY_MS, MINUTE_MS } from "../../domain/duration.js";
import { INITIAL_SIGN_IN_FIELDS } from "../../domain/staff/signIn.js";
import { DEMO_PASSWORD } from "../demoLogins.js";
import { BUSINESSES } from "./catalog.js";
import { FIRST_DRIVER, getOffsetCoordinates, SECOND_DRIVER } from "./deliveryHistory.js";
import { addTime, writeDocuments } from "./support.js";

const [{ id: businessId, branches }] = BUSINESSES;
const [BRANCH] = branches;
const BUSINESS_PATH = `businesses/${businessId}`;

function createPositionEntry({ id }, offset, at) {
  return [
    `${BUSINESS_PATH}/driverPositions/${id}`,
    { driverId: id, ...getOffsetCoordinates(BRANCH, offset), at },
  ];
}

async function seedSecondDriver(now) {
  const { id, name, email } = SECOND_DRIVER;
  const createdAt = addTime(now, -90 * DAY_MS);
  await getAuth().createUser({ uid: id, email, emailVerified: true, password: DEMO_PASSWORD });
  await writeDocuments([
    [`users/${id}`, { businessId }],
    [
      `${BUSINESS_PATH}/staff/${id}`,
      {
        ...FIRST_DRIVER.staff,
        ...INITIAL_SIGN_IN_FIELDS,
        userId: id,
        name,
        email,
        active: true,
        createdAt,
      },
    ],
  ]);
}

/** Adds a second driver, and both drivers' positions. The deliveries are part of the trading history. */
export async function seedDeliveries({ now }) {
  await seedSecondDriver(now);
  await writeDocuments([
    createPositionEntry(FIRST_DRIVER, [4, 0.5], now),
    createPositionEntry(SECOND_DRIVER, [-6, -3], addTime(now, -12 * MINUTE_MS)),
  ]);
}
