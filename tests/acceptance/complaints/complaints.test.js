/** @jest-environment-options {"isTriggerless": true} */
import {
  createComplaint,
  createRewashOrder,
  startComplaint,
} from "../../../data/complaints/complaints.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addOrder } from "../../support/trading.js";

let cashier;
let orderId;

beforeEach(async () => {
  const business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  ({ orderId } = await addOrder(business.owner));
});

test("a complaint logged from the list appears in the list", async () => {
  await renderScreen(cashier, "ComplaintList");
  await expectText("Belum ada komplain");

  await press("Catat komplain");
  await press("Rina Wulandari");
  await fill("Keluhan pelanggan", "Kaus kaki kurang satu");
  await press("Simpan komplain");

  await expectText("Kaus kaki kurang satu");
});

test("a complaint logged from an order appears on that order", async () => {
  await renderScreen(cashier, "OrderDetail", { orderId });

  await press("Tindakan lain");
  await press("Komplain");
  await press("Bau apek");
  await press("Simpan komplain");

  await expectText("Mulai cuci");
  await expectText("Bau apek.");
});

describe("a stored complaint", () => {
  const complaintId = "odor";

  beforeEach(() => createComplaint(cashier, { complaintId, orderId, text: "Bau apek" }));

  test("is started from the list", async () => {
    await renderScreen(cashier, "ComplaintList");

    await press("Bau apek");
    await press("Mulai tangani");

    await expectText("Mulai ditangani");
  });

  test("is resolved only with an outcome", async () => {
    await startComplaint(cashier, { complaintId });
    await renderScreen(cashier, "ComplaintDetail", { complaintId });
    await press("Tuntaskan");
    await press("Tuntaskan komplain");
    await expectText("Pilih salah satu hasil.");

    await press("Barang dikembalikan");
    await press("Tuntaskan komplain");

    await expectNoText("Tuntaskan komplain");
    await expectText("Dituntaskan");
    await expectText("Barang dikembalikan");
  });

  test("leads from the dashboard to a rewash order", async () => {
    await renderApp(cashier);
    await press("Komplain belum tuntas");

    await press("Tuntaskan");
    await press("Dicuci ulang");
    await fill("Kiloan (dari 3,5 kg)", "1,5");
    await press("Buat pesanan cuci ulang");

    await expectText("Pesanan cuci ulang TBT-0002 dibuat");
  });

  test("that is reopened after a rewash still links to that order", async () => {
    const lines = [{ serviceId: "kiloan", measuredQty: 1.5 }];
    await createRewashOrder(cashier, { saveId: "rewash", complaintId, lines });
    await renderScreen(cashier, "ComplaintDetail", { complaintId });

    await press("Buka lagi");
    await fill("Alasan", "Masih bau");
    await press("Buka lagi komplain");
    await expectText("Komplain dibuka lagi");
    await press("TBT-0002");

    await expectText("Cuci ulang dari TBT-0001");
  });
});
