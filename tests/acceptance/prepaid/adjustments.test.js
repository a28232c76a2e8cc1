import { expectText, fill, press } from "../../support/app.js";
import { openScreen } from "../../support/openScreen.js";
import { fromDeposit, PrepaidShop } from "../../support/prepaid.js";

let shop;

beforeEach(async () => {
  shop = await PrepaidShop.create();
});

function openHistory() {
  return openScreen(shop.business.owner, "PrepaidHistory", { customerId: shop.customerId });
}

test("an adjustment asks again when the deposit changed behind its form", async () => {
  await shop.topUp(100000);
  await openHistory();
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
  await openHistory();
  await press("Kelola Paket Hemat");
  await press("Sesuaikan sisa paket");

  await fill("Sisa yang benar", "31,5");
  await fill("Alasan", "Kartu lama");
  await press("Simpan sisa paket");

  await expectText("−18,5 kg");
});
