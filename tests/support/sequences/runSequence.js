// Runs the server's operations on a MemoryStore, which takes the place of `staff.businessId`.
import { createRandom } from "../../../dev/createRandom.js";
import { DomainError } from "../../../domain/DomainError.js";
import { HOUR_MS } from "../../../domain/duration.js";
import * as customerOperations from "../../../functions/src/customers/operations.js";
import { acceptDriverCash } from "../../../functions/src/deliveries/acceptDriverCash.js";
import * as orderOperations from "../../../functions/src/orders/operations.js";
import * as prepaidOperations from "../../../functions/src/prepaid/operations.js";
import { CASH_AREA } from "../simulation/areas/cash.js";
import { CORRECTIONS_AREA } from "../simulation/areas/corrections.js";
import { CUSTOMERS_AREA } from "../simulation/areas/customers.js";
import { DRIVER_CASH_AREA } from "../simulation/areas/driverCash.js";
import { ORDERS_AREA } from "../simulation/areas/orders.js";
import { PREPAID_AREA } from "../simulation/areas/prepaid.js";
import { describeMismatches } from "../simulation/invariants.js";
import { pickStaff } from "./choices.js";
import { createShop, START_DATE } from "./createShop.js";
import { CUSTOMER_INPUTS } from "./customerInputs.js";
import { DIRECT_STEPS } from "./directSteps.js";
import { ORDER_INPUTS } from "./orderInputs.js";
import { compareStep, compareSummaries } from "./stepInvariants.js";

const OPERATIONS = {
  ...customerOperations,
  ...orderOperations,
  ...prepaidOperations,
  acceptDriverCash,
};
const AREAS = [
  CASH_AREA,
  CORRECTIONS_AREA,
  CUSTOMERS_AREA,
  DRIVER_CASH_AREA,
  ORDERS_AREA,
  PREPAID_AREA,
];
const COLLECTIONS = [
  "expenses",
  "payments",
  "transfers",
  ...AREAS.flatMap(({ collections = [] }) => collections),
];
const STEPS = { ...CUSTOMER_INPUTS, ...ORDER_INPUTS, ...DIRECT_STEPS };
const WEIGHTED_NAMES = Object.entries(STEPS).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);
// A package expires after 30 steps.
const STEP_DURATION_MS = 24 * HOUR_MS;

export const STEP_NAMES = Object.keys(STEPS);

function readRecords(store) {
  return Object.fromEntries(COLLECTIONS.map((name) => [name, store.listRecords(name)]));
}

/** Returns "stored", "skipped", or the code of the DomainError that rejected the step. */
async function runStep(name, context) {
  const { store, staff, cashSession, saveId } = context;
  const [, createValue] = STEPS[name];
  try {
    const value = createValue(context);
    if (!value) return "skipped";
    if (name in DIRECT_STEPS) {
      store.applyWrites(value);
    } else {
      const input = {
        saveId,
        branchId: staff.branchId,
        sessionId: cashSession.id,
        reason: "Salah",
        ...value,
      };
      await OPERATIONS[name]({ ...staff, businessId: store }, input);
    }
    return "stored";
  } catch (error) {
    if (error instanceof DomainError) return error.code;
    throw error;
  }
}

/**
 * Runs up to `stepCount` random steps, under Jest's fake timers, and stops at the first that breaks
 * an invariant. Returns `{ steps, violations }`, with the `{ name, outcome }` of each step.
 */
export async function runSequence({ seed, stepCount }) {
  const random = createRandom(seed);
  const store = createShop();
  const steps = [];
  let violations = [];

  for (let index = 0; index < stepCount && violations.length === 0; index += 1) {
    jest.setSystemTime(START_DATE.getTime() + index * STEP_DURATION_MS);
    const name = random.pickItem(WEIGHTED_NAMES);
    const staff = pickStaff(random);
    const before = readRecords(store);
    const cashSession = before.cashSessions.findLast(({ staffId }) => staffId === staff.id);
    const outcome = await runStep(name, {
      random,
      store,
      staff,
      cashSession,
      saveId: `save${index}`,
    });
    steps.push({ name, outcome });
    if (outcome !== "stored") continue;

    const comparisons = compareStep({ name, staff, before, after: readRecords(store) });
    violations = describeMismatches(comparisons).map((text) => `step ${index} ${name}: ${text}`);
  }

  const records = readRecords(store);
  const comparisons = [
    ...AREAS.flatMap((area) => area.compareRecords(records)),
    ...compareSummaries(records),
  ];
  return {
    steps,
    violations: [...violations, ...describeMismatches(comparisons)].map(
      (text) => `seed ${seed} ${text}`,
    ),
  };
}
