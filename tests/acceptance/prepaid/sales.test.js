import { getBusinessDate } from "../../../domain/businessDate.js";
import { expectText, fill, press, renderApp } from "../../support/app.js";
import {
  disconnectDuringSave,
  killAppDuringSave,
  renderProxiedScreen,
  setNetworkOnline,
} from "../../support/interruptions.js";
import { DEPOSIT_TERMS, fromDeposit, PrepaidShop } from "../../support/prepaid.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitForCall } from "../../support/waitForCall.js";

let shop;
let customerId;

beforeEach(async () => {
  shop = await PrepaidShop.create();
  ({ customerId } = shop);
});

test("the owner adds a package", async () => {
  await renderScreen(shop.business.owner, "Prepaid");
  await press("Daftar paket");
  await press("Tambah paket");

  await fill("Nama paket", "Paket 50 kg");
  await fill("Harga paket", "300.000");
  await fill("Isi paket", "50");
  await fill("Masa berlaku", "30");
  await press("Kiloan");
  await press("Simpan paket");

  await expectText("Paket tersimpan");
  await expectText("50 kg · 30 hari");
  expect(await shop.business.list("packages")).toMatchObject([
    { qty: 50, priceIdr: 300000, serviceIds: ["kiloan"], archived: false },
  ]);
});

test("the owner archives a package", async () => {
  await shop.addPackage();
  await renderScreen(shop.business.owner, "PackageList");

  await press("50 kg · 30 hari");
  await press("Arsipkan paket");

  await expectText("Belum ada paket");
  expect(await shop.business.list("packages")).toMatchObject([{ archived: true }]);
});

test("a deposit package has a numbered receipt to send", async () => {
  await shop.addPackage(DEPOSIT_TERMS);
  const { device } = await renderScreen(shop.cashier, "CustomerDetail", { customerId });

  await press("Isi deposit");
  await press("Deposit Hemat");
  await press("Terima dan isi deposit");
  await press("Kirim nota");

  expect(decodeURIComponent(await waitForCall(device.linking.openUrl))).toMatch(
    /phone=6281200000142.*Nota: TBT-D0001.*Bonus: \+Rp20.000\nSisa deposit: Rp220.000/s,
  );
});

describe("a top-up", () => {
  let app;

  beforeEach(async () => {
    app = await renderProxiedScreen(shop.cashier, "PrepaidHistory", { customerId });
    await press("Isi deposit");
    await press("100.000");
    await press("Pilih cara bayar");
  });

  test("whose response was lost shows its receipt on reconnecting, and counts once", async () => {
    await disconnectDuringSave(app, "Terima dan isi deposit", { isCommitted: true });

    await setNetworkOnline(app, true);

    await expectText("Deposit terisi");
    expect(await shop.readDeposit()).toBe(100000);
    expect((await shop.readSessionTotals()).cash).toBe(100000);
  });

  test("that never arrived is sent after a restart", async () => {
    await killAppDuringSave(app, "Terima dan isi deposit", { isCommitted: false });

    await renderApp(shop.cashier);
    await press("Belum tersimpan");
    await press("Simpan sekarang");

    await expectText("Isi deposit TBT-D0001");
    expect(await shop.readDeposit()).toBe(100000);
  });
});

test("a sale is in the session's report", async () => {
  await shop.sellNewPackage();

  await renderScreen(shop.cashier, "SessionReport", { sessionId: shop.sessionId });

  await expectText("Paket TBT-D0001");
});

test("a sale is voided from the session's ledger", async () => {
  await shop.sellNewPackage();
  await renderScreen(shop.cashier, "CashSessionDetail", { sessionId: shop.sessionId });

  await press(/TBT-D0001\s+Beli paket/);
  await press("Menu nota");
  await press("Batalkan nota");
  await fill("Alasan", "Salah pelanggan");
  await press("Batalkan nota");

  await expectText("Dibatalkan oleh Sari");
  expect((await shop.readSessionTotals()).cash).toBe(0);
});

test("a nearly used package that is about to expire gets one WhatsApp draft", async () => {
  const { entryId } = await shop.sellNewPackage();
  await shop.saveOrder(45, 0);
  await shop.setValidThrough(entryId, getBusinessDate(new Date(), "WIB"));
  const { device } = await renderScreen(shop.cashier, "Prepaid");

  await press("Hampir habis");
  await press("Buka WhatsApp");
  await expectText("Tidak ada pesan lagi di daftar ini");
  await press("Akan berakhir");

  await expectText(/Berlaku sampai.*Sudah diingatkan/s);
  expect(decodeURIComponent(await waitForCall(device.linking.openUrl))).toContain(
    "Paket Hemat: sisa 5 kg",
  );
});

describe("the report", () => {
  let device;

  beforeEach(async () => {
    await shop.topUp(100000);
    await shop.saveOrder(3.5, 24500, { tenders: [fromDeposit(24500)] });
    await shop.sellNewPackage();
    await shop.saveOrder(6, 0);
    ({ device } = await renderScreen(shop.business.owner, "Reports"));
  });

  async function sumExportedColumn(exportLabel, header) {
    device.sharing.shareFile.calls.length = 0;
    await press(exportLabel);
    const { content } = await waitForCall(device.sharing.shareFile);
    const [headers, ...rows] = content
      .trim()
      .split(/\r?\n/)
      .map((row) => row.split(";"));
    return rows.reduce((sum, cells) => sum + Number(cells[headers.indexOf(header)]), 0);
  }

  test("shows the use, and what is still owed", async () => {
    await expectText("Paket dipakai · 6 kg");
    await expectText("Sisa paket · 44 kg");
    await expectText("Rp339.500");
  });

  test("has exports that add up to its revenue and sales", async () => {
    await press("Ekspor");

    expect(await sumExportedColumn("Data pembayaran", "Nominal")).toBe(400000);
    expect(await sumExportedColumn("Data pesanan", "Total")).toBe(324500);
    expect(await sumExportedColumn("Data deposit dan paket", "Perubahan deposit")).toBe(75500);
  });
});
