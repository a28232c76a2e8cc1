/** @jest-environment-options {"isTriggerless": true} */
import { expectText, fill, press } from "../../support/app.js";
import { createTradingBusiness } from "../../support/corrections.js";
import { openOrderDetail } from "../../support/orderScreens.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCustomer } from "../../support/trading.js";

let business;
let orderId;
let otherCustomerId;

beforeEach(async () => {
  business = await createTradingBusiness();
  orderId = await business.addPaidOrder();
  otherCustomerId = await addCustomer(business.owner, { name: "Bu Rina" });
});

async function pressCustomerAction(label) {
  await renderScreen(business.owner, "CustomerDetail", { customerId: business.customerId });
  await press("Menu pelanggan");
  await press(label);
}

test("the owner moves an order to another customer", async () => {
  await openOrderDetail(business.owner, orderId);

  await press("Tindakan lain");
  await press("Ganti pelanggan");
  await press("Bu Rina");
  await fill("Alasan", "Salah pilih");
  await press("Pindahkan pesanan");

  await expectText("TBT-0001 kini atas nama Bu Rina");
  await press("Riwayat");
  await expectText("Rina Wulandari menjadi Bu Rina · Salah pilih");
});

test("a merge that keeps the other customer leads to their page", async () => {
  await pressCustomerAction("Gabungkan pelanggan");

  await press("Bu Rina");
  await fill("Alasan", "Orang yang sama");
  await press("Bu Rina");
  await press("Gabungkan");

  await expectText("Pelanggan digabung");
  await expectText("Bu Rina");
  await expectText(/TBT-0001/);
  await business.expectRecord(`customers/${otherCustomerId}`, { points: 245, orderCount: 1 });
});

test("the owner continues an interrupted merge", async () => {
  await business.seed(`customers/${business.customerId}`, {
    deleted: true,
    mergedIntoId: otherCustomerId,
  });
  await business.seed(`customers/${otherCustomerId}`, { mergingCustomerId: business.customerId });
  await renderScreen(business.owner, "CustomerDetail", { customerId: business.customerId });

  await press("Buka");
  await press("Lanjutkan");

  await business.expectRecord(`customers/${otherCustomerId}`, {
    points: 245,
    mergingCustomerId: null,
  });
});

test("deleting a customer whose paid order is in the shop is rejected, and leads to that order", async () => {
  await pressCustomerAction("Hapus pelanggan");

  await expectText(/^Hapus Rina Wulandari/);
  await press("Hapus pelanggan");

  await expectText("Pesanan TBT-0001 masih di outlet. Serahkan atau batalkan dulu.");
  await press("Buka TBT-0001");
  await expectText("Mulai cuci");
  expect((await business.readCustomer()).deleted).toBe(false);
});
