// The entries have the shapes that version 1.0 persisted.
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { createTestBusiness, KILOAN, TEBET } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { createDeviceStorage, launchStore } from "../../support/pendingSaves.js";
import {
  addCashSession,
  addCustomer,
  addOrder,
  addPayment,
  cancelStoredOrder,
} from "../../support/trading.js";

let business;
let owner;
let sessionId;
let deviceStorage;

beforeEach(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
  sessionId = await addCashSession(owner);
  deviceStorage = createDeviceStorage();
});

function writeEntry(scope, input) {
  const state = {
    [`${owner.userId}/${scope}`]: { documentId: "old", status: "unconfirmed", input },
  };
  return deviceStorage.storage.setItem("interruptedSaves", JSON.stringify({ state, version: 1 }));
}

async function resendUnsentSaves() {
  const store = await launchStore(deviceStorage, owner);
  for (const { saveId, status } of store.getPendingSaves(owner)) {
    if (status === "unsent") await store.resend(owner, saveId);
    await store.acknowledge(owner, saveId);
  }
}

async function writeOrderEntry() {
  await writeEntry("orders", {
    orderId: "old",
    branch: TEBET,
    customerId: await addCustomer(owner),
    customerName: "Rina Wulandari",
    lines: [createOrderLine(KILOAN, 3.5)],
    tender: { sessionId, method: "cash", tenderedIdr: 50000 },
    dueAt: { $date: "2099-01-05T03:00:00.000Z" },
    deliveryRequest: null,
    pieceCount: null,
    fragrance: "",
    note: "",
    photos: [],
    discountIdr: 500,
    pointsRedeemed: 0,
    reward: null,
  });
}

async function addUnpaidOrder(fields) {
  const { orderId } = await addOrder(owner, fields);
  return business.read(`orders/${orderId}`);
}

test("an order that is stored without a save record is announced by its code", async () => {
  await writeOrderEntry();
  await business.seed("orders/old", { code: "TBT-0007" });

  const store = await launchStore(deviceStorage, owner);

  expect(store.getPendingSaves(owner)).toMatchObject([
    { status: "stored", result: { code: "TBT-0007" }, summary: { amountIdr: 24000 } },
  ]);
});

test("an unsent order can be sent", async () => {
  await writeOrderEntry();

  await resendUnsentSaves();

  expect(await business.list("orders")).toMatchObject([
    { id: "old", paidIdr: 24000, dueAt: new Date("2099-01-05T03:00:00.000Z") },
  ]);
});

test("only the unpaid order of a partly stored settlement is paid", async () => {
  const firstOrder = await addUnpaidOrder();
  const secondOrder = await addUnpaidOrder({ customerId: firstOrder.customerId });
  const tender = { sessionId, method: "cash", tenderedIdr: 30000 };
  await writeEntry("payments/rina", {
    paymentId: "old",
    orders: [firstOrder, secondOrder],
    tender,
  });
  await business.seed(`payments/old-${firstOrder.id}`, { amountIdr: 24500 });

  await resendUnsentSaves();

  expect((await business.read(`orders/${secondOrder.id}`)).paidIdr).toBe(5500);
  expect((await business.read(`cashSessions/${sessionId}`)).paymentTotalsIdr.cash).toBe(5500);
});

test("an unsent payment keeps its tendered amount", async () => {
  const tender = { sessionId, method: "cash", tenderedIdr: 50000 };
  await writeEntry("payments/rina", { paymentId: "old", orders: [await addUnpaidOrder()], tender });

  await resendUnsentSaves();

  expect(await business.list("payments")).toMatchObject([
    { id: "old", amountIdr: 24500, tenderedIdr: 50000 },
  ]);
});

test("an unsent payment is rejected once the balance has changed", async () => {
  const order = await addUnpaidOrder();
  const tender = { sessionId, method: "cash", tenderedIdr: 50000 };
  await writeEntry("payments/rina", { paymentId: "old", orders: [order], tender });
  await addPayment(owner, { orderId: order.id, sessionId, tenderedIdr: 10000 });

  await expectRejection(resendUnsentSaves(), "payment/balance-changed");
});

test("an unsent refund can be sent", async () => {
  const { orderId } = await addOrder(owner);
  await addPayment(owner, { orderId, sessionId });
  await cancelStoredOrder(owner, orderId);
  const refund = { orderId, sessionId, method: "cash", refundDueIdr: 24500, reason: "Batal" };
  await writeEntry(`refunds/${orderId}`, { paymentId: "old", ...refund });

  await resendUnsentSaves();

  expect((await business.read(`orders/${orderId}`)).refundDueIdr).toBe(0);
});

test.each([
  [
    "expenses",
    "expenses",
    { expenseId: "old", branchId: "tebet", category: "gas", note: "", photo: null },
  ],
  ["cashMovements", "cashMovements/in", { movementId: "old", reason: "Modal" }],
])(
  "an unsent entry of %s is sent, and is not migrated again",
  async (collectionName, scope, input) => {
    await writeEntry(scope, { ...input, sessionId, amountIdr: 5000 });

    await resendUnsentSaves();

    expect(await business.list(collectionName)).toMatchObject([{ id: "old", amountIdr: 5000 }]);
    expect((await launchStore(deviceStorage, owner)).getPendingSaves(owner)).toEqual([]);
  },
);

test("an entry waits for its own user", async () => {
  await writeOrderEntry();
  await launchStore(deviceStorage, await business.addStaff("cashier"));

  const store = await launchStore(deviceStorage, owner);

  expect(store.getPendingSaves(owner)).toMatchObject([{ saveId: "old", status: "unsent" }]);
});
