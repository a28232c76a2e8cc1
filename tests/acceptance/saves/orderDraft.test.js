/** @jest-environment-options {"isTriggerless": true} */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { OrderDraftStore } from "../../../data/orders/OrderDraftStore.js";
import { expectText, findLabel, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { startKiloanOrder } from "../../support/orderScreens.js";
import { addCustomer } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

const RESTORED_TEXT = "Ini pesanan Anda yang tadi belum disimpan.";

let business;
let cashier;
let customerId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  customerId = await addCustomer(cashier);
  await startKiloanOrder(cashier, customerId, "3,5");
  await waitUntil(async () => expect(await readStoredDrafts()).toContain('"3,5"'));
});

afterEach(() => jest.restoreAllMocks());

function readStoredDrafts() {
  return AsyncStorage.getItem("orderDrafts:v1");
}

function expectNoStoredDraft() {
  return waitUntil(async () => expect(await readStoredDrafts()).toBe("{}"));
}

test("a half-filled order opens after a restart, and saving it erases the draft", async () => {
  await renderApp(cashier);
  await expectText(RESTORED_TEXT);
  expect(await findLabel("Jumlah Kiloan")).toHaveDisplayValue("3,5");

  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText("Pesanan tersimpan");
  expect(await business.list("orders")).toMatchObject([{ totalIdr: 24500 }]);
  expect(await readStoredDrafts()).toBe("{}");
});

test("an order is not sent while its draft cannot be erased", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(OrderDraftStore.prototype, "writeDrafts").mockRejectedValue(new Error("disk is full"));

  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText(
    "Belum tersimpan, karena penyimpanan ponsel tidak bisa ditulisi. Kosongkan sebagian ruangnya, lalu coba lagi.",
  );
  expect(await business.list("orders")).toEqual([]);
});

test("discarding the order erases the draft", async () => {
  await press("Kembali");
  await press("Buang isian");

  await expectNoStoredDraft();
});

test("a sign-out on a personal phone erases the draft", async () => {
  await renderApp(null);

  await expectNoStoredDraft();
});
