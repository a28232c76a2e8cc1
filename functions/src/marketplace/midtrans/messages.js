// Converts between Midtrans's JSON and the app's records.
import { createHash, timingSafeEqual } from "node:crypto";
import { toZonedMoment } from "../../../../domain/businessDate.js";
import { PAYMENT_WINDOW_HOURS } from "../../../../domain/marketplace/checkout.js";
import { PAYMENT_RETURN_URL } from "../../../../domain/marketplace/gateway.js";

const MAX_ITEM_FIELD_LENGTH = 50;
const NO_TRANSACTION = { state: "none", transactionId: null, amountIdr: null };
const UNPAID_STATES = {
  deny: "denied",
  failure: "denied",
  cancel: "cancelled",
  expire: "expired",
  refund: "refunded",
  partial_refund: "refunded",
  chargeback: "refunded",
  partial_chargeback: "refunded",
};

function formatItemName(title) {
  // The slice can split an emoji's surrogate pair.
  return title
    .replaceAll("|", "/")
    .slice(0, MAX_ITEM_FIELD_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, "");
}

export function createSnapRequest(checkout, purchases) {
  const duration = { duration: PAYMENT_WINDOW_HOURS, unit: "hour" };
  return {
    transaction_details: { order_id: checkout.gatewayOrderId, gross_amount: checkout.totalIdr },
    item_details: purchases.map(({ title, unitPriceIdr, qty }) => ({
      name: formatItemName(title),
      price: unitPriceIdr,
      quantity: qty,
    })),
    // Without start_time, the duration would count from the choice of a payment method.
    expiry: {
      ...duration,
      start_time: toZonedMoment(checkout.createdAt, "WIB").format("YYYY-MM-DD HH:mm:ss ZZ"),
    },
    page_expiry: duration,
    credit_card: { secure: true },
    callbacks: { finish: PAYMENT_RETURN_URL },
  };
}

function getState({ status_code, transaction_status, fraud_status }) {
  if (!["settlement", "capture"].includes(transaction_status)) {
    return UNPAID_STATES[transaction_status] ?? "pending";
  }
  const fraudStatus = fraud_status ?? "accept";
  if (fraudStatus === "deny") return "denied";
  return status_code === "200" && fraudStatus === "accept" ? "paid" : "pending";
}

/** Converts a response of the status API to a report, as domain/checkoutStatus.js defines it. */
export function toReport(transaction) {
  return {
    state: getState(transaction),
    transactionId: transaction.transaction_id,
    amountIdr: Number(transaction.gross_amount),
  };
}

/** Returns the report that decides `checkout`, among those of its attempts from newest to oldest. */
export function selectReport(reports, { payment }) {
  return (
    reports.find(({ state }) => state === "paid") ??
    reports.find(({ transactionId }) => transactionId === payment?.transactionId) ??
    reports.find(({ state }) => state === "pending") ??
    reports[0] ??
    NO_TRANSACTION
  );
}

/** The signature does not cover `transaction_status`, so a valid one proves no payment. */
export function hasValidSignature(serverKey, notification) {
  const { order_id, status_code, gross_amount, signature_key } = notification;
  const expected = Buffer.from(
    createHash("sha512")
      .update(`${order_id}${status_code}${gross_amount}${serverKey}`)
      .digest("hex"),
  );
  const received = Buffer.from(String(signature_key));
  return received.length === expected.length && timingSafeEqual(received, expected);
}
