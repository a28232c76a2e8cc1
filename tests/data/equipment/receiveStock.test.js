import { receiveStock, setStockItemArchived } from "../../../data/equipment/stock.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addStockItem } from "../../support/equipment.js";
import { addCashSession } from "../../support/trading.js";

let business;
let input;

beforeAll(async () => {
  business = await createTestBusiness();
});

beforeEach(async () => {
  input = { saveId: createId(), itemId: await addStockItem(business.owner), qty: "2,5" };
});

async function readOutcome() {
  const { qty } = await business.read(`stockItems/${input.itemId}`);
  return { qty, expense: await business.read(`expenses/${input.saveId}`) };
}

test("an operator receives stock without an expense", async () => {
  await receiveStock(await business.addStaff("operator"), input);

  expect(await readOutcome()).toEqual({ qty: 12.5, expense: null });
});

test("a cost becomes a supplies expense that names the goods", async () => {
  await receiveStock(business.owner, { ...input, costIdr: "45.000", note: "Toko Jaya" });

  expect(await readOutcome()).toMatchObject({
    qty: 12.5,
    expense: {
      category: "supplies",
      amountIdr: 45000,
      note: "Deterjen 2,5 liter · Toko Jaya",
      sessionId: null,
    },
  });
});

test("a repeated save changes the stock and the session once", async () => {
  const cashier = await business.addStaff("cashier");
  const sessionId = await addCashSession(cashier);

  await receiveStock(cashier, { ...input, costIdr: 45000, sessionId });
  await receiveStock(cashier, { ...input, costIdr: 45000, sessionId });

  expect(await readOutcome()).toMatchObject({ qty: 12.5, expense: { sessionId } });
  expect(await business.read(`cashSessions/${sessionId}`)).toMatchObject({ expensesIdr: 45000 });
});

test("a cost above the session's cash stores neither the stock nor the expense", async () => {
  const sessionId = await addCashSession(business.owner);

  await expect(
    receiveStock(business.owner, { ...input, costIdr: 100001, sessionId }),
  ).rejects.toMatchObject({
    code: expect.stringContaining("insufficient"),
  });
  expect(await readOutcome()).toEqual({ qty: 10, expense: null });
});

test("rejects an operator's cost, and stores nothing", async () => {
  const operator = await business.addStaff("operator");

  await expect(receiveStock(operator, { ...input, costIdr: 45000 })).rejects.toMatchObject({
    code: "access/role",
  });
  expect(await readOutcome()).toEqual({ qty: 10, expense: null });
});

test("rejects an archived item", async () => {
  await setStockItemArchived(business.owner, { id: input.itemId, archived: true });

  await expect(receiveStock(business.owner, input)).rejects.toMatchObject({
    code: "equipment/archived",
  });
});
