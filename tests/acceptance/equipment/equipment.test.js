/** @jest-environment-options {"isTriggerless": true} */
import { setStockItemArchived } from "../../../data/equipment/stock.js";
import { sendTransfer } from "../../../data/transfers/commands.js";
import { expectText, fill, press, pressTab, renderApp } from "../../support/app.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addMachine, addStockItem } from "../../support/equipment.js";
import { waitForSubscription } from "../../support/offlineCache.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addOrder } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

describe("an operator", () => {
  async function openEquipmentTab() {
    await renderApp(await business.addStaff("operator"));
    await pressTab("Mesin");
  }

  test("adds a stock item", async () => {
    await openEquipmentTab();

    await press("Stok");
    await press("Tambah barang");
    await fill("Nama barang", "Deterjen");
    await fill("Stok awal", "10");
    await fill("Batas menipis", "3");
    await press("Simpan barang");

    await expectText("10 liter");
    expect(await business.list("stockItems")).toMatchObject([
      { name: "Deterjen", qty: 10, lowAt: 3 },
    ]);
  });

  test("sees on the dashboard that a use left the stock low", async () => {
    await addStockItem(business.owner);
    await openEquipmentTab();
    await press("Stok");

    await press("Pakai");
    await fill("Jumlah dipakai", "7,5");
    await press("Perbarui stok");
    await expectText("2,5 liter");
    await pressTab("Beranda");

    await expectText("1 stok menipis");
  });

  test("adds a machine", async () => {
    await openEquipmentTab();

    await press("Tambah mesin");
    await fill("Nama mesin", "Mesin cuci 1");
    await press("Simpan mesin");

    await expectText("Mesin cuci 1");
  });

  test("logs a machine's use with its order", async () => {
    await Promise.all([addOrder(business.owner), addMachine(business.owner)]);
    await openEquipmentTab();

    await press("Mulai pakai");
    await press("Rina Wulandari");
    await press("Selesai pakai");
    await press("Siap pakai");

    await expectText("Mulai · TBT-0001");
    await expectText("Selesai · TBT-0001");
  });

  test("sees an incoming transfer as a banner over the machine list", async () => {
    const { orderId } = await addOrder(business.owner, { branch: DEPOK });
    await openEquipmentTab();
    await expectText("Belum ada mesin");
    await waitForSubscription("pendingTransfers");

    await sendTransfer(business.owner, { transferId: createId(), orderId, toBranchId: "tebet" });

    await expectText("Kiriman masuk dari Depok");
  });
});

describe("an owner", () => {
  let itemId;

  beforeEach(async () => {
    itemId = await addStockItem(business.owner);
  });

  test("receives stock and books its cost", async () => {
    await renderScreen(business.owner, "StockItemDetail", { itemId });

    await press("Terima");
    await fill("Jumlah diterima", "5");
    await fill("Total harga beli (opsional)", "85000");
    await press("Simpan stok dan pengeluaran");

    await expectText("Sisa 15 liter");
    await waitUntil(async () =>
      expect(await business.list("expenses")).toMatchObject([
        { amountIdr: 85000, note: "Deterjen 5 liter" },
      ]),
    );
  });

  test("archives stock on hand, whose log stays readable", async () => {
    await renderScreen(business.owner, "StockItemDetail", { itemId });

    await press("Arsipkan");
    await expectText("Stoknya masih 10 liter.");
    await press("Ya, arsipkan");

    await expectText("Ada di arsip");
    await expectText("Stok awal");
  });

  test("restores an archived stock item", async () => {
    await setStockItemArchived(business.owner, { id: itemId, branchId: "tebet", archived: true });
    await renderScreen(business.owner, "StockItemDetail", { itemId });

    await press("Aktifkan lagi");

    await expectText("Diaktifkan lagi");
  });
});
