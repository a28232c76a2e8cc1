import { recordExpense, voidExpense } from "../../../data/expenses/commands.js";
import { editOrder } from "../../../data/orders/commands.js";
import { readExportRows } from "../../../data/reports/exports.js";
import { SERVICES } from "../../../dev/demoData/catalog.js";
import { addExpense } from "../../../dev/demoData/tradingRecords.js";
import { getBusinessMonth, toZonedMoment } from "../../../domain/businessDate.js";
import { formatCsv } from "../../../domain/csv.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { createWorkCredit } from "../../../domain/orders/workCredits.js";
import { createExportFormat } from "../../../domain/reports/exportFormats.js";
import * as prepaidHooks from "../../../hooks/prepaid/usePrepaid.js";
import { i18n } from "../../../locales/index.js";
import { expectText, findText, press, renderApp } from "../../support/app.js";
import { createTestBusiness, DEPOK, KILOAN, TEBET } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { seedDocuments } from "../../support/database.js";
import { createHistory, SARI } from "../../support/history.js";
import { renderScreen } from "../../support/renderScreen.js";
import { expectTextSequence } from "../../support/textSequence.js";
import { addCashSession, addCustomer, addOrder, createEditInput } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";

describe("last year's trading", () => {
  let year;
  let business;

  beforeAll(async () => {
    year = toZonedMoment(new Date(), "WIB").year() - 1;
    business = await createTestBusiness({ name: "Melati <b>" });
    const tebet = { ...TEBET, cashier: SARI };
    const depok = { ...DEPOK, cashier: { id: "dimas", name: "Dimas" } };
    const { records, addSale, getSummaryDocuments } = createHistory([tebet, depok]);
    const at = new Date(`${year}-03-10T09:15+07:00`);
    addSale(`${year - 1}-12-31T23:59+07:00`, { qty: 10 });
    addSale(`${year}-02-28T12:00+07:00`, { qty: 5 });
    addSale(at).workCredits.washing = createWorkCredit({ id: "joko", name: "Joko" }, "tebet", at);
    addSale(at, { qty: 4, discountIdr: 3000, method: null });
    addSale(`${year}-03-11T16:00+07:00`, {
      branch: depok,
      service: SERVICES[3],
      qty: 2,
      method: "qris",
    });
    addExpense(records, { branch: tebet, staff: SARI, category: "gas", amountIdr: 22000, at });
    await seedDocuments(getSummaryDocuments(business.id));
  });

  function openReport(period = String(year)) {
    return renderScreen(business.owner, "Reports", { period });
  }

  test("the year report shows every figure", async () => {
    await renderApp(business.owner);

    await press("Laporan");
    await press("Tahunan");
    await press("Sebelumnya");

    await expectTextSequence("+85%", "Rp129.500", "Tahun sebelumnya: Rp70.000");
    await expectTextSequence(
      "Omzet",
      "Rp154.500",
      "Pengeluaran",
      "Rp22.000",
      "Laba kas",
      "Rp107.500",
    );
    await expectTextSequence("Kiloan · 12,5 kg", "Rp87.500", "Bed cover · 2 pcs", "Rp70.000");
    await expectTextSequence("Potongan, ongkir, dan pembulatan", "−Rp3.000");
    await expectTextSequence("QRIS", "Rp70.000", "Tunai", "Rp59.500");
    await expectTextSequence("Gas", "Rp22.000");
    await expectTextSequence("Depok", "1 pesanan", "Rp70.000", "Uang masuk", "Omzet", "Rp70.000");
    await expectTextSequence("Tebet", "3 pesanan", "Rp59.500", "Uang masuk", "Omzet", "Rp84.500");
    await expectTextSequence("Sari", "3 pesanan dibuat", "Rp59.500");
    await expectTextSequence("Joko", "Cuci", "3,5 kg");
  });

  test("a pressed bar shows its value", async () => {
    await openReport();

    await press(`Februari ${year}`);

    await expectText(`Februari ${year} · Rp35.000`);
  });

  test("a bar opens its month and then its day, and back returns to the month", async () => {
    await openReport();

    await press(`Maret ${year}`);
    await press("Rincian");
    await expectTextSequence("+170%", "Rp94.500", "Bulan sebelumnya: Rp35.000");

    await press(/, 10 Maret$/);
    await press("Rincian");
    await expectTextSequence("09.00–09.59 · Rp24.500", "Omzet", "Rp49.500");

    await press("Kembali");
    await expectText("Bulan sebelumnya: Rp35.000");
  });

  test("a change of unit stays in the period that is shown", async () => {
    await openReport(`${year}-03`);
    await press("Harian");
    await expectText(`1 Maret ${year}`);

    await press("Bulanan");

    await expectText(`Maret ${year}`);
  });

  test("one branch's report excludes the other branch", async () => {
    await openReport();

    await press("Pilih cabang");
    await press("Tebet");

    await expectTextSequence("\u221215%", "Rp59.500");
  });

  test("the PDF holds the figures and escapes the business name", async () => {
    const { device } = await openReport();

    await press("Ekspor");
    await press("Laporan lengkap");

    const { fileName, html } = await waitForCall(device.printer.sharePdf);
    expect(fileName).toBe(`Laporan-Semua-cabang-${year}.pdf`);
    expect(html).toContain("Rp129.500");
    expect(html).toContain("Melati &lt;b&gt;");
  });

  describe("while the prepaid balances load", () => {
    let liabilitiesSpy;

    beforeAll(() => {
      liabilitiesSpy = jest.spyOn(prepaidHooks, "useLiabilities");
      liabilitiesSpy.mockReturnValue({ data: undefined, isLoading: true });
    });

    afterAll(() => liabilitiesSpy.mockRestore());

    test("the PDF, which lists them, is unavailable", async () => {
      await openReport();

      await press("Ekspor");

      expect(await findText("Laporan lengkap")).toBeDisabled();
    });
  });

  test("a double tap requests one PDF", async () => {
    const { device } = await openReport();
    device.printer.sharePdf = jest.fn(() => new Promise(() => {}));
    await press("Ekspor");

    await press("Laporan lengkap");
    await press("Laporan lengkap");

    expect(device.printer.sharePdf).toHaveBeenCalledTimes(1);
  });
});

