/** @jest-environment-options {"isTriggerless": true} */
import { editOrder } from "../../../data/orders/commands.js";
import { SERVICES } from "../../../dev/demoData/catalog.js";
import { HOUR_MS } from "../../../domain/duration.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { expectNoText, expectText, fill, findLabel, press } from "../../support/app.js";
import { BED_COVER, createTradingBusiness } from "../../support/corrections.js";
import { openOrderDetail } from "../../support/orderScreens.js";
import { renderScreen } from "../../support/renderScreen.js";
import { advanceToStatus, createEditInput } from "../../support/trading.js";

let business;
let orderId;

beforeEach(async () => {
  business = await createTradingBusiness({ services: SERVICES });
  orderId = await business.addUnpaidOrder();
});

function openOrderEdit() {
  return renderScreen(business.cashier, "OrderEdit", { orderId });
}

async function openEditFromDetail() {
  await openOrderDetail(business.cashier, orderId);
  await press("Tindakan lain");
  await press("Ubah pesanan");
}

test("a new weight needs a reason", async () => {
  await openOrderEdit();
  await fill("Jumlah Kiloan", "4");

  await press("Simpan perubahan");

  await expectText("Tulis alasan perubahan layanan atau potongan.");
});

test("a new weight and discount appear in the history with their reason", async () => {
  await openEditFromDetail();
  await fill("Jumlah Kiloan", "4");
  await press("Diskon dan poin");
  await fill("Diskon", "3.000");
  await press("Pakai potongan");
  await expectNoText("Pakai potongan");

  await fill("Alasan", "Ditimbang ulang");
  await press("Simpan perubahan");

  await press("Riwayat");
  await expectText("Rp24.500 menjadi Rp25.000 · Ditimbang ulang");
});

test("the details of a ready order change without a reason", async () => {
  await advanceToStatus(business.cashier, orderId, "ready");
  await openEditFromDetail();

  await fill("Jumlah potong", "12");
  await press("Sakura");
  await fill("Catatan", "Kemeja dipisah");
  await expectNoText("Alasan");
  await press("Simpan perubahan");

  await expectText("12 potong · Parfum: Sakura · Kemeja dipisah");
});

test("Kiloan corrected to a 6-hour service is due 6 hours after it was received", async () => {
  const { createdAt } = await business.readOrder(orderId);
  await openOrderEdit();

  await press(/^Kilat/);
  await fill("Alasan", "Minta kilat");
  await press("Simpan perubahan");

  await business.expectRecord(`orders/${orderId}`, {
    dueAt: new Date(createdAt.getTime() + 6 * HOUR_MS),
  });
});

test("the second of two phones is told, and keeps both its own change and the first one's", async () => {
  const order = await business.readOrder(orderId);
  await openOrderEdit();
  await fill("Jumlah Kiloan", "5");
  await fill("Alasan", "Salah timbang");
  await editOrder(
    business.owner,
    createEditInput(order, [...order.lines, createOrderLine(BED_COVER, 1)]),
  );

  await press("Simpan perubahan");

  await expectText(/^Isinya kini Kiloan 3,5 kg, Bed cover 1 pcs/);
  await findLabel("Jumlah Bed cover");
  expect((await business.readOrder(orderId)).totalIdr).toBe(59500);

  await press("Simpan perubahan");

  await business.expectRecord(`orders/${orderId}`, { totalIdr: 70000 });
});

test("a note that follows another phone's correction still needs no reason", async () => {
  await openOrderEdit();
  await fill("Catatan", "Kemeja dipisah");
  await business.editWeight(business.owner, orderId, 5);

  await press("Simpan perubahan");
  await expectText(/^Isinya kini Kiloan 5 kg/);
  await press("Simpan perubahan");

  await business.expectRecord(`orders/${orderId}`, { totalIdr: 35000, note: "Kemeja dipisah" });
});
