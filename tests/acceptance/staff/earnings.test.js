import { savePieceRates } from "../../../data/wages/commands.js";
import { expectNoText, expectText, press, pressTab, renderApp } from "../../support/app.js";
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

test("a payment that was stored while the app was killed is announced after a restart", async () => {
  await seedDailyWage(business, joko, 3);
  const app = await renderProxiedScreen(owner, "PayslipDraft", november);
  await press("Bayar dan catat pengeluaran");

  await killAppDuringSave(app, "Bayar Rp150.000", { isCommitted: true });
  await renderApp(owner);

  await expectText("Pembayaran gaji");
  expect(await listSalaryAmounts(business)).toEqual([150000]);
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
