import { expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { addOrder } from "../../support/trading.js";

let cashier;
let orderId;

beforeEach(async () => {
  const business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  ({ orderId } = await addOrder(business.owner));
});

test("a complaint logged from the list goes from open to resolved", async () => {
  const { openRoute } = await renderApp(cashier);
  await openRoute("ComplaintList");
  await expectText("Belum ada komplain");
  await press("Catat komplain");
  await press("Rina Wulandari");
  await fill("Keluhan pelanggan", "Kaus kaki kurang satu");
  await press("Simpan komplain");

  await press("Kaus kaki kurang satu");
  await press("Mulai tangani");
  await expectText("Mulai ditangani");
  await press("Tuntaskan");
  await press("Tuntaskan komplain");
  await expectText("Pilih salah satu hasil.");
  await press("Barang dikembalikan");
  await press("Tuntaskan komplain");

  await expectText("Dituntaskan");
  await expectText("Barang dikembalikan");
});

test("a complaint logged from an order appears on that order", async () => {
  const { openRoute } = await renderApp(cashier);
  await openRoute("OrderDetail", { orderId });

  await press("Tindakan lain");
  await press("Komplain");
  await press("Bau apek");
  await press("Simpan komplain");

  await expectText("Mulai cuci");
  await expectText("Bau apek.");
});
