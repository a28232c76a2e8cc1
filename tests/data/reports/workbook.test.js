import { closeCashSession } from "../../../data/cash/commands.js";
import { voidExpense } from "../../../data/expenses/commands.js";
import { writeOffOrder } from "../../../data/orders/commands.js";
import { refundOrder, voidPayment } from "../../../data/payments/commands.js";
import { voidPrepaidSale } from "../../../data/prepaid/commands.js";
import { createWorkbook, planWorkbook } from "../../../data/reports/workbook.js";
import { listLiabilities } from "../../../domain/prepaid/report.js";
import { getFigures, sumSummaries } from "../../../domain/reports/report.js";
import { rebuildSummaries } from "../../../functions/src/reports/rebuildSummaries.js";
import { createTestBusiness, DEPOK, TEBET } from "../../support/business.js";
import { runCorrection } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { addExpense } from "../../support/expenses.js";
import { importFile } from "../../support/imports.js";
import { DEPOSIT_TERMS, fromDeposit, PrepaidShop, QUANTITY_TERMS } from "../../support/prepaid.js";
import { addCustomer, addOrder, cancelStoredOrder } from "../../support/trading.js";
import { addAdvance, JOINED_AT, payMonth, seedDailyWage } from "../../support/wages.js";
import { exportWorkbooks, RECENT_RANGE } from "../../support/workbook.js";

describe("a business with every kind of sale and reversal", () => {
  let business;
  let workbook;
  let summaries;

  /** Sales of 73.500, and revenue of 24.500 in QRIS once the returned payment is voided. */
  async function recordOrders({ cashier, sessionId }) {
    const addPaidOrder = async (method) =>
      (await addOrder(cashier, { tender: { sessionId, method, tenderedIdr: 24500 } })).orderId;
    await addPaidOrder("qris");
    const orderId = await addPaidOrder("cash");
    await cancelStoredOrder(business.owner, orderId);
    const refund = { orderId, sessionId, method: "cash", expectedRefundDueIdr: 24500 };
    await runCorrection(refundOrder, cashier, refund);
    const unpaidOrder = await addOrder(cashier);
    await runCorrection(writeOffOrder, business.owner, {
      ...unpaidOrder,
      expectedBalanceIdr: 24500,
    });
    return `${await addPaidOrder("cash")}-1`;
  }

  /** Sales of 324.500, and revenue of 500.000. */
  async function recordPrepaidSales(shop) {
    await shop.sellNewPackage(DEPOSIT_TERMS);
    await shop.saveOrder(3.5, 24500, { tenders: [fromDeposit(24500)] });
    const { entryId } = await shop.sellNewPackage({ ...QUANTITY_TERMS, name: "Paket Salah" });
    await runCorrection(voidPrepaidSale, business.owner, { entryId });
    await shop.sellNewPackage();
    await shop.saveOrder(6, 0);
  }

  /** Expenses of 605.000, of which 600.000 are salaries. */
  async function recordExpenses({ cashier, sessionId }) {
    await addExpense(cashier, { sessionId });
    await voidExpense(cashier, { expenseId: await addExpense(cashier), reason: "Dobel" });
    await addExpense(business.owner, { category: "salary", amountIdr: 100000 });
    const worker = await business.addStaff("operator", { createdAt: JOINED_AT });
    await seedDailyWage(business, worker, 10);
    await addAdvance(business, worker, 200000);
    await payMonth(business, worker);
  }

  function listSummaries(kind) {
    return summaries.filter((summary) => summary.kind === kind);
  }

  function getProfitAndLossTotal(label) {
    return workbook.rowsBySheet["Laba rugi"].find(([title]) => title === label)[1];
  }

  beforeAll(async () => {
    const shop = await PrepaidShop.create();
    business = shop.business;
    const paymentId = await recordOrders(shop);
    await recordPrepaidSales(shop);
    await recordExpenses(shop);
    await importFile(business.owner, { lines: ["Nama;Piutang;Deposit", "Wati;70000;30000"] });
    await closeCashSession(shop.cashier, { sessionId: shop.sessionId, closingCountIdr: 595000 });
    await runCorrection(voidPayment, business.owner, { paymentId });
    await rebuildSummaries(business.id);
    summaries = await business.list("summaries");
    const range = { ...RECENT_RANGE, firstDate: "2025-01-01" };
    [workbook] = await exportWorkbooks(business.owner, { range });
  });

  test.each([
    ["salesIdr", 398000, "Omzet", "Pesanan", "Total"],
    ["revenueIdr", 524500, "Uang masuk", "Pembayaran", "Nominal"],
    ["expensesIdr", 605000, "Pengeluaran", "Pengeluaran", "Nominal"],
  ])("%s is %i in the report, the profit and loss and its sheet", (name, idr, label, ...column) => {
    expect(getFigures(sumSummaries(listSummaries("month")))[name]).toBe(idr);
    expect(getProfitAndLossTotal(label)).toBe(idr);
    expect(workbook.sumColumn(...column)).toBe(idr);
  });

  test("sessions add up to the cash revenue, with a row for the void after closing", () => {
    expect(workbook.listRecords("Sesi kasir")).toMatchObject([
      { Karyawan: "Sari", Tunai: 524500, QRIS: 24500, Selisih: -24500 },
      { Karyawan: "Di luar sesi di atas", Tunai: -24500, QRIS: 0 },
    ]);
    expect(getProfitAndLossTotal("Tunai")).toBe(500000);
  });

  test("wages add up to the salary category, and count an advance once", () => {
    expect(workbook.listRecords("Gaji")).toMatchObject([
      { Keterangan: "Kasbon", Nominal: 200000 },
      { Nominal: 100000 },
      { Keterangan: "Joko", "Gaji pokok": 500000, Kasbon: -200000, Nominal: 300000 },
    ]);
    expect(getProfitAndLossTotal("Gaji")).toBe(600000);
  });

  test("prepaid balances equal what the report shows as owed", () => {
    const amounts = workbook.listRecords("Saldo deposit dan paket").map((row) => row.Nominal);
    const liabilities = listLiabilities(listSummaries("prepaid"));

    expect(amounts).toEqual([175500, 20000, 264000, 30000]);
    expect(liabilities.map(({ amountIdr }) => amountIdr)).toEqual([205500, 20000, 264000]);
  });

  test("the customers' debts and the orders' balances equal the receivables", () => {
    expect(sumSummaries(listSummaries("receivables")).balanceIdr).toBe(94500);
    expect(workbook.sumColumn("Pelanggan", "Piutang")).toBe(94500);
    expect(workbook.sumColumn("Pesanan", "Sisa tagihan")).toBe(94500);
  });

  test("an opening debt, a cancellation and a write-off have their own columns", () => {
    expect(workbook.sumColumn("Pesanan", "Piutang awal")).toBe(70000);
    expect(workbook.sumColumn("Pesanan", "Dibatalkan")).toBe(24500);
    expect(workbook.sumColumn("Pesanan", "Dihapuskan")).toBe(24500);
  });
});

