import { orderBy, query, serverTimestamp, where } from "firebase/firestore";
import {
  assertMachineAcceptsOrder,
  assertUniqueMachineName,
  createMachineChange,
  createMachineFields,
  machineSchema,
} from "../../domain/equipment/machine.js";
import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertBranchAccess, OPERATOR_ROLES } from "../../domain/roles.js";
import { getOrderReference } from "../orders/queries.js";
import { getBusinessCollection } from "../references.js";
import { runLockedSave } from "../runLockedSave.js";
import {
  getEquipmentReference,
  queryEquipment,
  saveLoggedChange,
  writeArchiveChange,
  writeNewEquipment,
} from "./equipment.js";

const collection = "machines";

export function queryMachines(client, { branchId, archived }) {
  return queryEquipment(client, { collection, branchId, archived }, orderBy("createdAt"));
}

function createNameLock(client, branchId) {
  const machines = getBusinessCollection(client, collection);
  return { lockId: "machines", query: query(machines, where("branchId", "==", branchId)) };
}

export async function saveMachine(client, { machineId, expectedRecord, ...input }) {
  const terms = parseInput(machineSchema, input);
  const { branchId, name, kind } = terms;
  const target = { collection, id: machineId };
  assertBranchAccess(client.staff, OPERATOR_ROLES, branchId);
  const lock = {
    ...createNameLock(client, branchId),
    // A retried creation can name another branch, whose query would not find the machine.
    references: [getEquipmentReference(client, target)],
    isSufficient: (machines) => machines.some((machine) => machine.branchId !== branchId),
  };

  await runLockedSave(client, lock, (transaction, machines) => {
    assertUniqueMachineName({ id: machineId, name }, machines);
    const machine = machines.find(({ id }) => id === machineId);
    if (machine) {
      assertSameInput(machine, { branchId });
      assertExpectedRecord(machine, expectedRecord, { name, kind });
      transaction.update(getEquipmentReference(client, target), { name, kind });
    } else {
      writeNewEquipment(client, transaction, target, createMachineFields(terms, serverTimestamp()));
    }
  });
}

export function setMachineArchived(client, { id, branchId, archived }) {
  return runLockedSave(client, createNameLock(client, branchId), (transaction, machines) => {
    const record = machines.find((machine) => machine.id === id);
    if (!archived) assertUniqueMachineName(record, machines);
    writeArchiveChange(client, transaction, { collection, record, archived });
  });
}

/** The event "started" takes an optional `orderId`, and "broken" requires a `reason`. */
export function recordMachineEvent(client, { logId, machineId, event, orderId, reason }) {
  const target = { collection, id: machineId, logId };
  return saveLoggedChange(client, target, {
    references: { order: orderId ? getOrderReference(client, orderId) : null },
    createChange(machine, { order }) {
      if (order) assertMachineAcceptsOrder(machine, order);
      return createMachineChange(machine, { event, order, reason, at: serverTimestamp() });
    },
    getInputFields: () => ({ event, ...(orderId && { orderId }) }),
  });
}
