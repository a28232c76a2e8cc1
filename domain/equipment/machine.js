import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { idSchema, nameSchema, parseInput, reasonSchema } from "../fieldSchemas.js";
import { assertNotInTransit } from "../orders/orderAccess.js";
import { OPEN_STATUSES } from "../orders/orderStatus.js";
import { assertUniqueName } from "../uniqueName.js";

export const MACHINE_KINDS = ["washer", "dryer", "iron", "other"];

const IDLE_FIELDS = { orderId: null, orderCode: null, note: "" };
const TRANSITIONS = {
  started: { from: ["ok"], to: "in_use" },
  ended: { from: ["in_use"], to: "ok" },
  broken: { from: ["ok", "in_use"], to: "broken" },
  repaired: { from: ["broken"], to: "ok" },
};

export const machineSchema = z.object({
  branchId: idSchema,
  name: nameSchema,
  kind: z.enum(MACHINE_KINDS),
});

export function createMachineFields(terms, at) {
  return { ...terms, ...IDLE_FIELDS, status: "ok", statusChangedAt: at };
}

/** `machines` are those of one branch. A replacement may take the name of an archived machine. */
export function assertUniqueMachineName({ id, name }, machines) {
  const otherMachines = machines.filter((machine) => machine.id !== id && !machine.archived);
  assertUniqueName(
    name,
    otherMachines.map((machine) => machine.name),
    "machine/name-taken",
  );
}

export function assertMachineAcceptsOrder({ branchId }, order) {
  assertNotInTransit(order);
  if (order.branchId !== branchId || !OPEN_STATUSES.includes(order.status)) {
    throw new DomainError(
      "machine/order-unavailable",
      `order ${order.code} is not open in branchId ${branchId}`,
    );
  }
}

/**
 * Returns `{ changes, logFields }` for `event`, a key of TRANSITIONS. "started" takes an optional
 * `order`, and "broken" requires a `reason`.
 */
export function createMachineChange(machine, { event, order, reason, at }) {
  const { from, to } = TRANSITIONS[event];
  if (!from.includes(machine.status)) {
    throw new DomainError(
      "machine/status-changed",
      `event "${event}" is invalid for machine ${machine.id} with status "${machine.status}"`,
    );
  }
  const changes = {
    ...IDLE_FIELDS,
    ...(event === "started" && order && { orderId: order.id, orderCode: order.code }),
    ...(event === "broken" && { note: parseInput(reasonSchema, reason) }),
    status: to,
    statusChangedAt: at,
  };
  const { orderId, orderCode } = event === "started" ? changes : machine;
  const startedAt = machine.status === "in_use" ? machine.statusChangedAt : null;
  return { changes, logFields: { event, orderId, orderCode, note: changes.note, startedAt } };
}
