import { serverTimestamp } from "firebase/firestore";
import { saveLoggedChange } from "../../data/equipment/equipment.js";
import { setMachineArchived } from "../../data/equipment/machines.js";
import { setStockItemArchived } from "../../data/equipment/stock.js";
import { createId } from "../support/clients.js";
import { addMachine, addStockItem } from "../support/equipment.js";
import {
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  OVERSIZED_ID,
  setAs,
  updateAs,
} from "../support/rules.js";

const BRANCH_STAFF = ["owner", "cashier", "operator"];

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
});

describe.each([
  [
    "machines",
    addMachine,
    setMachineArchived,
    { status: "in_use", statusChangedAt: serverTimestamp() },
  ],
  ["stockItems", addStockItem, setStockItemArchived, { qty: 20 }],
])("%s", (collection, addRecord, setArchived, loggedFields) => {
  let path;

  beforeAll(async () => {
    path = `${business.path}/${collection}/${await addRecord(actors.operator)}`;
  });

  async function createCopy(name, id = createId()) {
    const fields = (await getAs(actors.owner, path)).data();
    return setAs(actors[name], `${business.path}/${collection}/${id}`, {
      ...fields,
      ...(fields.statusChangedAt && { statusChangedAt: serverTimestamp() }),
      ...(fields.qty && { qty: 0, isLow: true, lastLogId: null }),
      createdAt: serverTimestamp(),
    });
  }

  describe.each([
    ["read", (name) => getAs(actors[name], path)],
    ["read the log", (name) => listAs(actors[name], `${path}/logs`)],
    ["rename", (name) => updateAs(actors[name], path, { name: "Baru" })],
    ["create", createCopy],
  ])("%s", (action, sendRequest) => {
    test.each(BRANCH_STAFF)("is allowed for %s", (name) => expectAllowed(sendRequest(name)));

    test.each(listActorsExcept(...BRANCH_STAFF))("is denied for %s", (name) =>
      expectDenied(sendRequest(name)),
    );
  });

  test.each([
    { branchId: "depok" },
    { name: "" },
    { extra: 1 },
    { unit: "ml" },
    { archived: true },
  ])("cannot take %j", async (fields) => {
    await expectDenied(updateAs(actors.owner, path, fields));
  });

  test("cannot change state without a log entry", async () => {
    await expectDenied(updateAs(actors.owner, path, { ...loggedFields, lastLogId: "missing" }));
  });

  test("cannot be archived without an audit event", async () => {
    const target = { collection, id: await addRecord(actors.owner), logId: createId() };
    const createChange = () => ({
      changes: { archived: true },
      logFields: { archived: true, note: "" },
    });

    await expectDenied(saveLoggedChange(actors.owner, target, { createChange }));
  });

  test.each(["cashier", "operator"])("cannot be archived by %s", async (name) => {
    const client = { ...actors[name], staff: { ...actors[name].staff, role: "owner" } };
    const id = await addRecord(actors.owner);

    await expectDenied(setArchived(client, { id, branchId: "tebet", archived: true }));
  });

  test("cannot have an oversized id", async () => {
    await expectDenied(createCopy("owner", OVERSIZED_ID));
  });

  test("cannot be deleted", async () => {
    await expectDenied(deleteAs(actors.owner, path));
  });
});

describe("stock log", () => {
  async function commitUse({ qty, deltaQty, logId = createId(), note = "" }) {
    const target = {
      collection: "stockItems",
      id: await addStockItem(actors.operator),
      logId,
    };
    await saveLoggedChange(actors.operator, target, {
      createChange: () => ({
        changes: { qty, isLow: qty <= 3 },
        logFields: { kind: "use", qty, deltaQty, note },
      }),
    });
    return `${business.path}/stockItems/${target.id}/logs/${target.logId}`;
  }

  test.each([
    ["takes stock below 0", { qty: -1, deltaQty: -11 }],
    ["understates the change", { qty: 5, deltaQty: -1 }],
    ["adds stock", { qty: 11, deltaQty: 1 }],
    ["has an oversized id", { qty: 9, deltaQty: -1, logId: OVERSIZED_ID }],
    ["has an oversized note", { qty: 9, deltaQty: -1, note: "x".repeat(501) }],
  ])("denies a use that %s", async (name, change) => {
    await expectDenied(commitUse(change));
  });

  test("denies an opening quantity without an entry", async () => {
    const fields = (
      await getAs(actors.owner, `${business.path}/stockItems/${await addStockItem(actors.owner)}`)
    ).data();
    const copy = { ...fields, lastLogId: null, createdAt: serverTimestamp() };

    await expectDenied(setAs(actors.owner, `${business.path}/stockItems/${createId()}`, copy));
  });

  test("denies an edit of an entry", async () => {
    const logPath = await commitUse({ qty: 9, deltaQty: -1 });

    await expectDenied(updateAs(actors.owner, logPath, { note: "Diubah" }));
  });

  test("denies the deletion of an entry", async () => {
    const logPath = await commitUse({ qty: 9, deltaQty: -1 });

    await expectDenied(deleteAs(actors.owner, logPath));
  });
});

describe("machine log", () => {
  async function commitStart({ logId = createId(), ...overrides } = {}) {
    const target = { collection: "machines", id: await addMachine(actors.operator), logId };
    const logFields = {
      event: "started",
      orderId: null,
      orderCode: null,
      note: "",
      startedAt: null,
    };
    await saveLoggedChange(actors.operator, target, {
      createChange: () => ({
        changes: { status: "in_use", statusChangedAt: serverTimestamp() },
        logFields: { ...logFields, ...overrides },
      }),
    });
  }

  test("accepts the start of an idle machine", async () => {
    await expectAllowed(commitStart());
  });

  test.each([
    ["names another event", { event: "repaired" }],
    ["names an order that the machine lacks", { orderCode: "TBT-0001" }],
    ["has the start time of an earlier run", { startedAt: new Date(0) }],
    ["has an oversized id", { logId: OVERSIZED_ID }],
  ])("denies a start that %s", async (_, overrides) => {
    await expectDenied(commitStart(overrides));
  });
});
