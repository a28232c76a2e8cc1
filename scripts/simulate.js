// Usage: npm run simulate [-- --seed <integer> --operations <count>]
import { parseArgs } from "node:util";
import { setLogLevel } from "firebase/firestore";
import { z } from "zod";
import { closeClients } from "../tests/support/clients.js";
import { runSimulation } from "../tests/support/simulation/runSimulation.js";
import { runWithEmulators } from "./support/emulators.js";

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
const { counts, records, violations } = await runWithEmulators({}, () =>
  runSimulation({ seed, operationCount }).finally(closeClients),
);

console.table({ ...counts, orders: records.orders.length, payments: records.payments.length });
console.log([...violations, `${violations.length} violations`].join("\n"));
process.exitCode = violations.length === 0 ? 0 : 1;
