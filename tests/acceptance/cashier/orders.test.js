import { screen } from "@testing-library/react-native";
import {
  expectNoText,
  expectText,
  fill,
  findLabel,
  press,
  pressTab,
  renderApp,
} from "../../support/app.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { openOrderDetail, openOrderList } from "../../support/orderScreens.js";
import { renderScreen } from "../../support/renderScreen.js";
import {
  addCashSession,
  addCustomer,
  addOrder,
  addPayment,
  advanceToStatus,
  confirmHandover,
} from "../../support/trading.js";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness({ branches: [TEBET] });
  cashier = await business.addStaff("cashier");
});

describe("order entry", () => {
  test("an empty list leads to a first order, which is priced and received", async () => {
    await renderApp(business.owner);
    await pressTab("Pesanan");
    await expectText("Belum ada pesanan");

    await press("Buat pesanan");
    await press("Pelanggan baru");
    await fill("Nama pelanggan", "Rina Wulandari");
    await press("Simpan pelanggan");
    await press("Kiloan");
    await fill("Jumlah Kiloan", "3.5");
    await press("Lanjut bayar");
    await press("Bayar nanti");
    await press("Selesai");

    await expectText(/^TBT-0001 · 3,5 kg/);
    await expectText("Diterima · Sisa Rp24.500");
    expect(await business.list("orders")).toMatchObject([{ totalIdr: 24500, status: "received" }]);
  });

  test("a returning customer's order in exact cash takes four taps and the weight", async () => {
    await Promise.all([addOrder(cashier), addCashSession(cashier)]);
    await renderApp(cashier);

    await press("Pesanan baru");
    await press("Rina Wulandari");
    expect(await findLabel("Jumlah Kiloan")).toHaveProp("autoFocus", true);
    await fill("Jumlah Kiloan", "3,5");
    await press("Lanjut bayar");
    await press("Terima dan simpan");

    await findLabel("Kode QR TBT-0002");
    await expectText("Lunas");
    expect(await business.list("payments")).toMatchObject([{ method: "cash", amountIdr: 24500 }]);
  });
});

test("an open order shows another device's status change", async () => {
  const operator = await business.addStaff("operator");
  const { orderId } = await addOrder(cashier);
  await advanceToStatus(cashier, orderId, "ready");
  await openOrderDetail(cashier, orderId);
  await expectText("Serahkan");

  await confirmHandover(operator, orderId);

  await expectText(/^Diserahkan · Joko/);
  await expectNoText("Serahkan");
});

describe("payments", () => {
  test("a partial payment leaves a balance, and the customer appears in the receivables", async () => {
    const [{ orderId }] = await Promise.all([addOrder(cashier), addCashSession(cashier)]);
    const app = await openOrderDetail(cashier, orderId);

    await press("Terima bayar");
    await fill("Uang diterima", "10000");
    await press("Simpan pembayaran");

    await expectNoText("Simpan pembayaran");
    await expectText("Rp14.500");
    await app.openRoute("ReceivableList");
    await expectNoText("Terima bayar");
    await expectText("Rina Wulandari");
    await expectText("Rp14.500");
  });

  test("paying the remaining balance grants the points", async () => {
    const sessionId = await addCashSession(cashier);
    const { orderId, customerId } = await addOrder(cashier);
    await addPayment(cashier, { orderId, sessionId, tenderedIdr: 10000 });
    await openOrderDetail(cashier, orderId);

    await press("Terima bayar");
    await press("Simpan pembayaran");

    await expectText("+245");
    expect(await business.read(`customers/${customerId}`)).toMatchObject({ points: 245 });
  });

  test("without a session, a payment saves nothing and is still filled after the prompt", async () => {
    const { orderId } = await addOrder(cashier);
    await openOrderDetail(cashier, orderId);
    await press("Terima bayar");
    await fill("Uang diterima", "10000");

    await press("Simpan pembayaran");
    await expectText("Buka kasir dulu");
    await fill("Modal awal", "100000");
    await press("Buka kasir");
    await expectNoText("Buka kasir dulu");

    expect(await business.list("payments")).toEqual([]);
    await press("Simpan pembayaran");
    await expectNoText("Simpan pembayaran");
    await expectText("−Rp10.000");
    expect(await business.list("payments")).toHaveLength(1);
  });
});

describe("offline", () => {
  test("a new order shows the banner and a disabled save button", async () => {
    const app = await renderApp(cashier);
    await findLabel("Pesanan baru");
    await app.setOnline(false);

    await press("Pesanan baru");

    await expectText("Isian tetap ada. Simpan setelah tersambung lagi.");
    expect(screen.getByRole("button", { name: "Lanjut bayar" })).toBeDisabled();
  });

  test("an order filled from cached data saves once the connection returns", async () => {
    const customerId = await addCustomer(cashier);
    await renderScreen(cashier, "NewOrder", { customerId });
    await findLabel("Kiloan");
    const app = await renderApp(cashier, { isOnline: false });
    await app.openRoute("NewOrder", { customerId });
    await press("Kiloan");
    await fill("Jumlah Kiloan", "4");

    await app.setOnline(true);
    await press("Lanjut bayar");
    await press("Bayar nanti");

    await expectText("Kiloan · 4 kg");
  });

  test("the order list is read-only from the cache after a restart", async () => {
    await addOrder(cashier);
    await openOrderList(cashier);
    await expectText(/^TBT-0001 · 3,5 kg/);

    await openOrderList(cashier, { isOnline: false });

    await expectText(/^TBT-0001 · 3,5 kg/);
    await expectText(/^Data per /);
    expect(screen.getByRole("button", { name: "Mulai cuci" })).toBeDisabled();
  });
});
