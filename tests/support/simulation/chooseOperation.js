import { createId } from "../clients.js";
import { OPENING_OPERATION } from "./areas/cash.js";
import { AREAS } from "./areas/index.js";

const WEIGHTED_OPERATIONS = AREAS.flatMap(({ operations = [] }) => operations).flatMap(
  (operation) => Array(operation.weight).fill(operation),
);
const DRIVER_OPERATIONS = AREAS.flatMap(({ driverOperations = [] }) => driverOperations);

function addInput(operation, context) {
  const input = operation.createInput(context);
  return (
    input && {
      ...operation,
      input: operation.listEffects ? { ...input, saveId: createId() } : input,
    }
  );
}

/**
 * Returns a random operation with its `input`, possible in the state that the device last saw.
 * Returns undefined for a driver without a delivery.
 */
export function chooseOperation(context) {
  const { client, random, sessionId } = context;
  if (client.staff.role === "driver") {
    return DRIVER_OPERATIONS.map((operation) => addInput(operation, context)).find(Boolean);
  }
  for (;;) {
    const operation = addInput(
      sessionId ? random.pickItem(WEIGHTED_OPERATIONS) : OPENING_OPERATION,
      context,
    );
    if (operation) return operation;
  }
}
