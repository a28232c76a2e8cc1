import { orderBy, serverTimestamp } from "firebase/firestore";
import { parseInput, reasonSchema } from "../domain/fieldSchemas.js";
import { getNextMachineStatus, machineSchema } from "../domain/machine.js";
import { queryEquipment, saveEquipment, saveLoggedChange } from "./equipment.js";

const collection = "machines";
const IDLE_FIELDS = { orderId: null, orderCode: null, note: "" };

export function queryMachines(client, { branchId }) {
  return queryEquipment(client, { collection, branchId }, orderBy("createdAt"));
}

export async function saveMachine(client, { machineId, ...input }) {
  const { branchId, name, kind } = parseInput(machineSchema, input);
  const target = { collection, id: machineId };
  const statusFields = { ...IDLE_FIELDS, status: "ok", statusChangedAt: serverTimestamp() };
  await saveEquipment(client, target, {
    newFields: { branchId, name, kind, ...statusFields },
    getChanges: () => ({ name, kind }),
  });
}

/** The `event` "started" takes an optional `order`, and "broken" requires a `reason`. */
export function recordMachineEvent(client, { logId, machineId, event, order, reason }) {
  return saveLoggedChange(client, { collection, id: machineId, logId }, (machine) => {
    const changes = {
      ...IDLE_FIELDS,
      ...(order && { orderId: order.id, orderCode: order.code }),
      ...(event === "broken" && { note: parseInput(reasonSchema, reason) }),
      status: getNextMachineStatus(machine, event),
      statusChangedAt: serverTimestamp(),
    };
    const { orderId, orderCode } = event === "started" ? changes : machine;
    const startedAt = machine.status === "in_use" ? machine.statusChangedAt : null;
    return {
      changes,
      logFields: { event, orderId, orderCode, note: changes.note, startedAt },
    };
  });
}
