import { recordExpense } from "../../../data/expenses/commands.js";
import { createOrder } from "../../../data/orders/commands.js";
import { addOrderPhotos } from "../../../data/orders/orderWorkflows.js";
import { discardSave, readSave } from "../../../data/saves/commands.js";
import { PendingSaveStore } from "../../../data/saves/PendingSaveStore.js";
import { createTestBusiness } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { createProxiedClient } from "../../support/networkProxy.js";
import { createDeviceStorage, launchStore } from "../../support/pendingSaves.js";
import { addCustomer } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

const PHOTO = { id: "bill", base64: "AAAA", thumbnailBase64: "BBBB" };
const EXPENSE = { branchId: "tebet", category: "gas", amountIdr: 5000 };
const ORDER = {
  branchId: "tebet",
  customerId: "rina",
  lines: [{ serviceId: "kiloan", measuredQty: 3.5 }],
  expectedTotalIdr: 24500,
};

let business;
let client;
// The SDK starts no transaction while a commit is in flight, so the killed app has its own client.
let killedClient;
let proxy;
let deviceStorage;

beforeEach(async () => {
  business = await createTestBusiness();
  client = business.owner;
  ({ client: killedClient, proxy } = await createProxiedClient(business.owner));
  deviceStorage = createDeviceStorage();
  await addCustomer(business.owner, { customerId: "rina" });
});

afterEach(() => proxy.stop());

/** Submits the save "first" from a store that is then abandoned. Returns its held request. */
async function startSave(command, input, options) {
  const heldRequest = proxy.holdNextSave();
  const store = new PendingSaveStore(deviceStorage);
  const submission = store.submit(killedClient, command, input, { saveId: "first", ...options });
  return Promise.race([heldRequest, submission]);
}

describe.each([
  ["a client transaction", recordExpense, EXPENSE, "expenses"],
  ["a callable", createOrder, ORDER, "orders"],
])("after a restart during %s", (_, command, input, collectionName) => {
  let request;

  beforeEach(async () => {
    request = await startSave(command, input);
  });

  test("a committed save is stored", async () => {
    await request.deliver();

    const store = await launchStore(deviceStorage, client);

    expect(store.getPendingSaves(client)).toMatchObject([{ saveId: "first", status: "stored" }]);
  });

  test("a second entry is rejected", async () => {
    const store = new PendingSaveStore(deviceStorage);

    await expectRejection(store.submit(client, command, input), "save/unresolved");
  });

  test("a resent save and its delayed request make one record", async () => {
    const store = await launchStore(deviceStorage, client);

    await store.resend(client, "first");
    await request.deliver();

    expect(await business.list(collectionName)).toMatchObject([{ id: "first" }]);
  });

  test("a delayed request cannot commit a discarded save", async () => {
    const store = await launchStore(deviceStorage, client);

    await store.discard(client, "first");
    await request.deliver();

    expect(await business.list(collectionName)).toEqual([]);
    expect(store.getPendingSaves(client)).toEqual([]);
  });

  test("discarding reports a save that committed after the check", async () => {
    const store = await launchStore(deviceStorage, client);
    await request.deliver();

    expect(await store.discard(client, "first")).toEqual({ status: "stored" });
    expect(store.getPendingSaves(client)).toMatchObject([{ status: "stored" }]);
  });
});

describe("while the SDK's own commit hangs", () => {
  let request;
  let store;

  beforeEach(async () => {
    request = await startSave(recordExpense, EXPENSE);
    store = new PendingSaveStore(deviceStorage);
    await store.load(killedClient);
  });

  test("a check finds the stored save", async () => {
    await request.deliver();

    await store.check(killedClient, "first");

    expect(store.getPendingSaves(killedClient)).toMatchObject([{ status: "stored" }]);
  });

  test("the save can be discarded", async () => {
    expect(await store.discard(killedClient, "first")).toEqual({ status: "discarded" });
  });
});

test.each([readSave, discardSave])("%p denies another user's save", async (command) => {
  await recordExpense(client, { ...EXPENSE, saveId: "first" });
  const save = { saveId: "first", operation: "recordExpense" };

  await expectRejection(command(await business.addStaff("cashier"), save), "access/denied");
});

test("an answered save leaves no pending save and no file", async () => {
  await new PendingSaveStore(deviceStorage).submit(client, recordExpense, {
    ...EXPENSE,
    photo: PHOTO,
  });

  const store = await launchStore(deviceStorage, client);

  expect(store.getPendingSaves(client)).toEqual([]);
  expect(deviceStorage.files.listFileNames()).toEqual([]);
});

test("a rejected save is not pending", async () => {
  const store = new PendingSaveStore(deviceStorage);

  await expectRejection(
    store.submit(client, recordExpense, { ...EXPENSE, amountIdr: 0 }),
    "rupiah/zero",
  );

  expect(store.getPendingSaves(client)).toEqual([]);
});

test("a save that cannot be persisted is not sent", async () => {
  jest.spyOn(deviceStorage.storage, "setItem").mockRejectedValueOnce(new Error("disk is full"));
  const store = new PendingSaveStore(deviceStorage);

  await expectRejection(store.submit(client, recordExpense, EXPENSE), "save/storage-failed");

  expect(await business.list("expenses")).toEqual([]);
  expect(store.getPendingSaves(client)).toEqual([]);
});

test("a pending save waits for its own user on a shared device", async () => {
  const cashier = await business.addStaff("cashier");
  await startSave(recordExpense, EXPENSE);

  const store = await launchStore(deviceStorage, cashier);
  await store.submit(cashier, recordExpense, EXPENSE);
  await store.checkAll(client);

  expect(store.getPendingSaves(cashier)).toEqual([]);
  expect(store.getPendingSaves(client)).toMatchObject([{ saveId: "first", status: "unsent" }]);
});

test("an expense that is resent after a restart has its photo", async () => {
  await startSave(recordExpense, { ...EXPENSE, photo: PHOTO });

  await (await launchStore(deviceStorage, client)).resend(client, "first");

  expect((await business.read("expenses/first/photos/bill")).base64).toBe("AAAA");
});

test("the photos of an order that was stored before a restart are uploaded on launch", async () => {
  const followUps = [{ command: addOrderPhotos, input: { orderId: "first", photos: [PHOTO] } }];
  await (await startSave(createOrder, ORDER, { followUps })).deliver();

  await launchStore(deviceStorage, client);

  await waitUntil(() => expect(deviceStorage.files.listFileNames()).toEqual([]));
  expect((await business.read("orders/first/photos/bill")).base64).toBe("AAAA");
});
