// A `report` is a gateway's view of a checkout: `{ state, transactionId, amountIdr }`. `state` is
// "none" (no attempt yet), "pending", "paid", "denied", "cancelled", "expired", "refunded", or
// "unknown" when the gateway rejects the seller's key.

const RECEIVED_STATES = ["paid", "refunded"];
const REVERSAL_STATES = ["refunded", "denied", "cancelled"];
// "denied" is absent: the buyer can make another attempt on the same payment page.
const UNPAID_TRANSITIONS = {
  cancelled: { status: "failed", flag: null },
  expired: { status: "expired", flag: null },
  unknown: { status: "expired", flag: "unverified" },
};

function getReversalTransition(checkout, { state, transactionId }) {
  // A stale report about an earlier, denied attempt has another transactionId.
  const isReversal =
    REVERSAL_STATES.includes(state) && transactionId === checkout.payment.transactionId;
  if (!isReversal || checkout.flag === "reversed") return null;
  return { status: checkout.status, flag: "reversed" };
}

function isUnrecordedPayment({ payment }, { state, transactionId }) {
  if (!payment) return RECEIVED_STATES.includes(state);
  // A buyer can pay again after a reversal, in an attempt with another transactionId.
  return state === "paid" && transactionId !== payment.transactionId;
}

function getPaymentTransition(checkout, { state, transactionId, amountIdr }) {
  const payment = { transactionId, amountIdr };
  if (amountIdr !== checkout.totalIdr) return { status: "failed", flag: "wrong_amount", payment };
  if (state === "refunded") return { status: "paid", flag: "reversed", payment };
  return { status: "paid", flag: checkout.status === "pending" ? null : "late_payment", payment };
}

/** Returns the change that `report` causes, `{ status, flag, payment? }`, or null for none. */
export function getCheckoutTransition(checkout, report) {
  if (isUnrecordedPayment(checkout, report)) return getPaymentTransition(checkout, report);
  if (checkout.payment) return getReversalTransition(checkout, report);
  if (checkout.status !== "pending") return null;
  return UNPAID_TRANSITIONS[report.state] ?? null;
}

/** Returns the flag of a paid `purchase` that `product` cannot supply, or null when it can. */
export function getStockFlag(purchase, product) {
  if (!product) return "unlisted";
  return product.stock < purchase.qty ? "stock_short" : null;
}
