import { orderBy, serverTimestamp } from "firebase/firestore";
import {
  createMachineChange,
  createMachineFields,
  machineSchema,
} from "../../domain/equipment/machine.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { queryEquipment, saveEquipment, saveLoggedChange } from "./equipment.js";

const collection = "machines";

export function queryMachines(client, { branchId }) {
  return queryEquipment(client, { collection, branchId }, orderBy("createdAt"));
}

export async function saveMachine(client, { machineId, ...input }) {
  const terms = parseInput(machineSchema, input);
  const target = { collection, id: machineId };
  await saveEquipment(client, target, {
    newFields: createMachineFields(terms, serverTimestamp()),
    getChanges: () => ({ name: terms.name, kind: terms.kind }),
  });
}

export function recordMachineEvent(client, { logId, machineId, event, order, reason }) {
  const target = { collection, id: machineId, logId };
  return saveLoggedChange(client, target, {
    createChange: (machine) =>
      createMachineChange(machine, { event, order, reason, at: serverTimestamp() }),
    getInputFields: () => ({ event, ...(order && { orderId: order.id }) }),
  });
}
