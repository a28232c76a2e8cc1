import { migrateDump, readDump } from "../../support/format1Dump.js";

const BUSINESS_PATH = "businesses/melati";

/** Returns a reader of the migrated dump, after `changesByPath` were applied to format 1. */
async function migrateWith(changesByPath = {}) {
  const dump = readDump();
  for (const [path, changes] of Object.entries(changesByPath)) {
    dump.set(`${BUSINESS_PATH}/${path}`, { ...dump.get(`${BUSINESS_PATH}/${path}`), ...changes });
  }
  const { readRecord } = await migrateDump(dump);
  return (path) => readRecord(`${BUSINESS_PATH}/${path}`);
}

test("orders, customers and complaints get the new fields", async () => {
  const read = await migrateWith();

  expect(read("orders/order-ready-unpaid")).toMatchObject({
    isUnweighed: false,
    driverHeldIdr: 0,
    rewashOf: null,
    hasOpenDelivery: true,
  });
  expect(read("orders/order-delivered").hasOpenDelivery).toBe(false);
  expect(read("customers/rina").lastDestination).toBeNull();
  expect(read("complaints/complaint-resolved")).toMatchObject({
    rewashOrder: null,
    previousRounds: [],
  });
});

test("a failure becomes an attempt", async () => {
  const delivery = (await migrateWith())("deliveries/order-uncollected-dropoff");

  expect(delivery).not.toHaveProperty("failureReason");
  expect(delivery).toMatchObject({
    attempts: [
      { driverId: "driver-2", outcome: "failed", reason: "Rumah kosong, telepon tidak diangkat" },
    ],
    attemptDriverIds: ["driver-2"],
    heldIdr: 0,
    slot: null,
  });
});

test("a delivery and a complaint return to their order's origin", async () => {
  const read = await migrateWith({
    "orders/order-uncollected": { branchId: "depok" },
    "deliveries/order-uncollected-dropoff": { branchId: "depok" },
    "complaints/complaint-open": { branchId: "depok" },
  });

  expect(read("deliveries/order-uncollected-dropoff")).toMatchObject({
    branchId: "tebet",
    orderBranchId: "depok",
  });
  expect(read("complaints/complaint-open").branchId).toBe("tebet");
});

test("a driver who was handed a delivered order's bag is en route", async () => {
  const read = await migrateWith({ "deliveries/order-delivered-dropoff": { status: "assigned" } });

  expect(read("deliveries/order-delivered-dropoff").status).toBe("en_route");
});
