import { getAuth } from "firebase-admin/auth";
import {
  createDeliveryFields,
  createStatusFields,
  getDeliveryId,
} from "../../domain/deliveries/delivery.js";
import { DAY_MS, MINUTE_MS } from "../../domain/duration.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { INITIAL_SIGN_IN_FIELDS } from "../../domain/staff/signIn.js";
import { firestore } from "../../functions/src/shared/firebase.js";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../demoLogins.js";
import { BUSINESSES } from "./catalog.js";
import { addTime, writeDocuments } from "./support.js";

const [{ id: businessId, branches }] = BUSINESSES;
const [BRANCH] = branches;
const BUSINESS_PATH = `businesses/${businessId}`;
const FIRST_DRIVER = DEMO_LOGINS.find(({ id }) => id === "driver");
const SECOND_DRIVER = { id: "driver-2", name: "Rudi Hartono", email: "driver-2@lipat.test" };
const FIXED_ORDER_PREFIX = "order-";

/** `offset` is from the branch, in thousandths of a degree. */
const DELIVERY_PLANS = [
  {
    orderId: "order-ready-unpaid",
    kind: "dropoff",
    status: "en_route",
    driver: FIRST_DRIVER,
    offset: [5, 6],
    note: "Pagar hijau, sebelah warung",
  },
  { kind: "pickup", status: "unassigned", offset: [5, -6], note: "Setelah jam 4 sore" },
  { kind: "pickup", status: "assigned", driver: FIRST_DRIVER, offset: [-6, 5] },
  { kind: "pickup", status: "done", driver: FIRST_DRIVER, offset: [2, -3] },
  { kind: "dropoff", status: "assigned", driver: FIRST_DRIVER, offset: [-1, 7] },
  {
    orderId: "order-uncollected",
    kind: "dropoff",
    status: "failed",
    driver: SECOND_DRIVER,
    offset: [-1, -7],
    failureReason: "Rumah kosong, telepon tidak diangkat",
  },
  {
    orderId: "order-delivered",
    kind: "dropoff",
    status: "done",
    driver: FIRST_DRIVER,
    offset: [4, 2],
  },
];

function getOffsetCoordinates([latOffset, lngOffset]) {
  return { lat: BRANCH.lat + latOffset / 1000, lng: BRANCH.lng + lngOffset / 1000 };
}

function createDeliveryEntry(
  { order, kind, status, driver, offset, note = "", failureReason = null },
  { now, customers },
) {
  const customer = customers.find(({ id }) => id === order.customerId);
  const address = customer.address || "Jl. Tebet Utara No. 12";
  const destination = { address, note, coordinates: getOffsetCoordinates(offset) };
  return [
    `${BUSINESS_PATH}/deliveries/${getDeliveryId(order.id, kind)}`,
    {
      ...createDeliveryFields({ order, kind, destination, createdAt: order.createdAt }),
      ...createStatusFields(status, order.timeline.delivered?.at ?? addTime(now, -5 * MINUTE_MS)),
      ...(driver && { driverId: driver.id, driverName: driver.name }),
      failureReason,
    },
  ];
}

function createPositionEntry({ id }, offset, at) {
  return [
    `${BUSINESS_PATH}/driverPositions/${id}`,
    { driverId: id, ...getOffsetCoordinates(offset), at },
  ];
}

async function seedSecondDriver(now) {
  const { id, name, email } = SECOND_DRIVER;
  const createdAt = addTime(now, -90 * DAY_MS);
  await getAuth().createUser({ uid: id, email, password: DEMO_PASSWORD });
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

export async function seedDeliveries(context) {
  const { now, orders } = context;
  const ordersInProgress = orders.filter(
    ({ id, branchId, status }) =>
      branchId === BRANCH.id &&
      IN_PROGRESS_STATUSES.includes(status) &&
      !id.startsWith(FIXED_ORDER_PREFIX),
  );
  const plans = DELIVERY_PLANS.map((plan) => ({
    ...plan,
    order: orders.find(({ id }) => id === plan.orderId) ?? ordersInProgress.pop(),
  })).filter((plan) => plan.order);

  await seedSecondDriver(now);
  await writeDocuments([
    ...plans.map((plan) => createDeliveryEntry(plan, context)),
    createPositionEntry(FIRST_DRIVER, [4, 0.5], now),
    createPositionEntry(SECOND_DRIVER, [-6, -3], addTime(now, -12 * MINUTE_MS)),
  ]);
  await Promise.all(
    plans.map(({ order }) =>
      firestore.doc(`${BUSINESS_PATH}/orders/${order.id}`).update({ delivery: true }),
    ),
  );
}
