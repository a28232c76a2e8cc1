import { setTimeout as delay } from "node:timers/promises";
import { RECOVERABLE_COMMANDS } from "../../../data/saves/recoverableCommands.js";
import { createRandom } from "../../../dev/createRandom.js";
import { BUSINESSES } from "../../../dev/demoData/catalog.js";
import { createTestBusiness } from "../business.js";
import { createProxiedClient } from "../networkProxy.js";
import { AREAS } from "./areas/index.js";
import { chooseOperation } from "./chooseOperation.js";
import { createInterruptionPool } from "./interruptions.js";
import { findSaveViolations, findViolations } from "./invariants.js";
import { createViewReader, readOpenSessionId, readSettledRecords } from "./readRecords.js";
import { runRecoverableOperation } from "./runRecoverableOperation.js";
import { runRetriedOperation } from "./runRetriedOperation.js";
import { SimulatedDevice } from "./SimulatedDevice.js";

const ROLES = ["owner", "cashier"];
const IDLE_INTERVAL_MS = 250;

async function sendOperation(device, operation, random, pool) {
  if (!Object.values(RECOVERABLE_COMMANDS).includes(operation.command)) {
    return runRetriedOperation(device, operation, random);
  }
  const interruption = pool.takeInterruption(random);
  const outcome = await runRecoverableOperation(device, operation, interruption);
  if (interruption && !outcome.interruption) pool.returnInterruption(interruption);
  return outcome;
}

async function runOperation(device, { command, input, listEffects }, random, pool) {
  const outcome = await sendOperation(device, { command, input }, random, pool);
  const { saveId } = input;
  const effects =
    saveId && outcome.status === "confirmed"
      ? [[`save ${saveId}`, 1], ...listEffects({ saveId, input, result: outcome.result })]
      : [];
  return { ...outcome, operation: command.name, effects };
}

/**
 * Runs `operationCount` random operations on six concurrent devices in three branches, and a
 * driver's. `seed` fixes each device's random numbers; how the devices interleave varies. Returns
 * `{ outcomes, records, violations }`. An outcome's `status` is "confirmed", "rejected" or "discarded".
 */
export async function runSimulation({ seed, operationCount }) {
  const { branches } = BUSINESSES[0];
  const business = await createTestBusiness({ branches });
  const areaFields = Object.assign(
    {},
    ...(await Promise.all(AREAS.map((area) => area.setUp?.(business)))),
  );
  const clients = await Promise.all(
    branches.flatMap(({ id: branchId }) =>
      ROLES.map((role) => business.addStaff(role, { branchId })),
    ),
  );
  const devices = await Promise.all(
    [...clients, areaFields.driver].map(
      async (client) => new SimulatedDevice(await createProxiedClient(client)),
    ),
  );

  const readView = createViewReader(business);
  const pool = createInterruptionPool();
  const outcomes = [];
  let startedCount = 0;
  async function runDevice(device, index) {
    const { client } = device;
    const random = createRandom(seed * devices.length + index);
    const branch = branches.find(({ id }) => id === client.staff.branchId);
    while (startedCount < operationCount) {
      const records = await readView();
      const sessionId = await readOpenSessionId(business, client.userId);
      const context = { ...areaFields, client, random, branch, branches, records, sessionId };
      const operation = startedCount < operationCount && chooseOperation(context);
      if (operation) {
        startedCount += 1;
        outcomes.push(await runOperation(device, operation, random, pool));
      } else {
        await delay(IDLE_INTERVAL_MS);
      }
    }
  }

  try {
    await Promise.all(devices.map(runDevice));
  } finally {
    devices.forEach(({ proxy }) => proxy.stop());
  }

  const finalRecords = await readSettledRecords(business);
  const violations = [
    ...findViolations(finalRecords),
    ...findSaveViolations(finalRecords, outcomes),
  ];
  return { outcomes, records: finalRecords, violations };
}
