import { expectText, fill, press } from "./app.js";
import { renderScreen } from "./renderScreen.js";
import { waitUntil } from "./waitUntil.js";

export function openOrderDetail(client, orderId) {
  return renderScreen(client, "OrderDetail", { orderId });
}

export function openOrderList(client, options) {
  return renderScreen(client, "OrderList", undefined, options);
}

/** Opens the order form for a customer who has no previous order, with one Kiloan line. */
export async function startKiloanOrder(client, customerId, quantityText = "3,5") {
  const app = await renderScreen(client, "NewOrder", { customerId });
  await press("Kiloan");
  await fill("Jumlah Kiloan", quantityText);
  return app;
}

export async function saveUnpaidOrder() {
  await press("Lanjut bayar");
  await press("Bayar nanti");
  await expectText("Pesanan tersimpan");
}

/** Waits until the business has exactly one order, with `fields`. */
export function expectSavedOrder(business, fields) {
  return waitUntil(async () => expect(await business.list("orders")).toMatchObject([fields]));
}

/** Waits until the stored order has `fields`. */
export function expectStoredOrder(business, orderId, fields) {
  return waitUntil(async () =>
    expect(await business.read(`orders/${orderId}`)).toMatchObject(fields),
  );
}
