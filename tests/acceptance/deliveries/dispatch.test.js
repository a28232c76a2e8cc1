/** @jest-environment-options {"isTriggerless": true} */
import {
  assignDelivery,
  cancelDelivery,
  failDelivery,
  setDeliveryDestination,
  startDelivery,
} from "../../../data/deliveries/commands.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTradingBusiness } from "../../support/corrections.js";
import {
  acceptCash,
  addDelivery,
  ADDRESS,
  addUnweighedOrder,
  finishDelivery,
} from "../../support/deliveries.js";
import { waitForSubscription } from "../../support/offlineCache.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let cashier;
let driver;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ cashier } = business);
  driver = await business.addStaff("driver");
});

test("a pickup is saved with its slot and fee, and without a weight", async () => {
  await renderScreen(cashier, "DeliveryList");
  await press("Jemput baru");
  await press("Rina Wulandari");
  await press("Jemput");
  await fill("Alamat", ADDRESS);
  await press("Besok");
  await press("10.00–12.00");
  await fill("Ongkos antar jemput", "5000");
  await press("Simpan antar jemput");
  await expectNoText("Simpan antar jemput");
  await press("Kiloan");
  await press("Simpan jemputan");

  await expectText("Belum ditimbang");
  const [order] = await business.list("orders");
  expect(order).toMatchObject({
    isUnweighed: true,
    deliveryFeeIdr: 5000,
    requestedServiceIds: ["kiloan"],
  });
  await business.expectRecord(`deliveries/${order.id}-pickup`, {
    slot: { startHour: 10, endHour: 12 },
  });
});

test("an unweighed order is weighed and paid with its fee", async () => {
  const { customerId } = business;
  const orderId = await addUnweighedOrder(cashier, {
    customerId,
    deliveryFeeIdr: 5000,
    requestedServiceIds: ["kiloan"],
  });
  await renderScreen(cashier, "OrderList");

  await press("Timbang");
  await fill("Jumlah Kiloan", "3,5");
  await press("Lanjut bayar");
  await press("Terima dan simpan");

  await expectText("Lunas");
  await business.expectRecord(`orders/${orderId}`, {
    isUnweighed: false,
    totalIdr: 29500,
    paidIdr: 29500,
  });
});

describe("an unpaid drop-off", () => {
  let orderId;
  let deliveryId;

  beforeEach(async () => {
    const fields = { kind: "dropoff", orderStatus: "ready", driver };
    ({ orderId, deliveryId } = await addDelivery(cashier, fields));
  });

  test("is completed only once the driver has answered about the cash", async () => {
    await startDelivery(driver, { deliveryId });
    await renderApp(driver);
    await press("Sudah diantar");
    await press("Ya, sudah diantar");
    await expectText("Pilih salah satu.");

    await press("Bayar tunai ke saya");
    await press("Ya, sudah diantar");

    await expectText("Tugas tuntas");
    await expectText("Setor ke kasir");
    await business.expectRecord(`deliveries/${deliveryId}`, { heldIdr: 24500 });
  });

  test("is paid in full when the cashier accepts the driver's cash with a shortfall", async () => {
    await finishDelivery(driver, deliveryId, 24500);
    await renderApp(cashier);

    await press("Ada uang di kurir");
    await press("Terima uang dari Agus");
    await fill("Uang yang disetor", "20000");
    await expectText("Kurang Rp4.500");
    await press("Masukkan ke laci");

    await expectText("Tidak ada uang di kurir");
    await business.expectRecord(`orders/${orderId}`, { status: "delivered", paidIdr: 24500 });
    expect(await business.readExpectedCash()).toBe(120000);
  });
});

test("the cash ledger describes a driver's shortfall in the screen's language", async () => {
  const { deliveryId } = await addDelivery(cashier, { driver });
  await finishDelivery(driver, deliveryId, 24500);
  const { sessionId } = business;
  await acceptCash(cashier, { sessionId, deliveryIds: [deliveryId], receivedIdr: 20000 });

  const app = await renderApp(cashier, { language: "en" });
  await app.openRoute("CashSession");

  await expectText(/ · Shortfall of driver Agus$/);
});

