// An order is one Snap session. Its `transaction` is the latest payment attempt, or null.
import { createHash, randomUUID } from "node:crypto";
import { toZonedMoment } from "../../../domain/businessDate.js";

const SUCCESSORS = {
  pending: ["settlement", "expire", "cancel", "deny"],
  authorize: ["capture", "deny", "cancel", "expire"],
  capture: ["settlement", "cancel"],
  settlement: ["refund", "partial_refund", "chargeback", "partial_chargeback", "deny"],
  partial_chargeback: ["chargeback"],
};
const INITIAL_STATUSES = ["pending", "authorize", "capture", "settlement", "deny", "failure"];
const STATUS_CODES = { pending: "201", deny: "202", failure: "202", expire: "407" };

export function canChangeStatus({ transaction }, status) {
  return SUCCESSORS[transaction?.transaction_status]?.includes(status) ?? false;
}

export function hasOpenTransaction({ transaction }) {
  return Object.hasOwn(SUCCESSORS, transaction?.transaction_status);
}

function startAttempt(order, status, paymentType) {
  if (hasOpenTransaction(order) || !INITIAL_STATUSES.includes(status)) {
    throw new Error(`status "${status}" cannot follow "${order.transaction?.transaction_status}"`);
  }
  const isCard = ["authorize", "capture"].includes(status);
  return {
    order_id: order.orderId,
    transaction_id: randomUUID(),
    transaction_time: toZonedMoment(new Date(), "WIB").format("YYYY-MM-DD HH:mm:ss"),
    payment_type: isCard ? "credit_card" : paymentType,
    // The Electronic Commerce Indicator of a cardholder whom 3-D Secure authenticated.
    ...(isCard && order.isCardSecure && { eci: "05" }),
    currency: "IDR",
  };
}

/** Advances the order's attempt to `status`, or starts another attempt when it has ended. */
export function changeStatus(
  order,
  {
    status,
    fraudStatus = "accept",
    grossAmount = order.grossAmount,
    paymentType = "bank_transfer",
  },
) {
  const attempt = canChangeStatus(order, status)
    ? order.transaction
    : startAttempt(order, status, paymentType);
  const statusCode = fraudStatus === "challenge" ? "201" : (STATUS_CODES[status] ?? "200");
  const amountText = grossAmount.toFixed(2);
  order.transaction = {
    ...attempt,
    transaction_status: status,
    fraud_status: fraudStatus,
    status_code: statusCode,
    gross_amount: amountText,
    signature_key: createHash("sha512")
      .update(order.orderId + statusCode + amountText + order.serverKey)
      .digest("hex"),
  };
}

/** Posts the order's transaction to its webhook. A failed delivery is logged, and not retried. */
export async function sendNotification({ notificationUrl, transaction }) {
  try {
    await fetch(notificationUrl, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(transaction),
      redirect: "error",
    });
  } catch (error) {
    console.error(`POST ${notificationUrl} failed: ${error.message}`);
  }
}
