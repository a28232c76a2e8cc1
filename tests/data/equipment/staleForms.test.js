import { saveMachine } from "../../../data/equipment/machines.js";
import { changeStock, saveStockItem } from "../../../data/equipment/stock.js";
import { createTestBusiness } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";

const ITEM = { itemId: "soap", branchId: "tebet", name: "Sabun", unit: "liter", qty: 10, lowAt: 2 };
const MACHINE = { machineId: "washer", branchId: "tebet", name: "Mesin 1", kind: "washer" };
const COUNT = {
  logId: "count",
  itemId: "soap",
  kind: "correct",
  qty: 9,
  note: "Hitung ulang",
  expectedQty: 10,
};

let business;
let owner;

beforeEach(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
  await saveStockItem(owner, ITEM);
});

test("a count is rejected when the stock has changed since its form opened", async () => {
  await changeStock(owner, { logId: "use", itemId: "soap", kind: "use", qty: 4 });

  await expect(changeStock(owner, COUNT)).rejects.toMatchObject({
    code: "stock/changed",
    details: { qty: 6, quantity: "6 liter" },
  });
});

test("a repeated count succeeds, and logs once", async () => {
  await changeStock(owner, COUNT);

  await changeStock(owner, COUNT);

  expect(await business.list("stockItems/soap/logs")).toMatchObject([
    { id: "count", deltaQty: -1 },
    { id: "opening" },
  ]);
});

test("a retried new item with another branch is not reported as saved", () =>
  expectRejection(saveStockItem(owner, { ...ITEM, branchId: "depok" }), "save/input-changed"));

test("a retried new machine with another branch is not reported as saved", async () => {
  await saveMachine(owner, MACHINE);

  await expectRejection(
    saveMachine(owner, { ...MACHINE, branchId: "depok" }),
    "save/input-changed",
  );
});
