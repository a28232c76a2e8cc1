/** @jest-environment-options {"isTriggerless": true} */
import { addPayAdjustment } from "../../../data/wages/commands.js";
import { expectNoText, expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { renderScreen } from "../../support/renderScreen.js";
import {
  addAdvance,
  JOINED_AT,
  listSalaryAmounts,
  payMonth,
  seedDailyWage,
} from "../../support/wages.js";
import { waitForCall } from "../../support/waitForCall.js";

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
