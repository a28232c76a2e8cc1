import { createId } from "../clients.js";
import { OPENING_OPERATION } from "./areas/cash.js";
import { AREAS } from "./areas/index.js";

const WEIGHTED_OPERATIONS = AREAS.flatMap(({ operations = [] }) => operations).flatMap(
  (operation) => Array(operation.weight).fill(operation),
);

/** Returns a random operation with its `input`, possible in the state that the device last saw. */
export function chooseOperation(context) {
  const { random, sessionId } = context;
  for (;;) {
    const operation = sessionId ? random.pickItem(WEIGHTED_OPERATIONS) : OPENING_OPERATION;
    const input = operation.createInput(context);
    if (!input) continue;
    return {
      ...operation,
      input: operation.listEffects ? { ...input, saveId: createId() } : input,
    };
  }
}
