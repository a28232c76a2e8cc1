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

async function sendOperation(device, operation, random, pool) {
  if (!Object.values(RECOVERABLE_COMMANDS).includes(operation.command)) {
    return runRetriedOperation(device, operation, random);
  }
  const interruption = pool.takeInterruption(random);
  const outcome = await runRecoverableOperation(device, operation, interruption);
  if (interruption && !outcome.interruption) pool.returnInterruption(interruption);
  return outcome;
}

async function runOperation(device, context, pool) {
  const { command, input, listEffects } = chooseOperation(context);
  const outcome = await sendOperation(device, { command, input }, context.random, pool);
  const { saveId } = input;
  const effects =
    saveId && outcome.status === "confirmed"
      ? [[`save ${saveId}`, 1], ...listEffects({ saveId, input, result: outcome.result })]
      : [];
  return { ...outcome, operation: command.name, effects };
}

/**
 * Runs `operationCount` random operations on six concurrent devices in three branches. `seed` fixes
 * each device's random numbers; how the devices interleave varies. Returns
 * `{ outcomes, records, violations }`. An outcome's `status` is "confirmed", "refused" or "discarded".
 */
export async function runSimulation({ seed, operationCount }) {
  const { branches } = BUSINESSES[0];
  const business = await createTestBusiness({ branches });
  const areaFields = Object.assign(
    {},
    ...(await Promise.all(AREAS.map((area) => area.setUp?.(business)))),
  );
  const devices = await Promise.all(
    branches.flatMap(({ id: branchId }) =>
      ROLES.map(async (role) => {
        const client = await business.addStaff(role, { branchId });
        return new SimulatedDevice(await createProxiedClient(client));
      }),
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
      startedCount += 1;
      const records = await readView();
      const sessionId = await readOpenSessionId(business, client.userId);
      const context = { ...areaFields, client, random, branch, branches, records, sessionId };
      outcomes.push(await runOperation(device, context, pool));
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
