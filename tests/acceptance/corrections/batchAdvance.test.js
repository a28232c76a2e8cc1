/** @jest-environment-options {"isTriggerless": true} */
import { screen } from "@testing-library/react-native";
import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { expectNoText, expectText, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { expectStoredOrder, openOrderList } from "../../support/orderScreens.js";
import { holdNextTapBlock } from "../../support/tapBlocker.js";
import { addOrderFor } from "../../support/trading.js";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

async function selectOrders(tabLabel, names) {
  await press(tabLabel);
  await expectText(names[0]);
  await press("Pilih beberapa");
  for (const name of names) await press(name);
}

test("an unpaid order in a batch is handed over only after its own question", async () => {
  const orderId = await addOrderFor(cashier, "Rina", "ready");
  await openOrderList(await business.addStaff("operator"));
  await selectOrders("Siap", ["Rina"]);

  await press("Serahkan");
  await expectText("1 pesanan perlu diserahkan satu per satu");
  await press("Serahkan");
  await press("Serahkan, bayar nanti");

  await expectStoredOrder(business, orderId, { status: "delivered" });
});

test("a batch reports an order that another device advanced, and does not move it again", async () => {
  const orderId = await addOrderFor(cashier, "Rina", "washed");
  await addOrderFor(cashier, "Budi", "washed");
  await openOrderList(cashier);
  await selectOrders("Proses", ["Rina", "Budi"]);
  await advanceOrder(cashier, { orderId, expectedStatus: "washed" });

  await press("Mulai setrika");

  await expectText("1 pesanan diperbarui");
  await expectText("Statusnya sudah diubah di perangkat lain.");
  await expectStoredOrder(business, orderId, { status: "ironing" });
});

test("a batch leaves out a selected order that a filter hides", async () => {
  const hiddenOrderId = await addOrderFor(cashier, "Rina");
  await addOrderFor(cashier, "Budi", "washed");
  await openOrderList(cashier);
  await selectOrders("Antre", ["Rina"]);

  await press("Proses");
  await press("Budi");
  await press("Mulai setrika");

  await expectText("1 pesanan diperbarui");
  await expectStoredOrder(business, hiddenOrderId, { status: "received" });
});

test("taps are blocked when another device's advance moves the rows", async () => {
  const orderId = await addOrderFor(cashier, "Rina");
  await addOrderFor(cashier, "Budi");
  await openOrderList(cashier);
  await expectText("Rina");
  await holdNextTapBlock();

  await advanceOrder(cashier, { orderId, expectedStatus: "received" });

  await expectNoText("Rina");
  expect(screen.queryAllByTestId("tapBlocker").length).toBe(1);
});
