/** @jest-environment-options {"isTriggerless": true} */
import { act, fireEvent, renderHook } from "@testing-library/react-native";
import { closeCashSession } from "../../data/cash/commands.js";
import { voidPayment } from "../../data/payments/commands.js";
import { PAGE_SIZE } from "../../data/subscriptions.js";
import * as cashSessionHooks from "../../hooks/cash/useCashSessions.js";
import { useRequiredCashSession } from "../../screens/payments/useRequiredCashSession.js";
import { expectNoText, expectText, fill, findText, press } from "../support/app.js";
import { createTestBusiness, DEPOK } from "../support/business.js";
import { addExpense } from "../support/expenses.js";
import { renderProxiedScreen } from "../support/interruptions.js";
import { renderScreen } from "../support/renderScreen.js";
import { addCashSession, addOrder, addPayment } from "../support/trading.js";

let business;
let cashier;
let sessionId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
});

test("a save that is tapped while the session loads runs once it has loaded", () => {
  const useOwnCashSession = jest.spyOn(cashSessionHooks, "useOwnCashSession");
  const runSave = jest.fn();
  useOwnCashSession.mockReturnValue({ isLoading: true });
  const { result, rerender, unmount } = renderHook(() => useRequiredCashSession("tebet"));
  act(() => result.current.runInSession(runSave));

  useOwnCashSession.mockReturnValue({ data: { id: sessionId, branchId: "tebet" } });
  rerender();
  unmount();
  useOwnCashSession.mockRestore();

  expect(runSave.mock.calls).toEqual([[sessionId]]);
});

test("the ledger shows a payment and its void from another device", async () => {
  await renderScreen(cashier, "CashSession");
  await expectText("Belum ada transaksi");
  const { orderId } = await addOrder(cashier);

  const { paymentId } = await addPayment(cashier, { orderId, sessionId });
  await voidPayment(cashier, { saveId: "void", paymentId, reason: "Salah metode" });

  await expectText("−Rp24.500");
  await expectText("+Rp24.500");
});

test("the ledger continues past the first page of movements", async () => {
  await addExpense(cashier, { sessionId, note: "Entri pertama" });
  const movement = {
    sessionId,
    branchId: "tebet",
    staffId: cashier.userId,
    amountIdr: 1000,
    reason: "Modal",
  };
  await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
      business.seed(`cashMovements/${index}`, { ...movement, createdAt: new Date() }),
    ),
  );
  await renderScreen(cashier, "CashSession");

  fireEvent(await findText("+Rp1.000"), "endReached");

  await expectText("Entri pertama");
});

test("a cash out that did not reach the server is saved on request", async () => {
  const app = await renderProxiedScreen(cashier, "CashSession");
  await press("Kas keluar");
  await fill("Nominal", "30000");
  await press("Setor ke pemilik");
  app.proxy.failNextSave("droppedRequest");
  await press("Catat kas keluar");

  await press("Simpan sekarang");

  await expectText("Rp70.000");
});

test("the session prompt closes when its opening was saved without a response", async () => {
  const { customerId } = await addOrder(cashier);
  const app = await renderProxiedScreen(business.owner, "CustomerBalance", { customerId });
  await press("Bayar TBT-0001");
  await press("Catat pembayaran");
  await expectText("Buka kasir dulu");
  await fill("Modal awal", "50000");
  app.proxy.failNextSave("lostResponse");

  await press("Buka kasir");

  await expectNoText("Buka kasir dulu");
});

test("the denomination counter fills the count and its variance", async () => {
  await renderScreen(cashier, "CloseCashSession", { sessionId });

  await press("Hitung per pecahan");
  await fill("Kertas Rp50.000", "2");
  await press("Tambah Koin Rp500");
  await press("Selesai menghitung");

  await expectText("+Rp500");
});

test("the owner closes a session that a cashier left open", async () => {
  await business.seed(`cashSessions/${sessionId}`, { openedAt: new Date("2025-01-01") });
  await renderScreen(business.owner, "CashSession");

  await press("Belum ditutup");
  await press("Tutup kasir");
  await fill("Hasil hitung", "98000");
  await press("Tutup, selisih −Rp2.000");

  await expectText("Kasir ditutup");
  expect(await business.read(`cashSessions/${sessionId}`)).toMatchObject({
    closedByName: "Dewi",
    varianceIdr: -2000,
  });
});

test("a variance in the history opens the session with its note", async () => {
  await closeCashSession(cashier, {
    sessionId,
    closingCountIdr: 99500,
    closingNote: "Koin hilang",
  });
  await renderScreen(cashier, "CashSessionHistory");

  await press("−Rp500");

  await expectText("Koin hilang");
});

test("an owner closes their session in another branch and returns to the filled payment", async () => {
  await addCashSession(business.owner, { branchId: DEPOK.id });
  const { customerId, orderId } = await addOrder(cashier);
  await renderScreen(business.owner, "CustomerBalance", { customerId });
  await press("Bayar TBT-0001");
  await fill("Uang diterima", "10000");
  await press("Catat pembayaran");

  await fill("Hasil hitung", "100000");
  await press("Tutup kasir");
  await fill("Modal awal", "50000");
  await press("Buka kasir");
  await expectNoText("Buka kasir dulu");
  await press("Catat pembayaran");

  await expectText("Pembayaran tercatat");
  expect((await business.read(`orders/${orderId}`)).balanceIdr).toBe(14500);
});
