/** @jest-environment-options {"isTriggerless": true} */
import { expectNoText, expectText, fill, press } from "../../support/app.js";
import { DEPOSIT_TERMS, fromDeposit, PrepaidShop, QUANTITY_TERMS } from "../../support/prepaid.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCashSession, addCustomer, cancelStoredOrder } from "../../support/trading.js";

let shop;
let owner;
let customerId;

beforeEach(async () => {
  shop = await PrepaidShop.create();
  owner = shop.business.owner;
  ({ customerId } = shop);
});

test("an edit returns the difference to the package", async () => {
  await shop.sellNewPackage();
  const { orderId } = await shop.saveOrder(6, 0);
  const app = await renderScreen(shop.cashier, "OrderDetail", { orderId });
  await app.openRoute("OrderEdit", { orderId });

  await fill("Jumlah Kiloan", "4");
  await expectText("Paket Hemat: dipakai 4 kg, sisa 46 kg");
  await fill("Alasan", "Salah timbang");
  await press("Simpan perubahan");

  await expectNoText("Simpan perubahan");
  await expectText("46 kg");
  expect(await shop.readRemainingQuantities()).toEqual([46]);
});

describe("an order whose package has expired", () => {
  let orderId;

  beforeEach(async () => {
    const { entryId } = await shop.sellNewPackage();
    ({ orderId } = await shop.saveOrder(6, 0));
    await shop.setValidThrough(entryId, "2025-01-31");
  });

  test("returns its quantity and no cash when it is cancelled", async () => {
    const app = await renderScreen(owner, "OrderDetail", { orderId });

    await press("Tindakan lain");
    await press("Batalkan pesanan");
    await expectText("6 kg kembali ke Paket Hemat.");
    await fill("Alasan", "Mesin rusak");
    await press("Batalkan pesanan");
    await expectText(/TBT-0001 dibatalkan/);
    await app.openRoute("PrepaidHistory", { customerId });

    await expectText(/^50 kg dari 50 kg hangus/);
    expect((await shop.readSessionTotals()).cash).toBe(300000);
  });

  test("has its cancelled quantity restored by an extension", async () => {
    await cancelStoredOrder(owner, orderId);
    await renderScreen(owner, "PrepaidHistory", { customerId });

    await press("Kelola Paket Hemat");
    await press("Perpanjang paket");
    await fill("Alasan", "Ganti rugi");
    await press("Simpan perpanjangan");

    await expectText(/^Sisa 50 kg dari 50 kg/);
  });
});

test("a merge joins both customers' deposits and packages", async () => {
  const fields = { customerId: await addCustomer(owner, { name: "Bu Wulan" }) };
  await shop.topUp(100000);
  await shop.topUp(20000, fields);
  await shop.sellNewPackage(QUANTITY_TERMS, fields);
  await renderScreen(owner, "CustomerDetail", { customerId });

  await press("Menu pelanggan");
  await press("Gabungkan pelanggan");
  await press("Bu Wulan");
  await fill("Alasan", "Orang yang sama");
  await press("Gabungkan");

  await expectText("Pelanggan digabung");
  await expectText("Deposit Rp120.000");
  await expectText("50 kg");
});

test("an entry of the history opens its order", async () => {
  await shop.topUp(100000);
  await shop.saveOrder(3.5, 24500, { tenders: [fromDeposit(24500)] });
  await renderScreen(shop.cashier, "PrepaidHistory", { customerId });

  await press("Dipakai");

  await expectText("Sisa deposit");
  await expectText("Rp75.500");
});

test("the owner pays a deposit out, without its bonus", async () => {
  await shop.sellNewPackage(DEPOSIT_TERMS);
  await addCashSession(owner, { openingIdr: 500000 });
  await renderScreen(owner, "PrepaidHistory", { customerId });
  await press("Kelola deposit");
  await press("Cairkan deposit");
  await fill("Alasan", "Pindah kota");

  await fill("Jumlah yang dicairkan", "220.000");
  await press("Cairkan sekarang");
  await expectText("Paling banyak Rp200.000. Bonus tidak bisa diuangkan.");
  await fill("Jumlah yang dicairkan", "200.000");
  await press("Cairkan sekarang");

  await expectText("Deposit Rp200.000 dicairkan");
  expect(await shop.readDeposit()).toBe(20000);
});

test("an adjustment asks again when the deposit changed behind its form", async () => {
  await shop.topUp(100000);
  await renderScreen(owner, "PrepaidHistory", { customerId });
  await press("Kelola deposit");
  await press("Sesuaikan deposit");
  await fill("Saldo baru, tanpa bonus", "110.000");
  await fill("Alasan", "Salah catat");
  await shop.saveOrder(3.5, 24500, { tenders: [fromDeposit(24500)] });

  await press("Simpan saldo");
  await expectText(/^Deposit baru saja berubah menjadi Rp75.500/);
  await press("Simpan saldo");

  await expectText("+Rp34.500");
});

test("the owner adjusts what is left of a package", async () => {
  await shop.sellNewPackage();
  await renderScreen(owner, "PrepaidHistory", { customerId });
  await press("Kelola Paket Hemat");
  await press("Sesuaikan sisa paket");

  await fill("Sisa yang benar", "31,5");
  await fill("Alasan", "Kartu lama");
  await press("Simpan sisa paket");

  await expectText("−18,5 kg");
});
