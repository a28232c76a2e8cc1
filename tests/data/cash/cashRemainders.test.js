import { closeCashSession } from "../../../data/cash/commands.js";
import { queryCashRemainders } from "../../../data/cash/dropQueries.js";
import { expireCashRemainders } from "../../../functions/src/cash/expireCashRemainders.js";
import { createTestBusiness } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { addExpense } from "../../support/expenses.js";
import { listFieldValues } from "../../support/queries.js";
import { addCashSession } from "../../support/trading.js";

let business;
let cashier;
let sessionId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier, { openingIdr: 285390 });
});

function closeSession(fields) {
  return closeCashSession(cashier, { sessionId, closingCountIdr: 285390, ...fields });
}

async function listAmounts(collection) {
  return (await business.list(collection)).map(({ amountIdr }) => amountIdr);
}

test.each([
  [undefined, [285390], []],
  [100000, [100000], [185390]],
  [0, [], [285390]],
])(
  "closing with remainderIdr %s leaves %j and drops %j",
  async (remainderIdr, expectedRemainders, expectedDrops) => {
    await closeSession({ remainderIdr });

    expect(await listAmounts("cashRemainders")).toEqual(expectedRemainders);
    expect(await listAmounts("cashDrops")).toEqual(expectedDrops);
    expect(await listAmounts("cashMovements")).toEqual([]);
  },
);

test("a remainder above the count is rejected", async () => {
  await expectRejection(
    closeSession({ remainderIdr: 285391 }),
    "cash-session/remainder-exceeds-count",
  );
});

test("a closing is rejected when an entry changed the variance that the user saw", async () => {
  await addExpense(cashier, { sessionId });

  await expectRejection(closeSession({ expectedVarianceIdr: 0 }), "cash-session/variance-changed");
});

test("of two concurrent openings, one claims the remainder", async () => {
  await closeSession();

  const results = await Promise.allSettled(
    [cashier, business.owner].map((client) => addCashSession(client, { remainderId: sessionId })),
  );

  expect(results.map(({ reason }) => reason?.code).filter(Boolean)).toEqual([
    "cash-session/remainder-claimed",
  ]);
  expect(await listAmounts("cashRemainders")).toEqual([]);
});

test("an opening with separate cash leaves the remainder unclaimed", async () => {
  await closeSession();

  await addCashSession(business.owner);

  expect(
    await listFieldValues(queryCashRemainders(cashier, { branchId: "tebet" }), "amountIdr"),
  ).toEqual([285390]);
});

test("a remainder becomes one pending drop after 3 days", async () => {
  await closeSession();
  // The task covers every business, so this date precedes the remainders of all other tests.
  await business.seed(`cashRemainders/${sessionId}`, { leftAt: new Date("2020-01-01T14:00Z") });

  await expireCashRemainders(new Date("2020-01-04T13:59Z"));
  expect(await listAmounts("cashDrops")).toEqual([]);

  await expireCashRemainders(new Date("2020-01-04T14:00Z"));
  expect(await listAmounts("cashRemainders")).toEqual([]);
  expect(await business.list("cashDrops")).toMatchObject([
    { source: "remainder", status: "pending", amountIdr: 285390, staffId: cashier.userId },
  ]);
});
