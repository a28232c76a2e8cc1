/** @jest-environment-options {"isTriggerless": true} */
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  expectNoText,
  expectText,
  fill,
  findLabel,
  press,
  renderApp,
  setSwitch,
} from "../../support/app.js";
import { startKiloanOrder } from "../../support/orderScreens.js";
import { PrepaidShop, QUANTITY_TERMS } from "../../support/prepaid.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitUntil } from "../../support/waitUntil.js";
import { waitForCall } from "../../support/waitForCall.js";

let shop;

beforeEach(async () => {
  shop = await PrepaidShop.create();
});

async function startPackageOrder(quantityText) {
  await renderScreen(shop.cashier, "NewOrder", { customerId: shop.customerId });
  await fill("Jumlah Kiloan", quantityText);
}

test("a shop that sells neither sees nothing of them in a sale", async () => {
  await startKiloanOrder(shop.cashier, shop.customerId);
  await press("Lanjut bayar");
  await press("50.000");

  await expectText("Rp25.500");
  await expectNoText(/deposit|paket/i);
});

test("an order that a package covers takes 3 taps and the weight", async () => {
  await shop.sellNewPackage();
  await renderApp(shop.cashier);

  await press("Pesanan baru");
  await press("Rina Wulandari");
  expect(await findLabel("Jumlah Kiloan")).toHaveProp("autoFocus", true);
  await fill("Jumlah Kiloan", "6");
  await expectText("Paket Hemat: dipakai 6 kg, sisa 44 kg");
  await press("Simpan pesanan");

  await expectText("Pesanan tersimpan");
  await expectText("44 kg");
});

test("the receipt of a covered order shows what is left of the package", async () => {
  await shop.sellNewPackage();
  const { orderId } = await shop.saveOrder(6, 0);
  const { device } = await renderScreen(shop.cashier, "Receipt", { orderId });

  await press("Cetak nota");

  expect(JSON.stringify(await waitForCall(device.printer.printHtml))).toMatch(
    /Sisa Paket Hemat.*44 kg/,
  );
});

test("the excess over a package is billed", async () => {
  await shop.sellNewPackage({ ...QUANTITY_TERMS, qty: 2 });
  await startPackageOrder("3,5");

  await expectText("2 kg dari paket + 1,5 kg × Rp7.000");
  await press("Lanjut bayar");
  await press("Terima dan simpan");

  await expectText("Pesanan tersimpan");
  expect(await shop.business.list("orders")).toMatchObject([{ totalIdr: 10500, paidIdr: 10500 }]);
});

test("one tap turns the package off", async () => {
  await shop.sellNewPackage();
  await startPackageOrder("3,5");

  await setSwitch("Pakai paket", false);
  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText("Pesanan tersimpan");
  expect(await shop.readCustomer()).toMatchObject({
    balanceIdr: 24500,
    prepaid: { packages: [{ remainingQty: 50 }] },
  });
});

test("a package that is turned off stays off after a restart", async () => {
  await shop.sellNewPackage();
  await startPackageOrder("3,5");
  await setSwitch("Pakai paket", false);
  await waitUntil(async () =>
    expect(await AsyncStorage.getItem("orderDrafts:v1")).toContain('"usePackages":false'),
  );

  await renderApp(shop.cashier);
  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText("Pesanan tersimpan");
  expect(await shop.readCustomer()).toMatchObject({ balanceIdr: 24500 });
});

test("a package that is sold on the order form covers that order", async () => {
  await shop.addPackage();
  await startKiloanOrder(shop.cashier, shop.customerId, "6");

  await press("Deposit dan paket");
  await press("Jual paket");
  await press("Paket Hemat");
  await press("Terima dan jual paket");
  await expectText("TBT-D0001 · Rina Wulandari");
  await press("Selesai");

  await expectText("Paket Hemat: dipakai 6 kg, sisa 44 kg");
});

test("the deposit pays first, and cash pays the rest", async () => {
  await shop.topUp(10000);
  await startKiloanOrder(shop.cashier, shop.customerId);

  await press("Lanjut bayar");
  await expectText("Sisa tagihan Rp14.500");
  await fill("Uang diterima", "20.000");
  await press("Terima dan simpan");

  await expectText("Pesanan tersimpan");
  await expectText("Rp5.500");
  expect(await shop.readCustomer()).toMatchObject({ balanceIdr: 0, prepaid: { depositIdr: 0 } });
});

test("a Rp200.000 transfer on a Rp56.000 bill leaves Rp144.000 in the deposit", async () => {
  await startKiloanOrder(shop.cashier, shop.customerId, "8");
  await press("Lanjut bayar");

  await press("Transfer");
  await fill("Jumlah dibayar", "200.000");
  await setSwitch("Masukkan Rp144.000 ke deposit", true);
  await press("Terima dan simpan");

  await expectText("Pesanan tersimpan");
  await expectText("Masuk deposit");
  expect(await shop.readDeposit()).toBe(144000);
});

test("the deposit settles several receivables, without a session", async () => {
  await shop.topUp(100000);
  await shop.saveOrder(3.5, 24500);
  await shop.saveOrder(3.5, 24500);
  await renderScreen(await shop.business.addStaff("cashier"), "CustomerBalance", {
    customerId: shop.customerId,
  });

  await press("Terima bayar Rp49.000");
  await expectText("Sisa deposit Rp51.000");
  await press("Catat pembayaran");

  await press("Selesai");
  expect(await shop.readCustomer()).toMatchObject({
    balanceIdr: 0,
    prepaid: { depositIdr: 51000 },
  });
});
