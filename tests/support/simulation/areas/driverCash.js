import {
  acceptDriverCash,
  assignDelivery,
  completeDelivery,
  correctDriverCash,
  createOrderDeliveries,
  startDelivery,
} from "../../../../data/deliveries/commands.js";
import { getDeliveryId, isBlockedByOrder } from "../../../../domain/deliveries/delivery.js";
import { OPEN_STATUSES } from "../../../../domain/orders/orderStatus.js";
import { ADDRESS } from "../../deliveries.js";
import { pickOrder, pickRecent, REASON } from "../choices.js";
import { sumWhere } from "../sumWhere.js";

async function addDriver(business) {
  return { driver: await business.addStaff("driver") };
}

async function dispatchDelivery(client, { orderId, kind, driverId }) {
  const request = { pickup: false, dropoff: false, [kind]: true, address: ADDRESS };
  await createOrderDeliveries(client, { orderId, request });
  await assignDelivery(client, { deliveryId: getDeliveryId(orderId, kind), driverId });
}

function createDispatchInput(context) {
  const order = pickOrder(
    context,
    ({ status, hasBalance, delivery }) => OPEN_STATUSES.includes(status) && hasBalance && !delivery,
  );
  if (!order) return null;
  const kind = order.status === "ready" ? "dropoff" : "pickup";
  return { orderId: order.id, kind, driverId: context.driver.userId };
}

function pickDelivery(context, status) {
  return pickRecent(
    context,
    "deliveries",
    (delivery) => delivery.status === status && !isBlockedByOrder(delivery),
  );
}

function createDepartureInput(context) {
  const delivery = pickDelivery(context, "assigned");
  return delivery && { deliveryId: delivery.id };
}

function createCompletionInput(context) {
  const delivery = pickDelivery(context, "en_route");
  if (!delivery) return null;
  const { id: deliveryId, balanceIdr } = delivery;
  return {
    deliveryId,
    collectedIdr: context.random.pickItem([balanceIdr, Math.floor(balanceIdr / 2)]),
  };
}

function listHeldDeliveries({ records, branch }) {
  return records.deliveries.filter(
    ({ branchId, heldIdr }) => branchId === branch.id && heldIdr > 0,
  );
}

function createCorrectionInput(context) {
  const delivery = context.random.pickItem(listHeldDeliveries(context));
  if (!delivery) return null;
  const heldIdr = context.random.nextInteger(0, delivery.heldIdr + delivery.balanceIdr);
  return { deliveryId: delivery.id, expectedHeldIdr: delivery.heldIdr, heldIdr, reason: REASON };
}

function createAcceptanceInput(context) {
  const deliveries = listHeldDeliveries(context);
  if (deliveries.length === 0) return null;
  const expectedHeldIdr = sumWhere(deliveries, "heldIdr", {});
  return {
    sessionId: context.sessionId,
    deliveryIds: deliveries.map(({ id }) => id),
    expectedHeldIdr,
    receivedIdr: context.random.pickItem([expectedHeldIdr, Math.floor(expectedHeldIdr * 0.9)]),
  };
}

function createCollectionEffect(deliveryId, amountIdr) {
  return [`cash collected on delivery ${deliveryId}`, amountIdr];
}

function compareHeldCash({ orders, deliveries }) {
  return orders.map(({ id: orderId, code, driverHeldIdr }) => [
    `order ${code} driverHeldIdr`,
    driverHeldIdr,
    sumWhere(deliveries, "heldIdr", { orderId }),
  ]);
}

export const DRIVER_CASH_AREA = {
  collections: ["deliveries"],
  visibleCollections: { deliveries: "createdAt" },
  setUp: addDriver,
  operations: [
    { command: dispatchDelivery, weight: 6, createInput: createDispatchInput },
    {
      command: correctDriverCash,
      weight: 3,
      createInput: createCorrectionInput,
      listEffects: ({ input }) => [
        createCollectionEffect(input.deliveryId, input.heldIdr - input.expectedHeldIdr),
      ],
    },
    {
      command: acceptDriverCash,
      weight: 6,
      createInput: createAcceptanceInput,
      listEffects: ({ saveId, input }) => [
        [`payments of save ${saveId}`, input.expectedHeldIdr],
        [`cash movement ${saveId}`, input.receivedIdr - input.expectedHeldIdr],
      ],
    },
  ],
  driverOperations: [
    {
      command: completeDelivery,
      createInput: createCompletionInput,
      listEffects: ({ input }) => [createCollectionEffect(input.deliveryId, input.collectedIdr)],
    },
    { command: startDelivery, createInput: createDepartureInput },
  ],
  listStoredEffects: ({ deliveries }) =>
    deliveries.map(({ id, heldIdr, acceptedIdr }) =>
      createCollectionEffect(id, heldIdr + acceptedIdr),
    ),
  compareRecords: compareHeldCash,
};
