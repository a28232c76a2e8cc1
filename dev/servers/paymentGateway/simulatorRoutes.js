// The buyer's payment page, and the controls that tests use.
import { renderPaymentPage } from "./paymentPage.js";
import { changeStatus, sendNotification } from "./transactions.js";

function requireOrder(handler) {
  return (gateway, { params, body }) => {
    const order = gateway.ordersByToken.get(params.token);
    return order ? handler(order, body) : { status: 404, page: "Transaction not found" };
  };
}

function showPage(order) {
  return { page: renderPaymentPage(order) };
}

async function submitPage(order, { status }) {
  if (order.isTokenCancelled) return { status: 410, page: renderPaymentPage(order) };
  // A reload repeats the form's request.
  if (status !== order.transaction?.transaction_status) changeStatus(order, { status });
  await sendNotification(order);
  return showPage(order);
}

/** Applies `{ status, fraudStatus?, grossAmount?, paymentType? }`, and returns the notification without sending it. */
function simulateTransaction(order, change) {
  changeStatus(order, change);
  return { json: order.transaction };
}

/** `fault` is "unavailable", "unresponsive", "revoked", "token-cancel-error", "transaction-end-error" or null. */
function setFault(gateway, { body: { serverKey, fault } }) {
  gateway.faultsByServerKey.set(serverKey, fault);
  return { json: { fault } };
}

export const simulatorRoutes = [
  [/^GET \/snap\/v4\/redirection\/(?<token>[^/]+)$/, requireOrder(showPage)],
  [/^POST \/snap\/v4\/redirection\/(?<token>[^/]+)$/, requireOrder(submitPage)],
  [/^POST \/simulator\/transactions\/(?<token>[^/]+)$/, requireOrder(simulateTransaction)],
  [/^POST \/simulator\/faults$/, setFault],
];
