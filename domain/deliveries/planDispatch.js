// A cashier's changes. `records` is `{ staff, order, customer, deliveries }`, with the `delivery` that
// the input names. Each planner returns writes.
import { DomainError } from "../DomainError.js";
import { assertSameInput } from "../idempotency.js";
import { assertNotInTransit, assertServesOrder } from "../orders/orderAccess.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { endAttempt } from "./attempts.js";
import {
  assertDeliveryStatus,
  assertOrderOpen,
  createDeliveryFields,
  createDestinationFields,
  createStatusFields,
  DELIVERY_KINDS,
  isActiveDriver,
  OPEN_DELIVERY_STATUSES,
} from "./delivery.js";
import { planLastDestination } from "./lastDestination.js";
import { createCancellationFields, planDeliveryWrites } from "./planDeliveryWrites.js";

function assertDeliveryEditable({ staff, order, delivery }) {
  assertBranchAccess(staff, CASHIER_ROLES, delivery.branchId);
  assertDeliveryStatus(delivery, OPEN_DELIVERY_STATUSES);
  assertOrderOpen(order);
}

/** A request has the id of a cancelled one of its kind, and keeps that one's attempts. */
function createRequestFields({ order, deliveries }, { kind, destination }, createdAt) {
  const fields = createDeliveryFields({ order, kind, destination, createdAt });
  const { attempts, attemptDriverIds } = deliveries[kind] ?? fields;
  return { ...fields, attempts, attemptDriverIds };
}

/** Creates each kind of delivery that `request` selects, unless the order already has it. */
export function planDeliveryRequest(records, { request }, at) {
  const { staff, order, customer, deliveries } = records;
  assertServesOrder(staff, order);
  const changes = {};
  for (const kind of DELIVERY_KINDS.filter((name) => request[name])) {
    const destination = { ...request, slot: request[`${kind}Slot`] };
    if (deliveries[kind] && deliveries[kind].status !== "cancelled") {
      assertSameInput(deliveries[kind], createDestinationFields(destination));
    } else {
      changes[kind] = createRequestFields(records, { kind, destination }, at);
    }
  }
  if (Object.keys(changes).length === 0) return [];

  assertNotInTransit(order);
  assertOrderOpen(order);
  return [...planDeliveryWrites(records, changes, at), planLastDestination(customer, request)];
}

export function planDestinationChange(records, destination, at) {
  const { customer, delivery } = records;
  assertDeliveryEditable(records);
  const changes = { [delivery.kind]: createDestinationFields(destination) };
  return [...planDeliveryWrites(records, changes, at), planLastDestination(customer, destination)];
}

/** `records.driver` is the Staff record of `driverId`. Assigning a failed delivery starts another attempt. */
export function planAssignment(records, { driverId }, at) {
  const { delivery, driver } = records;
  assertDeliveryEditable(records);
  if (!isActiveDriver(driver)) {
    throw new DomainError("delivery/driver-inactive", `driverId ${driverId} is no active driver`);
  }
  if (delivery.driverId === driverId && !delivery.needsDriver) return [];
  const fields = {
    ...endAttempt(delivery, { outcome: "reassigned", at }),
    ...createStatusFields("assigned", at),
    driverId,
    driverName: driver.name,
  };
  return planDeliveryWrites(records, { [delivery.kind]: fields }, at);
}

export function planDeliveryCancellation(records, _, at) {
  const { delivery } = records;
  if (delivery.status === "cancelled") return [];
  assertDeliveryEditable(records);
  return planDeliveryWrites(
    records,
    { [delivery.kind]: createCancellationFields(delivery, at) },
    at,
  );
}
