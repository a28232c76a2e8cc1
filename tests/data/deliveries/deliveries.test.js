import {
  assignDelivery,
  cancelDelivery,
  createOrderDeliveries,
  queryBranchDeliveries,
  setDeliveryDestination,
  setDeliveryStatus,
} from "../../../data/deliveries/deliveries.js";
import { createPositionPublisher } from "../../../data/deliveries/drivers.js";
import { createTestBusiness } from "../../support/business.js";
import { addDelivery, ADDRESS, completeDelivery } from "../../support/deliveries.js";
import { listFieldValues } from "../../support/queries.js";

const PICKUP_REQUEST = { pickup: true, dropoff: false, address: ADDRESS };

let business;
let cashier;
let driver;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  driver = await business.addStaff("driver");
});

afterEach(() => jest.restoreAllMocks());

function readDelivery(deliveryId) {
  return business.read(`deliveries/${deliveryId}`);
}

test("a repeated request keeps the assigned delivery", async () => {
  const { orderId, deliveryId } = await addDelivery(cashier, { driver });

  await createOrderDeliveries(cashier, { orderId, request: PICKUP_REQUEST });

  expect(await readDelivery(deliveryId)).toMatchObject({ status: "assigned", balanceIdr: 24500 });
});

test("a repeated request with another address is refused", async () => {
  const { orderId } = await addDelivery(cashier);
  const request = { ...PICKUP_REQUEST, address: "Jl. Baru 1" };

  await expect(createOrderDeliveries(cashier, { orderId, request })).rejects.toMatchObject({
    code: "save/input-changed",
  });
});

test("cancelling an order's only delivery clears its flag", async () => {
  const delivery = await addDelivery(cashier);

  await cancelDelivery(cashier, delivery);

  expect(await business.read(`orders/${delivery.orderId}`)).toMatchObject({ delivery: false });
});

test("a cancelled delivery can be requested again", async () => {
  const delivery = await addDelivery(cashier, { driver });
  await cancelDelivery(cashier, delivery);

  await createOrderDeliveries(cashier, { orderId: delivery.orderId, request: PICKUP_REQUEST });

  expect(await readDelivery(delivery.deliveryId)).toMatchObject({
    status: "unassigned",
    driverId: null,
  });
});

test("a cashier corrects the destination", async () => {
  const { deliveryId } = await addDelivery(cashier, { driver });

  await setDeliveryDestination(cashier, {
    deliveryId,
    address: "Jl. Baru 1",
    coordinates: { lat: -6.2, lng: 106.8 },
  });

  expect(await readDelivery(deliveryId)).toMatchObject({ address: "Jl. Baru 1", lat: -6.2 });
});

test("a failed delivery can be assigned to the same driver again", async () => {
  const { deliveryId } = await addDelivery(cashier, { driver });
  await setDeliveryStatus(driver, { deliveryId, status: "failed", reason: "Rumah kosong" });

  await assignDelivery(cashier, { deliveryId, driver: driver.staff });

  expect(await readDelivery(deliveryId)).toMatchObject({ status: "assigned", failureReason: null });
});

test("reassigning a delivery that is en route restarts it for the new driver", async () => {
  const { deliveryId } = await addDelivery(cashier, { driver });
  const otherDriver = await business.addStaff("driver", { name: "Rudi" });
  await setDeliveryStatus(driver, { deliveryId, status: "en_route" });

  await assignDelivery(cashier, { deliveryId, driver: otherDriver.staff });

  expect(await readDelivery(deliveryId)).toMatchObject({ status: "assigned", driverName: "Rudi" });
});

test("a drop-off cannot depart before its order is ready", async () => {
  const { deliveryId } = await addDelivery(cashier, { kind: "dropoff", driver });

  await expect(setDeliveryStatus(driver, { deliveryId, status: "en_route" })).rejects.toMatchObject(
    { code: "delivery/order-not-ready" },
  );
});

describe("with an assigned, an unassigned and a finished delivery", () => {
  let owner;
  let assigned;
  let unassigned;
  let finished;

  beforeAll(async () => {
    const isolatedBusiness = await createTestBusiness();
    const assignee = await isolatedBusiness.addStaff("driver");
    ({ owner } = isolatedBusiness);
    assigned = await addDelivery(owner, { driver: assignee });
    unassigned = await addDelivery(owner);
    finished = await addDelivery(owner, { driver: assignee });
    await completeDelivery(assignee, finished.deliveryId);
  });

  test.each([null, "tebet"])(
    "the open list of branch %s starts with the unassigned one",
    async (branchId) => {
      const ids = await listFieldValues(
        queryBranchDeliveries(owner, { branchId, isOpen: true }),
        "orderId",
      );

      expect(ids).toEqual([unassigned.orderId, assigned.orderId]);
    },
  );

  test.each([null, "tebet"])(
    "the history of branch %s holds the finished one",
    async (branchId) => {
      const ids = await listFieldValues(
        queryBranchDeliveries(owner, { branchId, isOpen: false }),
        "orderId",
      );

      expect(ids).toEqual([finished.orderId]);
    },
  );

  test("the finished one cannot be cancelled", async () => {
    await expect(cancelDelivery(owner, finished)).rejects.toMatchObject({
      code: "delivery/status-changed",
    });
  });
});

describe("position publisher", () => {
  test.each([
    [14_999, 1],
    [15_000, 2],
    [-60_000, 2],
  ])("%i ms after a write, the stored lat is %i", async (elapsedMs, expectedLat) => {
    const publisher = createPositionPublisher(driver);
    const startedAtMs = Date.now();
    const clock = jest.spyOn(Date, "now").mockReturnValue(startedAtMs);
    await publisher.publishPosition({ lat: 1, lng: 1 });

    clock.mockReturnValue(startedAtMs + elapsedMs);
    await publisher.publishPosition({ lat: 2, lng: 2 });

    expect(await business.list("driverPositions")).toMatchObject([{ lat: expectedLat }]);
  });

  test("a pending write does not restore a removed position", async () => {
    const publisher = createPositionPublisher(driver);

    await Promise.all([publisher.publishPosition({ lat: 1, lng: 1 }), publisher.removePosition()]);

    expect(await business.list("driverPositions")).toEqual([]);
  });
});
