import { z } from "zod";
import { DomainError } from "./DomainError.js";
import { idSchema, nameSchema } from "./fieldSchemas.js";

export const MACHINE_KINDS = ["washer", "dryer", "iron", "other"];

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

/** Returns `machine`'s status after `event`: "started", "ended", "broken" or "repaired". */
export function getNextMachineStatus(machine, event) {
  const { from, to } = TRANSITIONS[event];
  if (!from.includes(machine.status)) {
    throw new DomainError(
      "machine/status-changed",
      `event "${event}" is invalid for machine ${machine.id} with status "${machine.status}"`,
    );
  }
  return to;
}
