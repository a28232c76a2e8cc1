import { addPayAdjustment, savePieceRates } from "../../../data/wages/commands.js";
import { expectNoText, expectText, fill, press, pressTab, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { killAppDuringSave, renderProxiedScreen } from "../../support/interruptions.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addReadyOrder } from "../../support/trading.js";
import {
  addAdvance,
  addWork,
  JOINED_AT,
  listSalaryAmounts,
  payMonth,
  readDraft,
  seedDailyWage,
  seedFullMonth,
  seedShifts,
} from "../../support/wages.js";
import { waitForCall } from "../../support/waitForCall.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let owner;
let joko;
let november;

beforeEach(async () => {
  business = await createTestBusiness();
  owner = business.owner;
  joko = await business.addStaff("operator", { createdAt: JOINED_AT });
  november = { staffId: joko.userId, month: "2025-11" };
});

test("a month of days and piece rates, less an advance, pays Rp2.262.500", async () => {
  await seedFullMonth(business, joko);
  await seedShifts(business, joko, ["2025-11-18"], { clockOut: null });
  await addAdvance(business, joko, 200000);
  await waitUntil(async () => expect((await readDraft(owner, joko)).wageIdr).toBe(2462500));
  await renderScreen(owner, "PayslipDraft", november);

  await expectText("Produksi · 1–30 November 2025");
  await expectText("1 hari lupa absen pulang");
  await expectText("26 hari × Rp50.000");
  await expectText("840 kg × Rp300");
  await expectText("812,5 kg × Rp1.000");
  await expectText("49 pcs × Rp2.000");
  await expectText("−Rp200.000");
  await press("Bayar dan catat pengeluaran");
  await press("Bayar Rp2.262.500");

  await expectText(/^Dibayar .* oleh Dewi$/);
  const [advanceIdr, netIdr] = await listSalaryAmounts(business);
  expect({ netIdr, totalIdr: advanceIdr + netIdr }).toEqual({ netIdr: 2262500, totalIdr: 2462500 });
});

test("the owner sets a piece rate from the list", async () => {
  await renderScreen(owner, "PayslipList");

  await press("Atur");
  await press("Setrika");
  await fill("Upah per kg", "1000");
  await press("Simpan");

  await expectText("Rp1.000/kg");
  await expectNoText("Upah per kg");
});

test("the owner sets a daily wage", async () => {
  await renderScreen(owner, "WageRates");

  await press("Produksi · Tanpa gaji pokok");
  await press("Harian");
  await fill("Gaji pokok", "50000");
  await press("Simpan");

  await expectText("Produksi · Rp50.000 per hari masuk");
  await expectNoText("Harian");
});

test("the owner gives an advance", async () => {
  await renderScreen(owner, "PayslipList");

  await press("Beri kasbon");
  await press("Karyawan");
  await press("Joko");
  await press("200.000");
  await press("Catat kasbon");

  await expectText("Kasbon dicatat");
  expect(await listSalaryAmounts(business)).toEqual([200000]);
});

test("the owner adds a deduction", async () => {
  await seedDailyWage(business, joko, 3);
  await renderScreen(owner, "PayslipDraft", november);

  await press("Tambah bonus atau potongan");
  await press("Potongan");
  await fill("Nominal", "15000");
  await fill("Alasan", "Baju luntur");
  await press("Simpan");

  await expectText("Rp135.000");
  await expectText("Potongan: Baju luntur");
});

test("the owner removes a deduction", async () => {
  await seedDailyWage(business, joko, 3);
  await addPayAdjustment(owner, {
    saveId: "deduction",
    staffId: joko.userId,
    kind: "deduction",
    amountIdr: 15000,
    note: "Baju luntur",
    date: "2025-11-01",
  });
  await renderScreen(owner, "PayslipDraft", november);
  await expectText("Rp135.000");

  await press("Potongan: Baju luntur");
  await press("Hapus");

  await expectNoText("Rp135.000");
  await expectText("Rp150.000");
});

test("a period that overlaps a paid payslip is rejected until it is corrected", async () => {
  async function selectFirstDate(date) {
    await press("Dari tanggal");
    await fill(/^YYYY-MM-DD/, `${date} 12:00`);
    await press("Pilih");
    await press("Hitung slip");
  }
  await seedDailyWage(business, joko, 3);
  await payMonth(business, joko);
  await renderScreen(owner, "PayslipDraft", { ...november, month: "2025-12" });
  await press("Ubah periode");

  await selectFirstDate("2025-11-30");
  await expectText("1 November 2025 sampai 30 November 2025 sudah dibayar di slip lain.");
  await selectFirstDate("2025-12-10");

  await expectText("Produksi · 10–31 Desember 2025");
  await expectText("1–9 Desember 2025 belum dibayar");
});

test("an amount that changes during the confirmation is confirmed again", async () => {
  await seedDailyWage(business, joko, 3);
  await renderScreen(owner, "PayslipDraft", november);
  await press("Bayar dan catat pengeluaran");
  await addAdvance(business, joko, 20000);

  await press("Bayar Rp150.000");
  await expectText(/^Slip ini baru saja berubah/);
  await press("Bayar Rp130.000");

  await expectText(/^Dibayar .* oleh Dewi$/);
  expect(await listSalaryAmounts(business)).toEqual([20000, 130000]);
});

test("a payment that was stored while the app was killed is announced after a restart", async () => {
  await seedDailyWage(business, joko, 3);
  const app = await renderProxiedScreen(owner, "PayslipDraft", november);
  await press("Bayar dan catat pengeluaran");

  await killAppDuringSave(app, "Bayar Rp150.000", { isCommitted: true });
  await renderApp(owner);

  await expectText("Pembayaran gaji");
  expect(await listSalaryAmounts(business)).toEqual([150000]);
});

describe("a payslip is shared", () => {
  let device;

  beforeEach(async () => {
    await business.seed(`staff/${joko.userId}`, { name: "Joko <b>" });
    await seedDailyWage(business, joko, 3);
    const payslipId = await payMonth(business, joko);
    ({ device } = await renderScreen(owner, "PayslipDetail", { payslipId }));
    await press("Bagikan");
  });

  test("as text with its amounts", async () => {
    await press("Bagikan teks");

    expect(await waitForCall(device.sharing.shareText)).toContain(
      "Kehadiran (3 hari × Rp50.000): Rp150.000\nJumlah upah: Rp150.000\n\nDibayarkan: Rp150.000",
    );
  });

  test("as a PDF in which the name stays text", async () => {
    await press("Bagikan PDF");

    expect((await waitForCall(device.printer.sharePdf)).html).toContain("Slip gaji Joko &lt;b&gt;");
  });
});

test("the owner voids a payslip with a reason", async () => {
  await seedDailyWage(business, joko, 3);
  await renderScreen(owner, "PayslipDetail", { payslipId: await payMonth(business, joko) });

  await press("Menu slip gaji");
  await press("Batalkan slip");
  await fill("Alasan", "Tarif salah");
  await press("Batalkan slip");

  await expectText(/^Dibatalkan .* oleh Dewi$/);
  expect(await listSalaryAmounts(business)).toEqual([]);
});

test("reassigned work moves to the colleague's log", async () => {
  await business.addStaff("cashier");
  await addWork(business, joko, { qty: 8 });
  await renderScreen(owner, "WorkLog", november);

  await press("Setrika · 1 pesanan");
  await press("Alihkan Setrika TBT-0001");
  await press("Dikerjakan oleh");
  await press("Sari");
  await press("Alihkan pekerjaan");

  await expectText("Belum ada pekerjaan");
  await expectNoText("Alihkan pekerjaan");
  await press("Karyawan");
  await press("Sari");
  await expectText("TBT-0001");
});

test("a row of the work log opens its order", async () => {
  await addWork(business, joko, { qty: 8 });
  await renderScreen(owner, "WorkLog", november);

  await press("Setrika · 1 pesanan");
  await press("TBT-0001");

  await expectText("Riwayat");
});

test("an operator sees their earnings so far", async () => {
  await savePieceRates(owner, { ratesIdr: { ironing_kg: 1000 } });
  const { orderId } = await addReadyOrder(owner);
  await business.seed(`orders/${orderId}`, { workCredits: { ironing: { staffId: joko.userId } } });
  await waitUntil(async () =>
    expect(await business.list("summaries")).toContainEqual(
      expect.objectContaining({ staffId: joko.userId }),
    ),
  );
  await renderApp(joko);

  await pressTab("Menu");
  await press("Gaji saya");
  await expectText("Rp3.500");
  await press("Rincian pendapatan");

  await expectText("3,5 kg × Rp1.000");
  await expectNoText("Bayar dan catat pengeluaran");
});

test("a driver opens their payslip and its deliveries in English", async () => {
  const agus = await business.addStaff("driver");
  await savePieceRates(owner, { ratesIdr: { delivery: 4000 } });
  await addWork(business, agus, { task: "dropoff", qty: 8 });
  await waitUntil(async () => expect((await readDraft(agus, agus)).netIdr).toBe(4000));
  await payMonth(business, agus);
  await renderApp(agus, { language: "en" });

  await pressTab("Menu");
  await press("My wages");
  await press("1–30 November 2025");
  await press("1 trip × Rp4.000");
  await press("Delivery · 1 order");

  await expectText("TBT-0001");
});