describe("branches in two time zones", () => {
  const WIT_BRANCH = { ...DEPOK, timeZone: "WIT" };
  const RANGE = { firstDate: "2025-12-31", lastDate: "2026-01-01" };
  const FIRST_DAY = { ...RANGE, lastDate: RANGE.firstDate };
  let business;

  async function exportRange(fields) {
    return (await exportWorkbooks(business.owner, { range: RANGE, ...fields }))[0];
  }

  beforeAll(async () => {
    business = await createTestBusiness({ branches: [TEBET, WIT_BRANCH] });
    const { owner } = business;
    const customerId = await addCustomer(owner, { name: "=1+1", phone: "081200000142" });
    for (const branch of [TEBET, WIT_BRANCH]) {
      const { orderId } = await addOrder(owner, { branch, customerId, note: "007 <b> & _x0041_" });
      await business.seed(`orders/${orderId}`, { createdAt: new Date("2025-12-31T16:30Z") });
    }
    await rebuildSummaries(business.id);
  });

  test("dates and times are date cells in each branch's zone", async () => {
    expect((await exportRange()).listRecords("Pesanan")).toMatchObject([
      { Tanggal: new Date("2025-12-31T00:00Z"), Jam: new Date("2025-12-31T23:30Z") },
      { Tanggal: new Date("2026-01-01T00:00Z"), Jam: new Date("2026-01-01T01:30Z") },
    ]);
  });

  test("the range is bounded in each branch's zone", async () => {
    const workbook = await exportRange({ range: FIRST_DAY });

    expect(workbook.listRecords("Pesanan")).toMatchObject([{ Cabang: "Tebet" }]);
  });

  test("one branch's export has only its orders and figures", async () => {
    const workbook = await exportRange({ branchId: "depok" });

    expect(workbook.listRecords("Pesanan")).toMatchObject([{ Cabang: "Depok" }]);
    expect(workbook.rowsBySheet["Laba rugi"]).toContainEqual(["Omzet", 24500]);
  });

  test("typed text stays text, and quantities are numbers", async () => {
    const workbook = await exportRange();

    expect(workbook.listRecords("Pesanan")[0]).toMatchObject({
      Pelanggan: "=1+1",
      Catatan: "007 <b> & _x0041_",
      "Berat (kg)": 3.5,
    });
    expect(workbook.listRecords("Pelanggan")).toMatchObject([{ "Nomor HP": "0812-0000-0142" }]);
  });

  test("the profit and loss has a column for each month and branch", async () => {
    const rows = (await exportRange()).rowsBySheet["Laba rugi"];

    expect(rows[4]).toEqual([
      "Laba rugi",
      "Total",
      "Desember 2025",
      "Januari 2026",
      "Tebet",
      "Depok",
    ]);
    expect(rows).toContainEqual(["Omzet", 49000, 24500, 24500, 24500, 24500]);
  });

  test("a part of a split export also shows the total of all parts", async () => {
    const workbook = await exportRange({ part: { range: FIRST_DAY, hasCustomers: false } });

    expect(workbook.rowsBySheet["Laba rugi"]).toContainEqual(["Omzet", 24500, 49000]);
  });

  test("sheet names and headers are in the requested language", async () => {
    const workbook = await exportRange({ language: "en" });

    expect(Object.keys(workbook.rowsBySheet).join()).toBe(
      "Profit and loss,Orders,Payments,Sessions,Expenses,Wages,Customers,Prepaid balances",
    );
    expect(workbook.rowsBySheet.Orders[0].slice(0, 3)).toEqual(["Date", "Time", "Branch"]);
  });

  test.each([planWorkbook, createWorkbook])("%p denies a cashier", async (command) => {
    await expectRejection(command(await business.addStaff("cashier"), {}), "access/role");
  });

  test("a range that ends before it starts is rejected", async () => {
    const range = { firstDate: "2026-01-02", lastDate: "2026-01-01" };

    await expectRejection(exportRange({ range }), "export/reversed-range");
  });
});
