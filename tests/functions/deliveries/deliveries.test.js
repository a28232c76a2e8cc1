import { cancelOrder } from "../../../data/orders/commands.js";
import { receiveTransfer, sendTransfer } from "../../../data/transfers/commands.js";
import { markOrderDelivered } from "../../../functions/src/deliveries/markOrderDelivered.js";
import { releaseDriverDeliveries } from "../../../functions/src/deliveries/releaseDriverDeliveries.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addDelivery, completeDelivery } from "../../support/deliveries.js";
import { addCashSession, addPayment, advanceToStatus } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let owner;

beforeAll(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
});

afterAll(() => firestore.terminate());

function expectDelivery(deliveryId, fields) {
  return waitUntil(async () =>
    expect(await business.read(`deliveries/${deliveryId}`)).toMatchObject(fields),
  );
}

describe("copyOrderToDeliveries", () => {
  test("copies the balance after a payment", async () => {
    const { orderId, deliveryId } = await addDelivery(owner);

    await addPayment(owner, {
      orderId,
      sessionId: await addCashSession(owner),
      tenderedIdr: 10000,
    });

    await expectDelivery(deliveryId, { balanceIdr: 14500 });
  });

  test("moves the delivery with a transferred order", async () => {
    const { orderId, deliveryId } = await addDelivery(owner);
    const transfer = { transferId: createId(), orderId, toBranchId: "depok" };

    await sendTransfer(owner, transfer);
    await receiveTransfer(owner, transfer);

    await expectDelivery(deliveryId, { branchId: "depok", orderState: "in_progress" });
  });

  test("cancels the delivery of a cancelled order", async () => {
    const { orderId, deliveryId } = await addDelivery(owner);

    await cancelOrder(owner, { saveId: createId(), orderId, reason: "Salah input" });

    await expectDelivery(deliveryId, { status: "cancelled", balanceIdr: 0 });
  });

  test("cancels an unassigned drop-off when the customer collects the order", async () => {
    const { orderId, deliveryId } = await addDelivery(owner, { kind: "dropoff" });

    await advanceToStatus(owner, orderId, "delivered");

    await expectDelivery(deliveryId, { status: "cancelled", orderState: "delivered" });
  });
});

describe("markOrderDelivered", () => {
  function createSnapshot(fields) {
    return { data: () => fields, get: (name) => fields[name] };
  }

  test.each([
    ["dropoff", { status: "ready" }, "delivered"],
    ["dropoff", { status: "ready", transferId: "transfer" }, "ready"],
    ["dropoff", { status: "received" }, "received"],
    ["pickup", { status: "ready" }, "ready"],
  ])("a finished %s leaves the order %j %s", async (kind, orderFields, expectedStatus) => {
    const { orderId, deliveryId } = await addDelivery(owner, { kind });
    await business.seed(`orders/${orderId}`, orderFields);
    const delivery = {
      ...(await business.read(`deliveries/${deliveryId}`)),
      driverId: "agus",
      driverName: "Agus",
    };

    await markOrderDelivered.run({
      params: { businessId: business.id },
      data: {
        before: createSnapshot(delivery),
        after: createSnapshot({ ...delivery, status: "done" }),
      },
    });

    expect(await business.read(`orders/${orderId}`)).toMatchObject({ status: expectedStatus });
  });
});

describe("releaseDriverDeliveries", () => {
  let driver;
  let deliveryId;

  beforeEach(async () => {
    driver = await business.addStaff("driver");
    ({ deliveryId } = await addDelivery(owner, { driver }));
  });

  async function updateDriver(changes) {
    const reference = firestore.doc(`${business.path}/staff/${driver.userId}`);
    const before = await reference.get();
    await reference.update(changes);
    await releaseDriverDeliveries.run({
      params: { businessId: business.id, staffId: driver.userId },
      data: { before, after: await reference.get() },
    });
  }

  test.each([
    [{ active: false }, { status: "unassigned", needsDriver: true, driverId: null }],
    [{ role: "operator" }, { status: "unassigned" }],
    [{ branchId: "depok" }, { status: "assigned" }],
  ])("the staff change %j leaves the delivery %j", async (changes, expected) => {
    await updateDriver(changes);

    await expectDelivery(deliveryId, expected);
  });

  test("keeps a finished delivery", async () => {
    await completeDelivery(driver, deliveryId);

    await updateDriver({ active: false });

    await expectDelivery(deliveryId, { status: "done", driverName: "Agus" });
  });
});
