import { createComplaint } from "../../../data/complaints/complaints.js";
import { updateCustomer } from "../../../data/customers/commands.js";
import { receiveTransfer, sendTransfer } from "../../../data/transfers/commands.js";
import { releaseDriverDeliveries } from "../../../functions/src/deliveries/releaseDriverDeliveries.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addDelivery, finishDelivery } from "../../support/deliveries.js";
import {
  addCashSession,
  addOrder,
  addPayment,
  advanceToStatus,
  cancelStoredOrder,
  confirmHandover,
} from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let owner;

beforeAll(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
});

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

  test("keeps a transferred order's delivery in its origin", async () => {
    const { orderId, deliveryId } = await addDelivery(owner);
    const transfer = { transferId: createId(), orderId, toBranchId: "depok" };

    await sendTransfer(owner, transfer);
    await receiveTransfer(owner, transfer);

    await expectDelivery(deliveryId, {
      branchId: "tebet",
      orderBranchId: "depok",
      orderState: "in_progress",
    });
  });

  test("cancels the delivery of a cancelled order", async () => {
    const { orderId, deliveryId } = await addDelivery(owner);

    await cancelStoredOrder(owner, orderId);

    await expectDelivery(deliveryId, { status: "cancelled", balanceIdr: 0 });
  });

  test("cancels an unassigned drop-off when the customer collects the order", async () => {
    const { orderId, deliveryId } = await addDelivery(owner, { kind: "dropoff" });

    await advanceToStatus(owner, orderId, "delivered");

    await expectDelivery(deliveryId, { status: "cancelled", orderState: "delivered" });
  });

  test.each(["pickup", "dropoff"])(
    "cancels an assigned %s when the customer collects the order",
    async (kind) => {
      const driver = await business.addStaff("driver");
      const { orderId, deliveryId } = await addDelivery(owner, {
        kind,
        orderStatus: "ready",
        driver,
      });

      await confirmHandover(owner, orderId);

      await expectDelivery(deliveryId, {
        status: "cancelled",
        attempts: [{ outcome: "cancelled" }],
      });
      expect(await business.read(`orders/${orderId}`)).toMatchObject({ hasOpenDelivery: false });
    },
  );
});

test("a renamed customer is renamed on their complaints", async () => {
  const { orderId, customerId } = await addOrder(owner);
  await createComplaint(owner, { complaintId: "stain", orderId, text: "Noda" });

  await updateCustomer(owner, { customerId, name: "Rina Santoso" });

  await waitUntil(async () =>
    expect(await business.read("complaints/stain")).toMatchObject({ customerName: "Rina Santoso" }),
  );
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
    [
      { active: false },
      {
        status: "unassigned",
        needsDriver: true,
        driverId: null,
        attempts: [{ outcome: "released" }],
      },
    ],
    [{ role: "operator" }, { status: "unassigned" }],
    [{ branchId: "depok" }, { status: "assigned" }],
  ])("the staff change %j leaves the delivery %j", async (changes, expected) => {
    await updateDriver(changes);

    await expectDelivery(deliveryId, expected);
  });

  test("keeps a finished delivery", async () => {
    await finishDelivery(driver, deliveryId);

    await updateDriver({ active: false });

    await expectDelivery(deliveryId, { status: "done", driverName: "Agus" });
  });
});
