// The assigned driver's changes. `records` is `{ business, staff, order, customer, deliveries, delivery }`.
// Each planner returns writes.
import { DomainError } from "../DomainError.js";
import { createWorkCredit } from "../orders/workCredits.js";
import { createStaffStamp } from "../stamp.js";
import { mergeWrites, planUpdate } from "../writes.js";
import { endAttempt } from "./attempts.js";
import {
  assertDeliveryStatus,
  assertOrderOpen,
  createDeliveryOrderFields,
  createStatusFields,
  DRIVER_STATUSES,
  isBlockedByOrder,
} from "./delivery.js";
import { planHeldCashRevision } from "./driverCash.js";
import { planDeliveryWrites } from "./planDeliveryWrites.js";

function assertAssignee({ staff, delivery }) {
  if (delivery.driverId === staff.id) return;
  throw new DomainError(
    "delivery/reassigned",
    `delivery ${delivery.id} is not assigned to ${staff.id}`,
  );
}

/** Checks the order itself, because the delivery's copy can lag. */
function assertNotBlocked({ order, delivery }) {
  const { orderState } = createDeliveryOrderFields(order);
  if (!isBlockedByOrder({ kind: delivery.kind, orderState })) return;
  throw new DomainError("delivery/order-not-ready", `order ${order.code} is "${orderState}"`);
}

export function planDeparture(records, _, at) {
  const { order, delivery } = records;
  assertAssignee(records);
  assertDeliveryStatus(delivery, DRIVER_STATUSES);
  assertOrderOpen(order);
  if (delivery.status === "en_route") return [];
  assertNotBlocked(records);
  return planDeliveryWrites(records, { [delivery.kind]: createStatusFields("en_route", at) }, at);
}

export function planFailure(records, { reason }, at) {
  const { delivery } = records;
  assertAssignee(records);
  if (delivery.status === "failed") return [];
  assertDeliveryStatus(delivery, DRIVER_STATUSES);
  const fields = {
    ...endAttempt(delivery, { outcome: "failed", reason, at }),
    ...createStatusFields("failed", at),
  };
  return planDeliveryWrites(records, { [delivery.kind]: fields }, at);
}

/** A finished drop-off delivers its order, in the driver's name. */
function createDeliveredFields({ staff, order, delivery }, at) {
  if (delivery.kind !== "dropoff" || order.status !== "ready") return {};
  return {
    status: "delivered",
    timeline: { ...order.timeline, delivered: createStaffStamp(staff, at) },
  };
}

/** `collectedIdr` is the cash that the customer gave the driver, without change. */
export function planCompletion(records, { collectedIdr }, at) {
  const { staff, delivery } = records;
  assertAssignee(records);
  assertDeliveryStatus(delivery, ["en_route"]);
  assertNotBlocked(records);

  const cashPlan = planHeldCashRevision(records, collectedIdr, at);
  const workCredit = createWorkCredit(staff, delivery.branchId, at);
  const orderFields = {
    ...createDeliveredFields(records, at),
    workCredits: { ...records.order.workCredits, [delivery.kind]: workCredit },
  };
  const order = { ...cashPlan.order, ...orderFields };
  const fields = {
    ...endAttempt(delivery, { outcome: "done", at }),
    ...createStatusFields("done", at),
    heldIdr: collectedIdr,
  };
  return mergeWrites([
    ...cashPlan.writes,
    planUpdate(`orders/${order.id}`, orderFields),
    ...planDeliveryWrites({ ...records, order }, { [delivery.kind]: fields }, at),
  ]);
}
