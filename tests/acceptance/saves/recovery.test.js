import { screen, waitFor } from "@testing-library/react-native";
import { setLineQuantity } from "../../../domain/marketplace/cart.js";
import { updateCart } from "../../../hooks/marketplace/useCartStore.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createTestCommunity, TWO_OVERDUE_MONTHS } from "../../support/community.js";
import { readDocument } from "../../support/database.js";
import {
  disconnectDuringSave,
  killAppDuringSave,
  renderProxiedApp,
  setNetworkOnline,
} from "../../support/interruptions.js";
import { addProduct, createSeller } from "../../support/marketplace.js";
import { addCashSession, addCustomer, addOrder, advanceToStatus } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let cashier;
let sessionId;
let customerId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  [sessionId, customerId] = await Promise.all([addCashSession(cashier), addCustomer(cashier)]);
});

async function openProxiedRoute(client, name, params) {
  const app = await renderProxiedApp(client);
  await app.openRoute(name, params);
  return app;
}

async function readCashPayments() {
  return (await business.read(`cashSessions/${sessionId}`)).paymentTotalsIdr.cash;
}

describe("a sale", () => {
  let app;

  beforeEach(async () => {
    app = await openProxiedRoute(cashier, "NewOrder", { customerId });
    await press("Kiloan");
    await fill("Jumlah Kiloan", "3,5");
    await press("Lanjut bayar");
    await press("50.000");
  });

  test("that was stored while the app was killed is announced before it can be entered again", async () => {
    await killAppDuringSave(app, "Terima dan simpan", { isCommitted: true });

    const restartedApp = await renderApp(cashier);
    await expectText("Pesanan TBT-0001");
    await restartedApp.openRoute("NewOrder", { customerId });
    await expectText("Rp25.500");
    await press("Mengerti");

    await expectNoText("Pesanan TBT-0001");
    expect(await readCashPayments()).toBe(24500);
  });

  test("that never arrived is sent from the dashboard after a restart", async () => {
    await killAppDuringSave(app, "Terima dan simpan", { isCommitted: false });

    await renderApp(cashier);
    await press("Belum tersimpan");
    await press("Simpan sekarang");

    await expectText("Pesanan TBT-0001");
    expect(await readCashPayments()).toBe(24500);
  });

  test("whose response was lost completes its open form on reconnecting", async () => {
    await disconnectDuringSave(app, "Terima dan simpan", { isCommitted: true });
    await expectText("Server belum menjawab");

    await setNetworkOnline(app, true);

    await expectText("Pesanan tersimpan");
    await expectText("Rp25.500");
  });
});

describe("a settlement of two orders that the network interrupts", () => {
  let app;

  beforeEach(async () => {
    await addOrder(cashier, { customerId });
    await addOrder(cashier, { customerId });
    app = await openProxiedRoute(cashier, "CustomerBalance", { customerId });
    await press("Terima bayar Rp49.000");
  });

  async function postponeSettlement(options) {
    await disconnectDuringSave(app, "Catat pembayaran", options);
    await press("Periksa nanti");
    await setNetworkOnline(app, true);
  }

  test("blocks closing the session until it is sent", async () => {
    await postponeSettlement({ isCommitted: false });

    await app.openRoute("CloseCashSession", { sessionId });
    await expectText(/Selesaikan dulu sebelum menutup kasir/);
    expect(screen.getByLabelText("Tutup kasir")).toBeDisabled();
    await press("Belum tersimpan");
    await press("Simpan sekarang");
    await press("Mengerti");

    await expectText("Rp149.000");
    await waitFor(() => expect(screen.getByLabelText("Tutup kasir")).toBeEnabled());
  });

  test("does not appear on the payment of another order", async () => {
    await postponeSettlement({ isCommitted: true });
    const { orderId } = await addOrder(cashier, { customerId });

    await app.openRoute("OrderDetail", { orderId });
    await press("Terima bayar");
    await expectText("Simpan pembayaran");
    expect(screen.queryByText("Pembayaran piutang")).toBeNull();
    await press("Simpan pembayaran");

    await waitUntil(async () => expect(await readCashPayments()).toBe(73500));
  });
});

test("a payment that was stored while the app was killed is announced in Receivables", async () => {
  const { orderId } = await addOrder(cashier, { customerId });
  const app = await openProxiedRoute(cashier, "OrderDetail", { orderId });
  await press("Terima bayar");
  await fill("Uang diterima", "10000");
  await killAppDuringSave(app, "Simpan pembayaran", { isCommitted: true });

  await (await renderApp(cashier)).openRoute("CustomerBalance", { customerId });
  await press("Bayar TBT-0001");

  await expectText("Isian ini sudah tercatat");
  await expectText("Pembayaran TBT-0001");
  expect(await readCashPayments()).toBe(10000);
});

test("a dues payment whose response was lost is announced when its form is reopened", async () => {
  const community = await createTestCommunity(TWO_OVERDUE_MONTHS);
  const params = { memberId: "kenanga", billId: "dues-2026-01_kenanga" };
  const app = await openProxiedRoute(community.manager, "CommunityPaymentForm", params);
  await disconnectDuringSave(app, "Simpan pembayaran", { isCommitted: true });
  await press("Periksa nanti");
  await expectNoText("Simpan pembayaran");
  await setNetworkOnline(app, true);

  await app.openRoute("CommunityPaymentForm", { memberId: "kenanga" });

  await expectText("Isian ini sudah tercatat");
  expect(await community.list("payments")).toMatchObject([{ amountIdr: 50000 }]);
});

test("a checkout that was stored while the app was killed leaves the cart", async () => {
  const product = await readDocument(`products/${await addProduct(await createSeller())}`);
  updateCart(business.owner.userId, (lines) => setLineQuantity(lines, product, 2));
  const app = await openProxiedRoute(business.owner, "Cart");
  await press("Lanjut bayar ke Kenanga Laundry");
  await fill("Nomor HP penerima", "0812 0000 0142");
  await killAppDuringSave(app, "Bayar Rp170.000", { isCommitted: true });

  await (await renderApp(business.owner)).openRoute("Cart");

  await expectText("Keranjang masih kosong");
});

test("an expense that did not reach the server can be discarded and edited in its form", async () => {
  const app = await openProxiedRoute(cashier, "ExpenseForm");
  await fill("Nominal", "15000");
  await press("Gas");
  app.proxy.failNextSave("droppedRequest");
  await press("Simpan pengeluaran");

  await press("Jangan simpan");
  await expectNoText("Jangan simpan");
  await press("Konsumsi");
  await press("Simpan pengeluaran");

  await waitUntil(async () =>
    expect(await business.list("expenses")).toMatchObject([
      { category: "meals", amountIdr: 15000 },
    ]),
  );
});

test("a handover that fails after its payment still reports the payment", async () => {
  const { orderId } = await addOrder(cashier, { customerId });
  await advanceToStatus(cashier, orderId, "ready");
  const app = await openProxiedRoute(cashier, "OrderDetail", { orderId });
  await press("Serahkan");
  app.proxy.failNextSave("droppedRequest", /delivered/);

  await press("Terima dan serahkan");

  await expectText("Pembayaran tercatat");
  expect(await business.read(`orders/${orderId}`)).toMatchObject({
    status: "ready",
    paidIdr: 24500,
  });
});
