import { assignDelivery, createOrderDeliveries } from "../../../data/deliveries/commands.js";
import { handOverOrder } from "../../../data/orders/orderUpdates.js";
import { createTestBusiness } from "../../support/business.js";
import { finishDelivery } from "../../support/deliveries.js";
import { addCashSession, addReadyOrder } from "../../support/trading.js";

const DELIVERED = { status: "delivered", didAdvance: true };
const UNCONFIRMED = { code: "order/handover-unconfirmed" };

let business;
let clients;
let tender;

beforeAll(async () => {
  business = await createTestBusiness();
  clients = { owner: business.owner, operator: await business.addStaff("operator") };
  tender = { sessionId: await addCashSession(clients.owner), method: "cash", tenderedIdr: 24500 };
});

async function addOrderWithPickup() {
  const { orderId } = await addReadyOrder(clients.owner, { tender });
  const request = { address: "Jl. Tebet Raya 1", pickup: true, dropoff: false };
  await createOrderDeliveries(clients.owner, { orderId, request });
  return orderId;
}

function confirmBalance(orderId, balanceIdr) {
  const confirmedWarnings = { balanceIdr, refundDueIdr: 0, hasOpenDelivery: false };
  return handOverOrder(clients.operator, { orderId, confirmedWarnings });
}

test("a paid order needs no confirmation", async () => {
  const { orderId } = await addReadyOrder(clients.owner, { tender });

  expect(await handOverOrder(clients.operator, { orderId })).toEqual(DELIVERED);
});

test("a repeated handover keeps the first one's stamp", async () => {
  const { orderId } = await addReadyOrder(clients.owner, { tender });
  await handOverOrder(clients.operator, { orderId });

  await handOverOrder(clients.owner, { orderId });

  expect((await business.read(`orders/${orderId}`)).timeline.delivered.staffName).toBe("Joko");
});

describe.each(["owner", "operator"])("the %s must confirm", (role) => {
  test("a balance", async () => {
    const { orderId } = await addReadyOrder(clients.owner);

    await expect(handOverOrder(clients[role], { orderId })).rejects.toMatchObject(UNCONFIRMED);
  });

  test("a refund due", async () => {
    const { orderId } = await addReadyOrder(clients.owner, { tender });
    await business.seed(`orders/${orderId}`, { refundDueIdr: 3500 });

    await expect(handOverOrder(clients[role], { orderId })).rejects.toMatchObject(UNCONFIRMED);
  });

  test("an open delivery", async () => {
    const orderId = await addOrderWithPickup();

    await expect(handOverOrder(clients[role], { orderId })).rejects.toMatchObject(UNCONFIRMED);
  });
});

test.each(["owner", "operator"])("the %s need not confirm a finished pickup", async (role) => {
  const orderId = await addOrderWithPickup();
  const driver = await business.addStaff("driver");
  await assignDelivery(clients.owner, { deliveryId: `${orderId}-pickup`, driverId: driver.userId });
  await finishDelivery(driver, `${orderId}-pickup`);

  expect(await handOverOrder(clients[role], { orderId })).toEqual(DELIVERED);
});

test("a confirmed balance is handed over", async () => {
  const { orderId } = await addReadyOrder(clients.owner);

  expect(await confirmBalance(orderId, 24500)).toEqual(DELIVERED);
});

test("a balance above the confirmed one is rejected", async () => {
  const { orderId } = await addReadyOrder(clients.owner);

  await expect(confirmBalance(orderId, 14500)).rejects.toMatchObject(UNCONFIRMED);
});
