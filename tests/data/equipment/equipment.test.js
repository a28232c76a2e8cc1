import { queryEquipmentLogs } from "../../../data/equipment/equipment.js";
import {
  queryMachines,
  recordMachineEvent,
  setMachineArchived,
} from "../../../data/equipment/machines.js";
import {
  changeStock,
  queryLowStockItems,
  queryStockItems,
  setStockItemArchived,
} from "../../../data/equipment/stock.js";
import { sendTransfer } from "../../../data/transfers/commands.js";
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

/** Runs `save` on two devices at once, and returns the error codes of the rejected calls. */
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
    expect(await business.list(`stockItems/${itemId}/logs`)).toHaveLength(3);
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
      kind: "use",
      qty: 4,
    };

    await changeStock(operator, input);
    await changeStock(operator, input);

    expect(await business.read(`stockItems/${input.itemId}`)).toMatchObject({ qty: 6 });
  });

  test("a retry with another quantity is rejected", async () => {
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
      expectedQty: 10,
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

  test("the opening quantity has a log entry", async () => {
    const itemId = await addStockItem(operator, { unit: "ml", qty: "20000" });

    expect(await business.list(`stockItems/${itemId}/logs`)).toMatchObject([
      { kind: "opening", qty: 20000, deltaQty: 20000, staffName: "Joko" },
    ]);
  });

  test("a use of 0,025 liter is stored exactly", async () => {
    const itemId = await addStockItem(operator);

    await changeStock(operator, { logId: createId(), itemId, kind: "use", qty: "0,025" });

    expect(await business.read(`stockItems/${itemId}`)).toMatchObject({ qty: 9.975 });
  });

  test("rejects a change of 2,5 liter to ml", async () => {
    const itemId = await addStockItem(operator, { qty: "2,5" });

    await expect(addStockItem(operator, { itemId, qty: "", unit: "ml" })).rejects.toMatchObject({
      code: "stock/unit-locked",
    });
  });

  test("an item without a log can change its unit", async () => {
    const itemId = await addStockItem(operator, { qty: "" });

    await addStockItem(operator, { itemId, qty: "", unit: "ml" });

    expect(await business.read(`stockItems/${itemId}`)).toMatchObject({ unit: "ml" });
  });

  test("the list ignores letter case", async () => {
    await addStockItem(business.owner, { branchId: "depok", name: "Pelembut" });
    await addStockItem(business.owner, { branchId: "depok", name: "gas" });

    const names = await listFieldValues(
      queryStockItems(business.owner, { branchId: "depok" }),
      "name",
    );

    expect(names).toEqual(["gas", "Pelembut"]);
  });

  test("lists hold low items first, by branch, without archived ones", async () => {
    const { owner } = await createTestBusiness();
    await addStockItem(owner);
    await addStockItem(owner, { name: "Parfum", qty: 1, branchId: "depok" });
    await setStockItemArchived(owner, {
      id: await addStockItem(owner, { qty: 0 }),
      archived: true,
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
    const { orderId } = await addOrder(business.owner);
    const input = { machineId, orderId, reason: "Bocor" };

    await recordMachineEvent(operator, { ...input, logId: "1", event: "started" });
    await recordMachineEvent(operator, { ...input, logId: "2", event: "broken" });
    await recordMachineEvent(operator, { ...input, logId: "3", event: "repaired" });

    expect(await business.list(`machines/${machineId}/logs`)).toMatchObject([
      { event: "started", orderCode: "TBT-0001", staffName: "Joko" },
      { event: "broken", orderCode: "TBT-0001", note: "Bocor", startedAt: expect.any(Date) },
      { event: "repaired", orderCode: null, note: "" },
    ]);
  });

  test("rejects an order in transit", async () => {
    const machineId = await addMachine(operator);
    const { orderId } = await addOrder(business.owner);
    await sendTransfer(business.owner, { transferId: createId(), orderId, toBranchId: "depok" });

    await expect(
      recordMachineEvent(operator, { logId: createId(), machineId, event: "started", orderId }),
    ).rejects.toMatchObject({ code: "order/in-transit" });
  });

  test("only one of two simultaneous machines with one name is saved", async () => {
    const results = await Promise.allSettled([
      addMachine(operator, { name: "Pengering" }),
      addMachine(business.owner, { name: " pengering" }),
    ]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["machine/name-taken"]);
  });

  test("rejects restoring a machine whose replacement has its name", async () => {
    const machine = { id: await addMachine(operator, { name: "Setrika" }), branchId: "tebet" };
    await setMachineArchived(business.owner, { ...machine, archived: true });
    await addMachine(operator, { name: "Setrika" });

    await expect(
      setMachineArchived(business.owner, { ...machine, archived: false }),
    ).rejects.toMatchObject({ code: "machine/name-taken" });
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

test.each([
  ["machines", "machineId", addMachine],
  ["stockItems", "itemId", addStockItem],
])("rejects an edit in %s after another device's edit", async (collection, idField, saveRecord) => {
  const id = await saveRecord(operator);
  const input = {
    [idField]: id,
    qty: "",
    expectedRecord: await business.read(`${collection}/${id}`),
  };
  await saveRecord(business.owner, { ...input, name: "Pertama" });

  await expect(saveRecord(operator, { ...input, name: "Kedua" })).rejects.toMatchObject({
    code: "save/record-changed",
  });
});

describe.each([
  ["machines", addMachine, setMachineArchived, queryMachines],
  ["stockItems", addStockItem, setStockItemArchived, queryStockItems],
])("archiving in %s", (collection, addRecord, setArchived, queryRecords) => {
  let record;

  beforeEach(async () => {
    const name = createId();
    record = { id: await addRecord(operator, { name }), branchId: "tebet", name };
  });

  test("is rejected for an operator", async () => {
    await expect(setArchived(operator, { ...record, archived: true })).rejects.toMatchObject({
      code: "access/role",
    });
  });

  test("keeps the record and its log readable", async () => {
    await setArchived(business.owner, { ...record, archived: true });

    const archive = queryRecords(operator, { branchId: "tebet", archived: true });
    const logs = queryEquipmentLogs(operator, { collection, id: record.id });
    expect(await listFieldValues(archive, "name")).toContain(record.name);
    expect(await listFieldValues(logs, "archived")).toContain(true);
  });

  test("is audited once when repeated, and so is restoring", async () => {
    await setArchived(business.owner, { ...record, archived: true });
    await setArchived(business.owner, { ...record, archived: true });
    await setArchived(business.owner, { ...record, archived: false });

    const auditEvents = await business.list("auditEvents");
    const kinds = auditEvents
      .filter(({ subject }) => subject === record.name)
      .map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(["equipmentArchive", "equipmentRestore"]);
    expect(await business.read(`${collection}/${record.id}`)).toMatchObject({ archived: false });
  });
});
