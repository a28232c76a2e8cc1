import { archiveEquipment } from "../../../data/equipment/equipment.js";
import { queryMachines, recordMachineEvent } from "../../../data/equipment/machines.js";
import { changeStock, queryLowStockItems, queryStockItems } from "../../../data/equipment/stock.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addMachine, addStockItem } from "../../support/equipment.js";
import { listFieldValues } from "../../support/queries.js";
import { addOrder } from "../../support/trading.js";

let business;
let operator;

beforeAll(async () => {
  business = await createTestBusiness();
  operator = await business.addStaff("operator");
});

/** Runs `save` on two devices at once, and returns the error codes of the refused calls. */
async function saveSimultaneously(save, input) {
  const results = await Promise.allSettled(
    [operator, business.owner].map((client) => save(client, { logId: createId(), ...input })),
  );
  return results.flatMap(({ reason }) => reason?.code ?? []);
}

describe("stock", () => {
  test("two simultaneous uses both count", async () => {
    const itemId = await addStockItem(operator);

    await saveSimultaneously(changeStock, { itemId, kind: "use", qty: "3,35" });

    expect(await business.read(`stockItems/${itemId}`)).toMatchObject({ qty: 3.3 });
    expect(await business.list(`stockItems/${itemId}/logs`)).toHaveLength(2);
  });

  test("two simultaneous uses never take stock below 0", async () => {
    const itemId = await addStockItem(operator);

    const errorCodes = await saveSimultaneously(changeStock, { itemId, kind: "use", qty: 6 });

    expect(errorCodes).toEqual(["stock/insufficient"]);
    expect(await business.read(`stockItems/${itemId}`)).toMatchObject({ qty: 4 });
  });

  test("a retried change counts once", async () => {
    const input = {
      logId: createId(),
      itemId: await addStockItem(operator),
      kind: "receive",
      qty: 5,
    };

    await changeStock(operator, input);
    await changeStock(operator, input);

    expect(await business.read(`stockItems/${input.itemId}`)).toMatchObject({ qty: 15 });
  });

  test("a retry with another quantity is refused", async () => {
    const input = { logId: createId(), itemId: await addStockItem(operator), kind: "use" };
    await changeStock(operator, { ...input, qty: 5 });

    await expect(changeStock(operator, { ...input, qty: 2 })).rejects.toMatchObject({
      code: "save/input-changed",
    });
  });

  test("a correction sets the counted quantity", async () => {
    const itemId = await addStockItem(operator);

    await changeStock(operator, {
      logId: createId(),
      itemId,
      kind: "correct",
      qty: 0,
      note: "Bocor",
    });

    expect(await business.read(`stockItems/${itemId}`)).toMatchObject({ qty: 0, isLow: true });
  });

  test("editing the threshold keeps the quantity and updates the low flag", async () => {
    const itemId = await addStockItem(operator);

    await addStockItem(operator, { itemId, qty: "", lowAt: 12 });

    expect(await business.read(`stockItems/${itemId}`)).toMatchObject({ qty: 10, isLow: true });
  });

  test("lists hold low items first, by branch, without archived ones", async () => {
    const { owner } = await createTestBusiness();
    await addStockItem(owner);
    await addStockItem(owner, { name: "Parfum", qty: 1, branchId: "depok" });
    await archiveEquipment(owner, {
      collection: "stockItems",
      id: await addStockItem(owner, { qty: 0 }),
    });

    expect(await listFieldValues(queryStockItems(owner, { branchId: null }), "name")).toEqual([
      "Parfum",
      "Deterjen",
    ]);
    expect(await listFieldValues(queryStockItems(owner, { branchId: "tebet" }), "name")).toEqual([
      "Deterjen",
    ]);
    expect(await listFieldValues(queryLowStockItems(owner, { branchId: null }), "name")).toEqual([
      "Parfum",
    ]);
    expect(await listFieldValues(queryLowStockItems(owner, { branchId: "tebet" }), "name")).toEqual(
      [],
    );
  });
});

describe("machines", () => {
  test("only one of two simultaneous starts succeeds", async () => {
    const machineId = await addMachine(operator);

    const errorCodes = await saveSimultaneously(recordMachineEvent, {
      machineId,
      event: "started",
    });

    expect(errorCodes).toEqual(["machine/status-changed"]);
  });

  test("the log holds a use, its fault and the repair", async () => {
    const machineId = await addMachine(operator);
    const { orderId, code } = await addOrder(business.owner);
    const input = { machineId, order: { id: orderId, code }, reason: "Bocor" };

    await recordMachineEvent(operator, { ...input, logId: "1", event: "started" });
    await recordMachineEvent(operator, { ...input, logId: "2", event: "broken" });
    await recordMachineEvent(operator, { ...input, logId: "3", event: "repaired" });

    expect(await business.list(`machines/${machineId}/logs`)).toMatchObject([
      { event: "started", orderCode: "TBT-0001", staffName: "Joko" },
      { event: "broken", orderCode: "TBT-0001", note: "Bocor", startedAt: expect.any(Date) },
      { event: "repaired", orderCode: null, note: "" },
    ]);
  });

  test("the list follows the selected branch", async () => {
    await addMachine(business.owner, { branchId: "depok", name: "Mesin Depok" });

    expect(
      await listFieldValues(queryMachines(business.owner, { branchId: null }), "name"),
    ).toContain("Mesin Depok");
    expect(
      await listFieldValues(queryMachines(operator, { branchId: "tebet" }), "name"),
    ).not.toContain("Mesin Depok");
  });
});
