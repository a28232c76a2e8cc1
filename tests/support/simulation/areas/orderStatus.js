import { advanceOrder, handOverOrder } from "../../../../data/orders/orderUpdates.js";
import { getHandoverWarnings } from "../../../../domain/orders/handover.js";
import { IN_PROGRESS_STATUSES } from "../../../../domain/orders/orderStatus.js";
import { pickOrder } from "../choices.js";

function createAdvanceInput(context) {
  const order = pickOrder(context, ({ status }) => IN_PROGRESS_STATUSES.includes(status));
  const jump = context.random.nextBoolean(0.2) && { targetStatus: "ready" };
  return order && { orderId: order.id, expectedStatus: order.status, ...jump };
}

function createHandoverInput(context) {
  const order = pickOrder(context, ({ status }) => status === "ready");
  return order && { orderId: order.id, confirmedWarnings: getHandoverWarnings(order) };
}

function compareWorkCredits({ code, timeline, workCredits, requiresWashing, requiresIroning }) {
  const isPacked = "ready" in timeline;
  const completedStages = [
    ("washed" in timeline || (isPacked && requiresWashing)) && "washing",
    ("ironed" in timeline || (isPacked && requiresIroning)) && "ironing",
    isPacked && "packing",
  ];
  const uncreditedStages = completedStages.filter((stage) => stage && !(stage in workCredits));
  return [`order ${code} stages without a credit`, uncreditedStages, []];
}

export const ORDER_STATUS_AREA = {
  operations: [
    { command: advanceOrder, weight: 11, createInput: createAdvanceInput },
    { command: handOverOrder, weight: 3, createInput: createHandoverInput },
  ],
  compareRecords: ({ orders }) => orders.map(compareWorkCredits),
};
