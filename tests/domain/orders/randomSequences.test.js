import { runSequence, STEP_NAMES } from "../../support/sequences/runSequence.js";

// These make the server's operations read and write the sequence's MemoryStore.
jest.mock("../../../functions/src/shared/commitOptimistically.js", () => ({
  commitOptimistically: (store, plan) => store.commitPlan(plan),
}));
jest.mock("../../../functions/src/shared/defineOperation.js", () => {
  const { parseInput } = jest.requireActual("../../../domain/fieldSchemas.js");
  const { assertRole } = jest.requireActual("../../../domain/roles.js");
  return {
    defineOperation:
      ({ schema, roles }, handler) =>
      (staff, input) => {
        assertRole(staff, roles);
        const { businessId: store } = staff;
        return handler(parseInput(schema, input), { business: store.getRecord(), staff });
      },
  };
});

const SEQUENCE_COUNT = 40;
const STEP_COUNT = 120;

const sequences = [];

beforeAll(async () => {
  jest.useFakeTimers();
  for (let seed = 1; seed <= SEQUENCE_COUNT; seed += 1) {
    sequences.push(await runSequence({ seed, stepCount: STEP_COUNT }));
  }
});

function listSteps() {
  return sequences.flatMap(({ steps }) => steps);
}

test("orders, payments, customers, points, prepaid balances, sessions and summaries agree", () => {
  expect(sequences.flatMap(({ violations }) => violations)).toEqual([]);
});

test("no input that a form can send is rejected as malformed", () => {
  const isMalformed = ({ outcome }) => /^(input|field|rupiah|quantity)\//.test(outcome);

  expect(listSteps().filter(isMalformed)).toEqual([]);
});

test.each(STEP_NAMES)("%s is stored at least 10 times", (stepName) => {
  const steps = listSteps().filter(
    ({ name, outcome }) => name === stepName && outcome === "stored",
  );

  expect(steps.length).toBeGreaterThanOrEqual(10);
});
