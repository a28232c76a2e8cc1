import { createServerClock } from "../../../data/orders/serverClock.js";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice.js";
import { DAY_MS } from "../../../domain/duration.js";
import { formatOrderLink } from "../../../domain/orders/orderCode.js";
import { clockStore } from "../../../utils/serverTime.js";
import { expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { openOrderList } from "../../support/orderScreens.js";
import { addCashSession, addOrder } from "../../support/trading.js";

let cashier;
let order;

beforeAll(async () => {
  const business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  const tender = { sessionId: await addCashSession(cashier), method: "cash", tenderedIdr: 10000 };
  order = await addOrder(cashier, { tender });
  await business.seed(`orders/${order.orderId}`, { note: "Pisahkan yang putih" });
});

describe("offline, an order that only a list has shown", () => {
  let app;

  beforeEach(async () => {
    await openOrderList(cashier);
    await expectText(/TBT-0001/);
    app = await renderApp(cashier, { isOnline: false });
  });

  test("opens from the list", async () => {
    await app.openRoute("OrderList");

    await press(/TBT-0001/);

    await expectText(/Pisahkan yang putih/);
  });

  test("opens by its typed code", async () => {
    await app.openRoute("Scanner");

    await fill("Kode pesanan", "1");
    await press("Cari");

    await expectText(/Pisahkan yang putih/);
  });

  test("opens by its scan", async () => {
    await app.openRoute("Scanner");

    await app.scanCode(formatOrderLink(order.orderId));

    await expectText(/Pisahkan yang putih/);
  });
});

test("the dashboard shows the server's day when the app's clock is two days off", async () => {
  clockStore.setState({ offsetMs: 2 * DAY_MS });
  const device = { ...createFakeDevice(), serverClock: createServerClock(cashier) };

  await renderApp(cashier, { device });

  await expectText("Omzet Rp24.500 · 1 nota · 3,5 kg");
});