describe("today's trading", () => {
  let business;

  beforeAll(async () => {
    business = await createTestBusiness();
    const cashier = await business.addStaff("cashier");
    const { orderId } = await addOrder(cashier, {
      customerId: await addCustomer(cashier, { name: "Rina, S.Pd", phone: "081200000142" }),
      discountIdr: 2000,
      tender: { sessionId: await addCashSession(cashier), method: "qris", tenderedIdr: 10000 },
    });
    const order = await business.read(`orders/${orderId}`);
    await editOrder(cashier, createEditInput(order, [createOrderLine(KILOAN, 4.5)]));
    const expenseId = createId();
    await recordExpense(cashier, {
      saveId: expenseId,
      branchId: "tebet",
      category: "gas",
      amountIdr: 22000,
      note: "=1+1",
    });
    await voidExpense(cashier, { expenseId, reason: "Dobel" });
  });

  test("exceptions show what happened, who did it, when and why", async () => {
    await renderApp(business.owner);
    await press("Laporan");

    await press("Perlu dicek");

    await expectText("TBT-0001 · Rina, S.Pd");
    await expectTextSequence("Pengeluaran dibatalkan", "Rp22.000", "Gas · “Dobel”");
    await expectTextSequence(
      "Koreksi pesanan",
      "+Rp7.000",
      "TBT-0001 · Rina, S.Pd · “Salah timbang”",
      expect.stringMatching(/^Sari \(Kasir\) · .*\d\d\.\d\d$/),
    );
  });

  test("an exception opens its order", async () => {
    await renderScreen(business.owner, "AuditEventList");

    await press("Koreksi pesanan");
    await press("Buka rincian");

    await expectText("Mulai cuci");
  });

  test("the orders are shared as a CSV file", async () => {
    const { device } = await renderScreen(business.owner, "Reports");

    await press("Ekspor");
    await press("Data pesanan");

    const { content } = await waitForCall(device.sharing.shareFile);
    expect(content).toContain(
      ";Tebet;TBT-0001;Rina, S.Pd;Kiloan 4,5 kg;4,5;Diterima;31500;2000;0;29500;10000;19500;Sari;",
    );
  });

  test.each([
    ["payments", ";Tebet;TBT-0001;Rina, S.Pd;Pembayaran;QRIS;10000;Sari;"],
    ["expenses", ";Tebet;Gas;0;Di luar laci;Sari;'=1+1;22000;Dobel"],
    ["customers", "Rina, S.Pd;0812-0000-0142;;0;19500"],
  ])("the CSV of %s holds the record", async (collection, expectedRow) => {
    const { toRow } = createExportFormat(collection, {
      t: i18n.getFixedT("id"),
      getBranch: () => TEBET,
      getCategoryName: () => "Gas",
    });

    const rows = await readExportRows(
      business.owner,
      { collection, period: getBusinessMonth(new Date(), "WIB"), branches: [TEBET] },
      { toRow, onProgress: jest.fn(), signal: new AbortController().signal },
    );

    expect(formatCsv(rows)).toContain(expectedRow);
  });
});
