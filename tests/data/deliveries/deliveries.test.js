import {
  assignDelivery,
  cancelDelivery,
  createOrderDeliveries,
  failDelivery,
  setDeliveryDestination,
  startDelivery,
} from "../../../data/deliveries/commands.js";
import {
  queryBranchDeliveries,
  queryLatestFailedDeliveries,
} from "../../../data/deliveries/queries.js";
import { createTestBusiness } from "../../support/business.js";
import { addDelivery, ADDRESS, finishDelivery } from "../../support/deliveries.js";
import { expectRejection } from "../../support/errors.js";
import { listFieldValues } from "../../support/queries.js";
import { addOrder, confirmHandover } from "../../support/trading.js";

const PICKUP_REQUEST = { pickup: true, dropoff: false, address: ADDRESS };

let business;
let cashier;
let driver;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  driver = await business.addStaff("driver");
});

function readDelivery(deliveryId) {
  return business.read(`deliveries/${deliveryId}`);
}

test("a repeated request keeps the assigned delivery", async () => {
  const { orderId, deliveryId } = await addDelivery(cashier, { driver });

  await createOrderDeliveries(cashier, { orderId, request: PICKUP_REQUEST });

  expect(await readDelivery(deliveryId)).toMatchObject({ status: "assigned", balanceIdr: 24500 });
});

test("a repeated request with another address is rejected", async () => {
  const { orderId } = await addDelivery(cashier);
  const request = { ...PICKUP_REQUEST, address: "Jl. Baru 1" };

  await expect(createOrderDeliveries(cashier, { orderId, request })).rejects.toMatchObject({
    code: "save/input-changed",
  });
});

test("cancelling an order's only delivery clears its flag", async () => {
  const delivery = await addDelivery(cashier);

  await cancelDelivery(cashier, delivery);

  expect(await business.read(`orders/${delivery.orderId}`)).toMatchObject({
    delivery: false,
    hasOpenDelivery: false,
  });
});

test("a cancelled delivery can be requested again, and keeps its attempts", async () => {
  const delivery = await addDelivery(cashier, { driver });
  await cancelDelivery(cashier, delivery);

  await createOrderDeliveries(cashier, { orderId: delivery.orderId, request: PICKUP_REQUEST });

  expect(await readDelivery(delivery.deliveryId)).toMatchObject({
    status: "unassigned",
    driverId: null,
    attempts: [{ driverName: "Agus", outcome: "cancelled" }],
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

test("reassigning a failed delivery keeps the attempt and its reason", async () => {
  const { deliveryId } = await addDelivery(cashier, { driver });
  await failDelivery(driver, { deliveryId, reason: "Rumah kosong" });

  await assignDelivery(cashier, { deliveryId, driverId: driver.userId });

  expect(await readDelivery(deliveryId)).toMatchObject({
    status: "assigned",
    attempts: [{ driverName: "Agus", outcome: "failed", reason: "Rumah kosong" }],
  });
});

test("reassigning a delivery that is en route restarts it for the new driver", async () => {
  const { deliveryId } = await addDelivery(cashier, { driver });
  const otherDriver = await business.addStaff("driver", { name: "Rudi" });
  await startDelivery(driver, { deliveryId });

  await assignDelivery(cashier, { deliveryId, driverId: otherDriver.userId });

  expect(await readDelivery(deliveryId)).toMatchObject({
    status: "assigned",
    driverName: "Rudi",
    attempts: [{ driverName: "Agus", outcome: "reassigned" }],
  });
  await expectRejection(finishDelivery(driver, deliveryId), "delivery/reassigned");
});

test("a drop-off cannot depart before its order is ready", async () => {
  const { deliveryId } = await addDelivery(cashier, { kind: "dropoff", driver });

  await expect(startDelivery(driver, { deliveryId })).rejects.toMatchObject({
    code: "delivery/order-not-ready",
  });
});

test("an order stays ready when the driver who took its bag reports a failure", async () => {
  const { orderId, deliveryId } = await addDelivery(cashier, {
    kind: "dropoff",
    orderStatus: "ready",
    driver,
  });
  await startDelivery(driver, { deliveryId });

  await failDelivery(driver, { deliveryId, reason: "Rumah kosong" });

  expect(await business.read(`orders/${orderId}`)).toMatchObject({
    status: "ready",
    hasOpenDelivery: true,
  });
});

test.each([
  ["dropoff", "delivered"],
  ["pickup", "ready"],
])("a finished %s leaves a ready order %s, and credits its driver", async (kind, status) => {
  const { orderId, deliveryId } = await addDelivery(cashier, {
    kind,
    orderStatus: "ready",
    driver,
  });

  await finishDelivery(driver, deliveryId);

  expect(await business.read(`orders/${orderId}`)).toMatchObject({
    status,
    workCredits: { [kind]: { staffName: "Agus", branchId: "tebet" } },
    hasOpenDelivery: false,
  });
});

test.each(["pickup", "dropoff"])(
  "a %s cannot depart after a handover, even before its trigger",
  async (kind) => {
    const { orderId, deliveryId } = await addDelivery(cashier, {
      kind,
      orderStatus: "ready",
      driver,
    });

    await confirmHandover(cashier, orderId);

    await expectRejection(startDelivery(driver, { deliveryId }), "delivery/order-delivered");
  },
);

test("a request stores each kind's slot, and the customer remembers its address and point", async () => {
  const { orderId, customerId } = await addOrder(cashier);
  const coordinates = { lat: -6.2, lng: 106.8 };
  const pickupSlot = { date: "2027-01-10", startHour: 8, endHour: 10 };
  const request = { ...PICKUP_REQUEST, dropoff: true, coordinates, pickupSlot };

  await createOrderDeliveries(cashier, { orderId, request });

  expect((await readDelivery(`${orderId}-pickup`)).slot).toEqual(pickupSlot);
  expect((await readDelivery(`${orderId}-dropoff`)).slot).toBeNull();
  expect(await business.read(`customers/${customerId}`)).toMatchObject({
    address: ADDRESS,
    lastDestination: { address: ADDRESS, coordinates },
  });
});

test.each([null, "tebet"])("the latest failure of branch %s is listed first", async (branchId) => {
  const { orderId, deliveryId } = await addDelivery(cashier, { driver });
  await failDelivery(driver, { deliveryId, reason: "Banjir" });

  const [latestId] = await listFieldValues(
    queryLatestFailedDeliveries(cashier, { branchId }),
    "orderId",
  );

  expect(latestId).toBe(orderId);
});

describe("access", () => {
  let input;
  let depokCashier;

  beforeAll(async () => {
    depokCashier = await business.addStaff("cashier", { branchId: "depok" });
    input = {
      ...(await addDelivery(cashier, { driver })),
      request: PICKUP_REQUEST,
      address: ADDRESS,
      driverId: driver.userId,
    };
  });

  describe.each([createOrderDeliveries, setDeliveryDestination, assignDelivery, cancelDelivery])(
    "%p",
    (command) => {
      test("is denied to another branch's cashier", async () => {
        await expectRejection(command(depokCashier, input), "access/branch");
      });

      test("is denied to a driver", async () => {
        await expectRejection(command(driver, input), "access/role");
      });
    },
  );

  test("a cashier cannot act for the driver", async () => {
    await expectRejection(startDelivery(cashier, input), "access/role");
  });

  test("only a driver can be assigned", async () => {
    await expectRejection(
      assignDelivery(cashier, { ...input, driverId: cashier.userId }),
      "delivery/driver-inactive",
    );
  });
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
    await finishDelivery(assignee, finished.deliveryId);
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
