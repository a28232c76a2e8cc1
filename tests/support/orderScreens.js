import { fill, press, renderApp } from "./app.js";
import { waitUntil } from "./waitUntil.js";

export async function openOrderDetail(client, orderId) {
  const app = await renderApp(client);
  await app.openRoute("OrderDetail", { orderId });
  return app;
}

export async function openOrderList(client, options) {
  const app = await renderApp(client, options);
  await app.openRoute("OrderList");
  return app;
}

/** Opens the order form for a customer who has no previous order, with one Kiloan line. */
export async function startKiloanOrder(client, customerId, quantityText = "3,5") {
  const app = await renderApp(client);
  await app.openRoute("NewOrder", { customerId });
  await press("Kiloan");
  await fill("Jumlah Kiloan", quantityText);
  return app;
}

/** Waits until the stored order has `fields`. */
export function expectStoredOrder(business, orderId, fields) {
  return waitUntil(async () =>
    expect(await business.read(`orders/${orderId}`)).toMatchObject(fields),
  );
}
