import { getDocsFromServer } from "firebase/firestore";
import {
  queryPeriodSummaries,
  queryReceivableTotals,
  queryStatusCounts,
  queryUnreviewedCounts,
} from "../../data/reports/summaries.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  setAs,
} from "../support/rules.js";

const PERIODS = { firstPeriod: "2027-01", lastPeriod: "2027-01" };
const SUMMARY_KINDS = [
  {
    kind: "statusCounts",
    buildQuery: queryStatusCounts,
    readers: ["owner", "cashier", "operator"],
  },
  { kind: "receivables", buildQuery: queryReceivableTotals, readers: ["owner", "cashier"] },
  { kind: "day", buildQuery: queryPeriodSummaries, readers: ["owner", "cashier"] },
  { kind: "month", buildQuery: queryPeriodSummaries, readers: ["owner"] },
  { kind: "privateDay", buildQuery: queryPeriodSummaries, readers: ["owner"] },
  { kind: "auditMonth", buildQuery: queryPeriodSummaries, readers: ["owner"] },
  { kind: "unreviewedCounts", buildQuery: queryUnreviewedCounts, readers: ["owner"] },
];

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  for (const { kind } of SUMMARY_KINDS) {
    await business.seed(`summaries/${kind}`, { kind, branchId: "tebet" });
  }
});

describe.each(SUMMARY_KINDS)("$kind summaries", ({ kind, buildQuery, readers }) => {
  function listSummaries(name, branchId) {
    return getDocsFromServer(buildQuery(actors[name], { kinds: [kind], branchId, ...PERIODS }));
  }

  test.each(readers)("%s lists them for the branch", async (name) => {
    await expectAllowed(listSummaries(name, "tebet"));
  });

  test.each(listActorsExcept(...readers))("%s cannot list them", async (name) => {
    await expectDenied(listSummaries(name, "tebet"));
  });

  test.each(listActorsExcept(...readers))("%s cannot read one", async (name) => {
    await expectDenied(getAs(actors[name], `${business.path}/summaries/${kind}`));
  });

  test("the owner lists them for all branches", async () => {
    await expectAllowed(listSummaries("owner", null));
  });

  test("a cashier cannot list them for all branches", async () => {
    await expectDenied(listSummaries("cashier", null));
  });
});

test.each(ACTOR_NAMES)("%s cannot list processed events", async (name) => {
  await expectDenied(listAs(actors[name], `${business.path}/processedEvents`));
});

describe.each(["summaries/day", "processedEvents/event"])("%s", (path) => {
  test.each(ACTOR_NAMES)("%s cannot write it", async (name) => {
    await expectDenied(setAs(actors[name], `${business.path}/${path}`, { branchId: "tebet" }));
  });

  test("the owner cannot delete it", async () => {
    await expectDenied(deleteAs(actors.owner, `${business.path}/${path}`));
  });
});
