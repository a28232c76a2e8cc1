/** @jest-environment-options {"isTriggerless": true} */
import * as orderUpdates from "../../../data/orders/orderUpdates.js";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice.js";
import { formatOrderLink } from "../../../domain/orders/orderCode.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { decodeHtmlQrCode } from "../../support/receipts.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCashSession, addOrder, advanceToStatus } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let cashier;
let operator;
let depokOrder;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  operator = await business.addStaff("operator");
  depokOrder = await addOrder(business.owner, { branch: DEPOK });
  await addCashSession(cashier);
});

async function openScanner(client, options) {
  const app = await renderScreen(client, "Scanner", undefined, options);
  return { ...app, scanOrder: ({ orderId }) => app.scanCode(formatOrderLink(orderId)) };
}

async function openBatchScanner(client) {
  const app = await openScanner(client);
  await press("Beruntun");
  await expectText("Setiap kantong maju satu tahap");
  return app;
}

async function addOrderWithStatus(status) {
  const order = await addOrder(cashier);
  await advanceToStatus(cashier, order.orderId, status);
  return order;
}

function readOrder({ orderId }) {
  return business.read(`orders/${orderId}`);
}

test("the QR image of a printed 58 mm receipt opens its order, once", async () => {
  const { orderId, code } = await addOrder(cashier);
  const { device, openRoute, scanCode } = await renderApp(cashier);
  await openRoute("Receipt", { orderId });
  await press("Cetak nota");
  const { html, width } = await waitForCall(device.printer.printHtml);
  expect(width).toBe(164);
  const qrContent = decodeHtmlQrCode(html);

  await openRoute("Scanner");
  await scanCode(qrContent);
  device.camera.emitScan(qrContent);

  await expectText("Mulai cuci");
  await expectText(code);
  await press("Kembali");
  await expectText("Pindai nota");
});

test("a handover with exact cash takes two taps after the scan", async () => {
  const order = await addOrderWithStatus("ready");
  const { scanOrder } = await openScanner(cashier);

  await scanOrder(order);
  await press("Serahkan");
  await press("Terima dan serahkan");

  await waitUntil(async () =>
    expect(await readOrder(order)).toMatchObject({ status: "delivered", paidIdr: 24500 }),
  );
});

describe("no order opens for", () => {
  test("a QR code that is not a receipt", async () => {
    const { scanCode } = await openScanner(operator);

    await scanCode("8991234567890");

    await expectText("QR ini bukan nota Lipat.");
  });

  test("another laundry's receipt", async () => {
    const { scanOrder } = await openScanner(operator);

    await scanOrder(await addOrder((await createTestBusiness()).owner));

    await expectText("Nota ini milik laundry lain.");
  });

  test.each([
    ["999", "Tidak ada pesanan dengan kode TBT-0999."],
    [
      "kng-0001",
      "KNG bukan kode cabang Anda. Periksa ketikannya, atau nota ini milik laundry lain.",
    ],
  ])("the typed code %s", async (text, expected) => {
    await openScanner(operator);

    await fill("Kode pesanan", text);
    await press("Cari");

    await expectText(expected);
  });
});

test("another branch's order opens read-only", async () => {
  const { scanOrder } = await openScanner(cashier);

  await scanOrder(depokOrder);

  await expectText("Pesanan cabang Depok");
  await expectNoText("Mulai cuci");
});

test("without the camera permission, a typed code opens the order", async () => {
  const { code } = await addOrder(cashier);
  const device = createFakeDevice();
  device.camera.isGranted = false;
  await openScanner(operator, { device });
  await expectText("Kamera belum diizinkan");

  await fill("Kode pesanan", ` ${code.toLowerCase().replace(/-0+/, " ")} `);
  await press("Cari");

  await expectText(code);
});

describe("continuous mode", () => {
  test("advances each bag once", async () => {
    const orders = [await addOrder(cashier), await addOrder(cashier)];
    const { scanOrder } = await openBatchScanner(operator);

    await scanOrder(orders[0]);
    await scanOrder(orders[1]);
    await scanOrder(orders[0]);

    await expectText(`${orders[0].code} sudah dipindai.`);
    await expectText("2 kantong dipindai");
    await expectNoText("Menyimpan…");
    expect(await Promise.all(orders.map(readOrder))).toMatchObject([
      { status: "washing" },
      { status: "washing" },
    ]);
  });

  test("logs why a bag was rejected", async () => {
    const { scanOrder } = await openBatchScanner(operator);

    await scanOrder(depokOrder);

    await expectText("Data ini milik cabang lain.");
  });

  test("a retry after a lost response does not advance the bag again", async () => {
    const order = await addOrder(cashier);
    const { advanceOrder } = orderUpdates;
    jest.spyOn(orderUpdates, "advanceOrder").mockImplementationOnce(async (client, input) => {
      await advanceOrder(client, input);
      throw Object.assign(new Error("the response was lost"), { code: "unavailable" });
    });
    const { scanOrder } = await openBatchScanner(operator);
    await scanOrder(order);
    await expectText(/^Server tidak menjawab/);

    await fill("Kode pesanan", order.code);
    await press("Cari");

    await expectText("Tidak diubah. Statusnya sudah Dicuci.");
  });

  test("offers the message for a bag that becomes ready", async () => {
    const { scanOrder } = await openBatchScanner(operator);

    await scanOrder(await addOrderWithStatus("ironed"));
    await press("Kabari Rina Wulandari");
    await press("Kabari lewat WhatsApp");

    await expectText(/sudah siap diambil/);
  });
});
