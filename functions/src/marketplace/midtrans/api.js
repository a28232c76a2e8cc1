// The official SDK has no timeout, base URL option or token cancellation, so this uses REST.
import { randomUUID } from "node:crypto";
import { DomainError } from "../../../../domain/DomainError.js";
import { createSnapRequest, hasValidSignature, toReport } from "./messages.js";
import {
  apiBaseUrl,
  functionsBaseUrl,
  getAcceptedMode,
  snapBaseUrl,
  timeoutMs,
} from "./parameters.js";

const NO_TRANSACTION = { state: "none", transactionId: null, amountIdr: null };

function formatBasicAuthorization(serverKey) {
  return `Basic ${Buffer.from(`${serverKey}:`).toString("base64")}`;
}

/** Returns `{ statusCode, body }`. The /v2 API reports its errors in the body of an HTTP 200. */
async function sendRequest(method, url, headers, payload) {
  try {
    const response = await fetch(url, {
      method,
      headers: { Accept: "application/json", "Content-Type": "application/json", ...headers },
      body: payload && JSON.stringify(payload),
      signal: AbortSignal.timeout(timeoutMs.value()),
    });
    const body = await response.json();
    return { statusCode: Number(body.status_code ?? response.status), body };
  } catch (error) {
    throw new DomainError("gateway/unavailable", `${method} ${url} failed: ${error.message}`);
  }
}

function createResponseError({ statusCode, body }) {
  const message = `Midtrans returned status ${statusCode}: ${body.status_message ?? body.error_messages}`;
  return statusCode === 401
    ? new DomainError("gateway/key-rejected", message)
    : new DomainError("gateway/unavailable", message);
}

function sendOrderRequest(serverKey, method, gatewayOrderId, action) {
  return sendRequest(method, `${apiBaseUrl.value()}/v2/${gatewayOrderId}/${action}`, {
    Authorization: formatBasicAuthorization(serverKey),
  });
}

async function fetchReport(serverKey, gatewayOrderId) {
  const response = await sendOrderRequest(serverKey, "GET", gatewayOrderId, "status");
  if (response.body.transaction_status) return toReport(response.body);
  if (response.statusCode === 404) return NO_TRANSACTION;
  throw createResponseError(response);
}

async function createPaymentPage(serverKey, checkout, purchases) {
  const response = await sendRequest(
    "POST",
    `${snapBaseUrl.value()}/snap/v1/transactions`,
    {
      Authorization: formatBasicAuthorization(serverKey),
      "X-Override-Notification": `${functionsBaseUrl.value()}/handleGatewayWebhook`,
    },
    createSnapRequest(checkout, purchases),
  );
  if (response.statusCode !== 201) throw createResponseError(response);
  return { token: response.body.token, url: response.body.redirect_url };
}

async function cancelPayment(serverKey, { gatewayOrderId, paymentPage }) {
  // A token cannot be cancelled while its transaction is in progress, so the transaction is first.
  await sendOrderRequest(serverKey, "POST", gatewayOrderId, "cancel");
  // This endpoint is documented with the bare key, not with Basic authentication.
  await sendRequest(
    "POST",
    `${snapBaseUrl.value()}/snap/v1/transactions/${paymentPage.token}/cancel`,
    { Authorization: serverKey },
  );
}

/**
 * Returns the operations of one seller's account. Midtrans refuses to cancel or expire a payment
 * that is settled or not started, so only a later `fetchReport` gives the outcome of either.
 */
export function createMidtransClient({ serverKey, mode }) {
  const acceptedMode = getAcceptedMode();
  if (mode !== acceptedMode) {
    throw new DomainError(
      "gateway/wrong-mode",
      `mode "${mode}" differs from MIDTRANS_MODE "${acceptedMode}"`,
      { acceptedMode },
    );
  }
  return {
    // An unknown order gives 404 with a valid key, and 401 with any other.
    verifyKey: () => fetchReport(serverKey, randomUUID()),
    fetchReport: ({ gatewayOrderId }) => fetchReport(serverKey, gatewayOrderId),
    createPaymentPage: (checkout, purchases) => createPaymentPage(serverKey, checkout, purchases),
    cancelPayment: (checkout) => cancelPayment(serverKey, checkout),
    expirePayment: ({ gatewayOrderId }) =>
      sendOrderRequest(serverKey, "POST", gatewayOrderId, "expire"),
    hasValidSignature: (notification) => hasValidSignature(serverKey, notification),
  };
}
