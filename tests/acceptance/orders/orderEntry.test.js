/** @jest-environment-options {"isTriggerless": true} */
import { SERVICES } from "../../../dev/demoData/catalog.js";
import { expectNoText, expectText, fill, findLabel, press, renderApp } from "../../support/app.js";
import { createDeviceAtTime } from "../../support/appTime.js";
import { createTestBusiness } from "../../support/business.js";
import { expectSavedOrder, saveUnpaidOrder, startKiloanOrder } from "../../support/orderScreens.js";
import { addCashSession, addCustomer } from "../../support/trading.js";

let business;
let customerId;

beforeEach(async () => {
  business = await createTestBusiness({ services: SERVICES });
  customerId = await addCustomer(business.owner, { address: "Jl. Tebet Barat No. 7" });
});

function startOrder(quantityText) {
  return startKiloanOrder(business.owner, customerId, quantityText);
}

test("a service without a tile is added through the search", async () => {
  await startOrder();

  await press("Semua layanan");
  await fill("Cari layanan", "seli");
  await press("Selimut");

  await expectText("Rp39.500");
});

test("an invalid quantity shows its cause instead of the payment", async () => {
  await startOrder("1,238");

  await press("Lanjut bayar");

  await expectText("Paling banyak 2 angka di belakang koma.");
  await expectNoText("Pembayaran");
});

test("an order without lines asks for a service instead of the payment", async () => {
  await startOrder();
  await press("Hapus Kiloan");

  await press("Lanjut bayar");

  await expectText("Pilih minimal satu layanan.");
  await expectNoText("Pembayaran");
});

test("removing a line keeps the other's typed and stepped quantity", async () => {
  await startOrder();
  await press("Karpet");
  await fill("Jumlah Karpet", "6");

  await press("Hapus Kiloan");
  await press("Tambah Karpet");

  expect(await findLabel("Jumlah Karpet")).toHaveDisplayValue("6,5");
});

test("the due date follows the slowest line", async () => {
  const device = createDeviceAtTime("2026-03-02T10:00+07:00");
  const { openRoute } = await renderApp(business.owner, { device });
  await openRoute("NewOrder", { customerId });
  await press("Kiloan");
  await expectText(/^Siap Rab,\s4\sMar/);

  await press("Karpet");

  await expectText(/^Siap Sab,\s7\sMar/);
});

test("changing the customer keeps the lines and drops the redeemed points", async () => {
  await business.seed(`customers/${customerId}`, { points: 500 });
  await addCustomer(business.owner, { name: "Budi Santoso" });
  await startOrder();
  await press("Diskon dan poin");
  await fill("Tukar poin", "500");
  await press("Pakai potongan");
  await expectNoText("Pakai potongan");

  await press("Ganti pelanggan");
  await press("Budi Santoso");
  await saveUnpaidOrder();

  await expectSavedOrder(business, {
    customerName: "Budi Santoso",
    pointsRedeemed: 0,
    totalIdr: 24500,
  });
});

test("a weight above 20 kg is confirmed before the payment", async () => {
  await startOrder("35");

  await press("Lanjut bayar");
  await expectText("35 kg × Rp7.000");
  await press("Ya, sudah benar");

  await expectText("Terima dan simpan");
});

describe("a QRIS tender above the total", () => {
  beforeEach(async () => {
    await addCashSession(business.owner);
    await startOrder();
    await press("Lanjut bayar");
    await press("QRIS");
    await fill("Jumlah dibayar", "50000");
  });

  test("is rejected", async () => {
    await expectText("Pembayaran nontunai paling banyak Rp24.500.");
  });

  test("gives change once its method is cash", async () => {
    await press("Tunai");
    await press("Terima dan simpan");

    await expectText("Pesanan tersimpan");
    await expectText("Rp25.500");
  });
});

test("a reward lowers the total and spends its points", async () => {
  await business.seed(`customers/${customerId}`, { points: 2500 });
  await business.seed("rewards/voucher", { name: "Voucher", costPoints: 2000, discountIdr: 5000 });
  await startOrder();

  await press("Diskon dan poin");
  await press("Voucher");
  await press("Pakai potongan");
  await expectNoText("Pakai potongan");
  await saveUnpaidOrder();

  await expectText("Rp19.500");
  expect(await business.read(`customers/${customerId}`)).toMatchObject({ points: 500 });
});

test("an order covered by a discount and points saves without a payment", async () => {
  await business.seed(`customers/${customerId}`, { points: 9000 });
  await startOrder();

  await press("Diskon dan poin");
  await fill("Diskon", "20.000");
  await press("Pakai 4.500 poin");
  await press("Pakai potongan");
  await press("Simpan pesanan");

  await expectText("Lunas");
  await expectSavedOrder(business, { discountIdr: 20000, pointsRedeemed: 4500, totalIdr: 0 });
});

test("a price that changed behind the form is shown before the order is saved", async () => {
  await startOrder();
  await business.seed("services/kiloan", { priceIdr: 8000 });

  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText("Harga baru saja berubah. Totalnya kini Rp28.000. Periksa, lalu simpan lagi.");
  await expectText("Rp28.000");
  expect(await business.list("orders")).toEqual([]);

  await press("Bayar nanti");

  await expectText("Pesanan tersimpan");
  expect(await business.list("orders")).toMatchObject([{ totalIdr: 28000 }]);
});

test("moving the order to another branch applies that branch's prices", async () => {
  await business.seed("services/kiloan", { branchPricesIdr: { depok: 6000 } });
  await startOrder();

  await press("Ganti cabang");
  await press("Depok");
  await expectText("Rp21.000");
  await expectNoText("Rp24.500");
  await saveUnpaidOrder();

  await expectSavedOrder(business, { code: "DPK-0001", totalIdr: 21000 });
});

test("leaving a filled order asks before discarding it", async () => {
  await startOrder();

  await press("Kembali");
  await press("Buang isian");

  await expectNoText("Lanjut bayar");
});

test("a business without services is offered the starter price list first", async () => {
  const { owner } = await createTestBusiness({ services: [] });
  await renderApp(owner);

  await press("Pesanan baru");
  await press("Pakai daftar harga contoh");
  await press("Tambahkan 7 layanan");

  await expectText("Pelanggan baru");
});
