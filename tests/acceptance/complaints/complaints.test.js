import { createComplaint } from "../../../data/complaints/complaints.js";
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

test("a complaint ends in a free rewash, and is then reopened", async () => {
  await createComplaint(cashier, { complaintId: "odor", orderId, text: "Bau apek" });
  await renderApp(cashier);
  await press("Komplain belum tuntas");

  await press("Tuntaskan");
  await press("Dicuci ulang");
  await fill("Kiloan (dari 3,5 kg)", "1,5");
  await press("Buat pesanan cuci ulang");
  await expectText("Pesanan cuci ulang TBT-0002 dibuat");
  await press("Buka lagi");
  await fill("Alasan", "Masih bau");
  await press("Buka lagi komplain");
  await expectText("Komplain dibuka lagi");

  await press("TBT-0002");
  await expectText("Cuci ulang dari TBT-0001");
});
