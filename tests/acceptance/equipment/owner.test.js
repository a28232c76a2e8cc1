import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { addStockItem } from "../../support/equipment.js";
import { openScreen } from "../../support/openScreen.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
  await openScreen(business.owner, "StockItemDetail", {
    itemId: await addStockItem(business.owner),
  });
});

test("an owner receives stock and books its cost", async () => {
  await press("Terima");
  await fill("Jumlah diterima", "5");
  await fill("Total harga beli (opsional)", "85000");
  await press("Simpan stok dan pengeluaran");

  await expectText("Sisa 15 liter");
  expect(await business.list("expenses")).toMatchObject([
    { amountIdr: 85000, note: "Deterjen 5 liter" },
  ]);
});

test("an owner archives stock on hand, reads its log, and restores it", async () => {
  await press("Arsipkan");
  await expectText("Stoknya masih 10 liter.");
  await press("Ya, arsipkan");
  await expectText("Ada di arsip");
  await expectText("Stok awal");
  await press("Aktifkan lagi");

  await expectText("Diaktifkan lagi");
});