test("a cashier corrects the cash that a driver entered", async () => {
  const { orderId, deliveryId } = await addDelivery(cashier, { driver });
  await finishDelivery(driver, deliveryId, 24500);
  await renderScreen(cashier, "DeliveryDetail", { deliveryId });

  await press("Koreksi jumlah");
  await fill("Yang dibayar pelanggan", "0");
  await fill("Alasan", "Salah pencet");
  await press("Simpan koreksi");

  await business.expectRecord(`orders/${orderId}`, { driverHeldIdr: 0, balanceIdr: 24500 });
});

test("giving the bag to a driver assigns the drop-off, and leaves the order ready", async () => {
  const { orderId, deliveryId } = await addDelivery(cashier, {
    kind: "dropoff",
    orderStatus: "ready",
  });
  await renderScreen(cashier, "OrderDetail", { orderId });

  await press("Serahkan");
  await press("Dibawa kurir");
  await press("Agus");

  await business.expectRecord(`deliveries/${deliveryId}`, { status: "assigned" });
  expect(await business.readOrder(orderId)).toMatchObject({ status: "ready" });
});

test.each([
  ["is cleared", [], null],
  ["stays when confirmed", ["Tetap pakai"], -6.23],
])("after a change of address, the map point %s", async (_, labels, expectedLat) => {
  const { deliveryId } = await addDelivery(cashier);
  await business.seed(`deliveries/${deliveryId}`, { lat: -6.23, lng: 106.85 });
  await renderScreen(cashier, "DeliveryDetail", { deliveryId });

  await press("Ubah alamat atau jadwal");
  await fill("Alamat", "Jl. Baru 1");
  for (const label of [...labels, "Simpan perubahan"]) await press(label);

  await business.expectRecord(`deliveries/${deliveryId}`, {
    address: "Jl. Baru 1",
    lat: expectedLat,
  });
});

test("an edit adds a delivery fee", async () => {
  const { orderId } = await addDelivery(cashier);
  await renderScreen(cashier, "OrderEdit", { orderId });

  await fill("Ongkos antar jemput", "5000");
  await fill("Alasan", "Minta dijemput");
  await press("Simpan perubahan");

  await business.expectRecord(`orders/${orderId}`, { deliveryFeeIdr: 5000, totalIdr: 29500 });
});

describe("the driver is told", () => {
  let deliveryId;

  beforeEach(async () => {
    ({ deliveryId } = await addDelivery(cashier, { driver }));
    await renderApp(driver);
    await waitForSubscription("ownOpenDeliveries");
    await waitForSubscription("ownAttempts");
  });

  test("of a new address", async () => {
    await setDeliveryDestination(cashier, { deliveryId, address: "Jl. Baru 1" });

    await expectText("Alamat atau jadwal berubah");
  });

  test("of a reassignment", async () => {
    const otherDriver = await business.addStaff("driver", { name: "Rudi" });

    await assignDelivery(cashier, { deliveryId, driverId: otherDriver.userId });

    await expectText("Tugas dialihkan ke kurir lain");
  });

  test("of a cancellation", async () => {
    await cancelDelivery(cashier, { deliveryId });

    await expectText("Tugas dibatalkan");
  });
});

test("the cashier is told of a new failure only", async () => {
  const [first, second] = [
    await addDelivery(cashier, { driver }),
    await addDelivery(cashier, { driver }),
  ];
  await failDelivery(driver, { ...first, reason: "Banjir" });
  const { device } = await renderApp(cashier);
  await expectText("Rina Wulandari · Banjir");

  await failDelivery(driver, { ...second, reason: "Rumah kosong" });

  await expectText("Beberapa antar jemput gagal");
  await waitUntil(() =>
    expect(device.pushService.log).toEqual([
      { title: "Penjemputan gagal", body: "Rina Wulandari · Rumah kosong" },
    ]),
  );
});
