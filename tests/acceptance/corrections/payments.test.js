/** @jest-environment-options {"isTriggerless": true} */
import { writeOffOrder } from "../../../data/orders/commands.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { expectNoText, expectText, fill, press, setSwitch } from "../../support/app.js";
import { KILOAN } from "../../support/business.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { openOrderDetail } from "../../support/orderScreens.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCustomer, addPayment } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";

let business;

beforeEach(async () => {
  business = await createTradingBusiness();
});

async function pressOrderAction(client, orderId, label) {
  await openOrderDetail(client, orderId);
  await press("Tindakan lain");
  await press(label);
}

describe("a wrong payment", () => {
  test("the cashier voids it, which restores the balance and appears in the history", async () => {
    const orderId = await business.addPaidOrder();
    await pressOrderAction(business.cashier, orderId, "Batalkan Tunai Rp24.500");

    await fill("Alasan", "Belum bayar");
    await press("Batalkan pembayaran");

    await business.expectRecord(`orders/${orderId}`, { balanceIdr: 24500, pointsEarned: 0 });
    await press("Riwayat");
    await expectText("Tunai Rp24.500 · Belum bayar");
  });

  test("after closing, the owner records it again under the right method and order", async () => {
    const orderId = await business.addPaidOrder();
    const customerId = await addCustomer(business.owner, { name: "Budi" });
    const otherOrderId = await business.addUnpaidOrder({ customerId });
    await business.closeSession(100000);
    await pressOrderAction(business.owner, orderId, "Batalkan Tunai Rp24.500");
    await expectText("Sesi kasirnya sudah ditutup");

    await setSwitch("Catat ulang dengan benar", true);
    await press("QRIS");
    await press("Untuk pesanan");
    await press("Budi");
    await fill("Alasan", "Salah pesanan");
    await press("Batalkan dan catat ulang");

    await expectText("Pembayaran dicatat ulang");
    expect((await business.readOrder(orderId)).balanceIdr).toBe(24500);
    expect(await business.list("payments")).toContainEqual(
      expect.objectContaining({
        orderId: otherOrderId,
        method: "qris",
        amountIdr: 24500,
        sessionId: null,
      }),
    );
  });
});

describe("another phone pays Rp10.000 behind an open sheet", () => {
  function payInPart(orderId) {
    return addPayment(business.cashier, {
      orderId,
      sessionId: business.sessionId,
      tenderedIdr: 10000,
    });
  }

  test("the payment sheet says so, and records the new balance without change", async () => {
    const orderId = await business.addUnpaidOrder();
    await openOrderDetail(business.cashier, orderId);
    await press("Terima bayar");

    await payInPart(orderId);

    await expectText(/Rp24\.500 menjadi Rp14\.500/);
    await expectNoText("Kembalian");
    await press("Simpan pembayaran");
    await expectText("Pembayaran Rp14.500 diterima");
  });

  test("the settlement sheet does the same", async () => {
    const { cashier, customerId } = business;
    const orderId = await business.addUnpaidOrder();
    await business.addUnpaidOrder();
    await renderScreen(cashier, "CustomerBalance", { customerId });
    await press("Terima bayar Rp49.000");

    await payInPart(orderId);

    await expectText(/Rp49\.000 menjadi Rp39\.000/);
    await press("Catat pembayaran");
    await expectText("Pembayaran tercatat");
    await expectNoText("Kembalian");
    expect((await business.readCustomer()).balanceIdr).toBe(0);
  });
});

test("the origin refunds Rp70.000 of an order that was cancelled in another branch", async () => {
  const tender = { sessionId: business.sessionId, method: "cash", tenderedIdr: 70000 };
  const orderId = await business.addPaidOrder({ lines: [createOrderLine(KILOAN, 10)], tender });
  await business.transferToDepok(orderId);
  await business.cancelOrder(orderId);
  await openOrderDetail(business.cashier, orderId);

  await press("Kembalikan dana");
  await press("Kembalikan Rp70.000");

  await expectText("Rp70.000 dikembalikan");
  expect(await business.list("payments")).toContainEqual(
    expect.objectContaining({ branchId: "tebet", amountIdr: -70000 }),
  );
});

test("the owner writes off a balance", async () => {
  await pressOrderAction(business.owner, await business.addUnpaidOrder(), "Hapus tagihan");

  await fill("Alasan", "Pindah kota");
  await press("Hapus Rp24.500");

  await expectText("Tagihan TBT-0001 dihapus");
  expect((await business.readCustomer()).balanceIdr).toBe(0);
});

test("the owner restores a written-off balance", async () => {
  const orderId = await business.addUnpaidOrder();
  await runCorrection(writeOffOrder, business.owner, { orderId, expectedBalanceIdr: 24500 });
  await pressOrderAction(business.owner, orderId, "Pulihkan tagihan");

  await fill("Alasan", "Datang membayar");
  await press("Pulihkan Rp24.500");

  await business.expectRecord(`customers/${business.customerId}`, { balanceIdr: 24500 });
});

test("the cancellation sheet says when the points become negative", async () => {
  const orderId = await business.addPaidOrder();
  await business.addUnpaidOrder({ pointsRedeemed: 200 });

  await pressOrderAction(business.owner, orderId, "Batalkan pesanan");

  await expectText("Poin Rina Wulandari menjadi −200");
  await fill("Alasan", "Tidak jadi");
  await press("Batalkan pesanan");
  await business.expectRecord(`customers/${business.customerId}`, { points: -200 });
});

test("a cancellation asks again after another device takes a payment", async () => {
  const orderId = await business.addUnpaidOrder();
  await pressOrderAction(business.owner, orderId, "Batalkan pesanan");
  await fill("Alasan", "Tidak jadi");
  await addPayment(business.cashier, { orderId, sessionId: business.sessionId });

  await press("Batalkan pesanan");
  await expectText(/^Pesanan ini diubah di perangkat lain.*sudah dibayar Rp24\.500/);
  await expectText("Perlu dikembalikan");
  await press("Batalkan pesanan");

  await business.expectRecord(`orders/${orderId}`, { status: "cancelled", refundDueIdr: 24500 });
});

test("a customer's unpaid orders are shared as one statement, with their name as text", async () => {
  const customerId = await addCustomer(business.owner, { name: "Kos <b>Melati</b>" });
  await business.addUnpaidOrder({ customerId });
  await business.addUnpaidOrder({ customerId, discountIdr: 500 });
  const { device } = await renderScreen(business.cashier, "CustomerBalance", { customerId });

  await press("Bagikan tagihan (PDF)");

  const { html } = await waitForCall(device.printer.sharePdf);
  expect(html).toMatch(/Kos &lt;b&gt;Melati.*Rp48\.500.*TBT-0001.*TBT-0002/s);
});
