// Usage: npm run simulate [-- --seed <integer> --operations <count>]
import { parseArgs } from "node:util";
import { setLogLevel } from "firebase/firestore";
import { z } from "zod";
import { groupBy } from "../domain/collections.js";
import { closeClients } from "../tests/support/clients.js";
import { runWithEmulators } from "./support/emulators.js";

/** Counts `outcomes` by `getKey(outcome)`, omitting those without a key. */
function countBy(outcomes, getKey) {
  const groups = [...groupBy(outcomes.filter(getKey), getKey)];
  return Object.fromEntries(groups.map(([key, group]) => [key, group.length]).sort());
}

/** Prints a row for each `getKey(outcome)`, with the count of each status. */
function printStatusCounts(outcomes, getKey) {
  const groups = [...groupBy(outcomes, getKey)];
  const rows = groups.map(([key, group]) => [key, countBy(group, ({ status }) => status)]);
  console.table(Object.fromEntries(rows.sort()), ["confirmed", "rejected", "discarded"]);
}

function describeFault({ fault, interruption }) {
  if (!interruption) return fault ?? "no fault";
  const { isKilled, deliveryTime } = interruption;
  return `${isKilled ? "killed" : "network error"}, delivered ${deliveryTime}`;
}

const positiveIntegerSchema = z.coerce.number().int().positive();
const { values } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    operations: { type: "string", default: "5000" },
  },
});
const seed = positiveIntegerSchema.parse(values.seed);
const operationCount = positiveIntegerSchema.parse(values.operations);

setLogLevel("silent");
console.log(`Running ${operationCount} operations with seed ${seed}...`);
const { outcomes, violations } = await runWithEmulators({}, async () => {
  // The Admin SDK reads the emulators' address when it loads.
  const { runSimulation } = await import("../tests/support/simulation/runSimulation.js");
  return runSimulation({ seed, operationCount }).finally(closeClients);
});

printStatusCounts(outcomes, ({ operation }) => operation);
printStatusCounts(outcomes, describeFault);
console.table(countBy(outcomes, ({ code }) => code));
console.table(countBy(outcomes, ({ status }) => status));
console.log([...violations, `${violations.length} violations`].join("\n"));
process.exitCode = violations.length === 0 ? 0 : 1;
