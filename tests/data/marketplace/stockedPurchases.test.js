import { receiveStock } from "../../../data/equipment/stock.js";
import { createId } from "../../support/clients.js";
import { seedDocuments } from "../../support/database.js";
import { addStockItem } from "../../support/equipment.js";
import {
  createActors,
  deleteAs,
  expectDenied,
  getAs,
  listActorsExcept,
  setAs,
} from "../../support/rules.js";
import { addCashSession } from "../../support/trading.js";

let business;
let actors;
let itemId;
let purchaseId;

beforeAll(async () => {
  ({ business, actors } = await createActors());
});

beforeEach(async () => {
  itemId = await addStockItem(business.owner);
  purchaseId = createId();
  await seedDocuments({
    [`purchases/${purchaseId}`]: { buyerBusinessId: business.id, status: "paid" },
  });
});

function stockPurchase(overrides) {
  return receiveStock(business.owner, {
    saveId: createId(),
    itemId,
    qty: 5,
    costIdr: 85000,
    note: "",
    purchaseId,
    ...overrides,
  });
}

test("two phones add a purchase to the stock and the expenses once", async () => {
  const saveIds = [createId(), createId()];

  const results = await Promise.allSettled(saveIds.map((saveId) => stockPurchase({ saveId })));

  expect(results.map(({ reason }) => reason?.code).sort()).toEqual([
    "purchase/already-stocked",
    undefined,
  ]);
  expect((await business.read(`stockItems/${itemId}`)).qty).toBe(15);
  expect((await business.list("expenses")).filter(({ id }) => saveIds.includes(id))).toMatchObject([
    { amountIdr: 85000 },
  ]);
});

test("a purchase's cost can come from a cash session", async () => {
  const sessionId = await addCashSession(business.owner);

  await stockPurchase({ sessionId });

  expect((await business.read(`cashSessions/${sessionId}`)).expensesIdr).toBe(85000);
});

test.each([{ status: "pending" }, { buyerBusinessId: "other" }])(
  "the rules deny a purchase with %j",
  async (fields) => {
    await seedDocuments({ [`purchases/${purchaseId}`]: fields });

    await expectDenied(stockPurchase());
  },
);

test("the rules deny a record without its log entry", async () => {
  await expectDenied(
    setAs(business.owner, `${business.path}/stockedPurchases/${purchaseId}`, {
      itemId,
      logId: "missing",
    }),
  );
});

test("the owner cannot delete the record", async () => {
  await stockPurchase();

  await expectDenied(deleteAs(business.owner, `${business.path}/stockedPurchases/${purchaseId}`));
});

test.each(listActorsExcept("owner"))("%s cannot read the record", async (name) => {
  const path = `${business.path}/stockedPurchases/${purchaseId}`;

  await expectDenied(getAs(actors[name], path));
});

test.each(listActorsExcept("owner"))("%s cannot create the record", async (name) => {
  const path = `${business.path}/stockedPurchases/${purchaseId}`;

  await expectDenied(setAs(actors[name], path, { itemId, logId: "opening" }));
});
