// domain/payments/paymentSchemas.js defines the `input` of each server operation.
import { serverTimestamp } from "firebase/firestore";
import { toPaymentResult } from "../../domain/payments/payment.js";
import { planPayment } from "../../domain/payments/planPayment.js";
import { applyWrites } from "../applyWrites.js";
import { callOperation } from "../callOperation.js";
import { getCashSessionReference } from "../cash/queries.js";
import { getOrderReference } from "../orders/queries.js";
import { getBusinessDocument } from "../references.js";
import { runRecoverableSave } from "../saves/saveRecords.js";

/**
 * Records one tender on a stored order. `input` is `{ saveId, orderId, sessionId, method,
 * tenderedIdr, expectedBalanceIdr }`. Returns `{ code, amountIdr, changeIdr, balanceIdr }`.
 */
export function recordPayment(client, input) {
  const request = { operation: "recordPayment", input };
  const references = {
    business: getBusinessDocument(client),
    order: getOrderReference(client, input.orderId),
    cashSession: getCashSessionReference(client, input.sessionId),
  };

  return runRecoverableSave(client, request, references, (transaction, records) => {
    const plan = planPayment({ ...records, staff: client.staff }, input, serverTimestamp());
    applyWrites(client, transaction, plan.writes);
    return toPaymentResult(plan);
  });
}

/** Returns what `recordPayment` does. `amountIdr` is the signed change to what the order has paid. */
export function voidPayment(client, input) {
  return callOperation(client, "orders", "voidPayment", input);
}

/** Returns what `recordPayment` does, with a negative `amountIdr`. */
export function refundOrder(client, input) {
  return callOperation(client, "orders", "refundOrder", input);
}

/** Records several tenders or pays several orders, all or none. Returns `{ amountIdr, changeIdr, balanceIdr }`. */
export function settleOrders(client, input) {
  return callOperation(client, "orders", "settleOrders", input);
}
