// Controls the fake gateway in dev/servers/.
import { env } from "node:process";

function postJson(url, body) {
  return fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
}

async function callSimulator(path, body) {
  const response = await postJson(`${env.MIDTRANS_SNAP_BASE_URL}/simulator/${path}`, body);
  if (!response.ok) throw new Error(`POST /simulator/${path} failed: ${await response.text()}`);
  return response.json();
}

/** Changes the transaction at the gateway, and returns its signed notification without sending it. */
export function setGatewayStatus(paymentUrl, status, options) {
  return callSimulator(`transactions/${paymentUrl.split("/").at(-1)}`, { status, ...options });
}

export function setGatewayFault(serverKey, fault) {
  return callSimulator("faults", { serverKey, fault });
}

/** Returns the webhook's HTTP status. */
export async function postNotification(notification) {
  return (await postJson(`${env.FUNCTIONS_BASE_URL}/handleGatewayWebhook`, notification)).status;
}

/** Presses a button on the payment page, which notifies the webhook. Returns the HTTP status. */
export async function submitPaymentPage(paymentUrl, status = "settlement") {
  const response = await fetch(paymentUrl, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: `status=${status}`,
  });
  return response.status;
}
