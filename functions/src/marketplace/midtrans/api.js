// The official SDK has no timeout, base URL option or token cancellation, so this uses REST.
import { randomUUID } from "node:crypto";
import { DomainError } from "../../../../domain/DomainError.js";
import { createSnapRequest, hasValidSignature, selectReport, toReport } from "./messages.js";
import {
  apiBaseUrl,
  functionsBaseUrl,
  getAcceptedMode,
  snapBaseUrl,
  timeoutMs,
} from "./parameters.js";

const MAX_QUERIED_ATTEMPT_COUNT = 5;
// Ended (200, 407), unknown (404), or in a status that cannot be ended (412).
const END_STATUS_CODES = [200, 404, 407, 412];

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

/** DANA and BI SNAP transactions answer only to their transaction_id, and not to the order_id. */
function listTransactionAddresses({ gatewayOrderId, gatewayTransactionIds }) {
  return [...gatewayTransactionIds.slice(-MAX_QUERIED_ATTEMPT_COUNT), gatewayOrderId].reverse();
}

function sendTransactionRequest(serverKey, method, address, action) {
  return sendRequest(method, `${apiBaseUrl.value()}/v2/${address}/${action}`, {
    Authorization: formatBasicAuthorization(serverKey),
  });
}

/** Returns null when no transaction has the order_id or transaction_id `address`. */
async function fetchTransaction(serverKey, address) {
  const response = await sendTransactionRequest(serverKey, "GET", address, "status");
  if (response.body.transaction_status) return response.body;
  if (response.statusCode === 404) return null;
  throw createResponseError(response);
}

async function fetchReport(serverKey, checkout) {
  const transactions = await Promise.all(
    listTransactionAddresses(checkout).map((address) => fetchTransaction(serverKey, address)),
  );
  // A notification's transaction_id is unsigned, so it can belong to another order.
  const attempts = transactions.filter(
    (transaction) => transaction?.order_id === checkout.gatewayOrderId,
  );
  return selectReport(attempts.map(toReport), checkout);
}

/** `action` is "cancel" or "expire". */
async function endTransactions(serverKey, checkout, action) {
  for (const address of listTransactionAddresses(checkout)) {
    const response = await sendTransactionRequest(serverKey, "POST", address, action);
    if (!END_STATUS_CODES.includes(response.statusCode)) throw createResponseError(response);
  }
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

/** Returns false when the payment page stays open, because its transaction is in progress. */
async function cancelPayment(serverKey, checkout) {
  // A token cannot be cancelled while its transaction is in progress, so the transaction is first.
  await endTransactions(serverKey, checkout, "cancel");
  // This endpoint is documented with the bare key, not with Basic authentication.
  const response = await sendRequest(
    "POST",
    `${snapBaseUrl.value()}/snap/v1/transactions/${checkout.paymentPage.token}/cancel`,
    { Authorization: serverKey },
  );
  if (![200, 400, 404].includes(response.statusCode)) throw createResponseError(response);
  return !/progress/i.test(String(response.body.error_messages));
}

/**
 * Returns the operations of one seller's account. Midtrans does not cancel or expire a payment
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
    verifyKey: () => fetchTransaction(serverKey, randomUUID()),
    fetchReport: (checkout) => fetchReport(serverKey, checkout),
    createPaymentPage: (checkout, purchases) => createPaymentPage(serverKey, checkout, purchases),
    cancelPayment: (checkout) => cancelPayment(serverKey, checkout),
    expirePayment: (checkout) => endTransactions(serverKey, checkout, "expire"),
    hasValidSignature: (notification) => hasValidSignature(serverKey, notification),
  };
}
