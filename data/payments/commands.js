import { DomainError } from "../../domain/DomainError.js";
import { parseInput, reasonSchema } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertVoidable } from "../../domain/orders/order.js";
import { assertOrderChangeable } from "../../domain/orders/orderAccess.js";
import { assertNotCancelled } from "../../domain/orders/orderStatus.js";
import {
  allocatePayment,
  calculatePayment,
  getAllocationId,
  getChange,
  getVoidId,
} from "../../domain/payments/payment.js";
import { sumBalances } from "../../domain/receivables/receivables.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { getCashSessionReference } from "../cash/queries.js";
import { getOrderReference } from "../orders/queries.js";
import { writeOrderRevision } from "../orders/writes.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { getPaymentReference } from "./queries.js";

/**
 * Appends the payment that `createFields(order, cashSession)` describes, and returns
 * `{ amountIdr, changeIdr, balanceIdr }`. A repeated `paymentId` returns the saved result,
 * provided that it has the same `inputFields`.
 */
function appendPayment(client, { paymentId, orderId, sessionId, ...inputFields }, createFields) {
  const references = {
    savedPayment: getPaymentReference(client, paymentId),
    order: getOrderReference(client, orderId),
    business: getBusinessDocument(client),
    cashSession: getCashSessionReference(client, sessionId),
  };

  function toResult(payment, order) {
    return {
      amountIdr: payment.amountIdr,
      changeIdr: getChange(payment),
      balanceIdr: order.balanceIdr,
    };
  }

  return runSave(
    client,
    references,
    (transaction, { savedPayment, order, business, cashSession }) => {
      if (savedPayment) {
        assertSameInput(savedPayment, { orderId, ...inputFields });
        return toResult(savedPayment, order);
      }
      assertOrderChangeable(client.staff, CASHIER_ROLES, order);
      const payment = { id: paymentId, ...createFields(order, cashSession) };
      const changes = { hasRefund: order.hasRefund || payment.kind === "refund" };
      const revision = { orderId, previousOrder: order, business, changes, cashSession, payment };
      return toResult(payment, writeOrderRevision(client, transaction, revision));
    },
  );
}

export function recordPayment(client, { paymentId, orderId, sessionId, method, tenderedIdr }) {
  return appendPayment(client, { paymentId, orderId, sessionId, method, tenderedIdr }, (order) => {
    assertNotCancelled(order);
    const { amountIdr } = calculatePayment({ balanceIdr: order.balanceIdr, method, tenderedIdr });
    return { kind: "payment", method, amountIdr, tenderedIdr };
  });
}

/** Reverses the stored `payment`, which must be the user's own, in its still open session. */
export function voidPayment(client, { payment, reason }) {
  const { orderId, sessionId, method } = payment;

  return appendPayment(
    client,
    { paymentId: getVoidId(payment.id), orderId, sessionId },
    (order, cashSession) => {
      assertVoidable(order);
      if (
        payment.kind !== "payment" ||
        payment.staffId !== client.staff.id ||
        cashSession.status !== "open"
      ) {
        throw new DomainError(
          "payment/not-voidable",
          `payment ${payment.id} is not in the open session of staff ${client.staff.id}`,
        );
      }
      return {
        kind: "void",
        method,
        amountIdr: -payment.amountIdr,
        voidedPaymentId: payment.id,
        reason: parseInput(reasonSchema, reason),
      };
    },
  );
}

/** Pays out an order's whole refund due. `refundDueIdr`, if given, is the amount that was shown. */
export function refundOrder(
  client,
  { paymentId, orderId, sessionId, method, refundDueIdr, reason },
) {
  return appendPayment(client, { paymentId, orderId, sessionId, method }, (order) => {
    if (order.refundDueIdr === 0) {
      throw new DomainError("payment/no-refund-due", `refundDueIdr of order ${order.code} is 0`);
    }
    if (refundDueIdr !== undefined && refundDueIdr !== order.refundDueIdr) {
      throw new DomainError(
        "payment/refund-changed",
        `order ${order.code} has refundDueIdr ${order.refundDueIdr}, not ${refundDueIdr}`,
        { refundDueIdr: order.refundDueIdr },
      );
    }
    return {
      kind: "refund",
      method,
      amountIdr: -order.refundDueIdr,
      reason: parseInput(reasonSchema, reason),
    };
  });
}

/** Pays exactly `amountIdr`, one order's share of the settlement `settlementId`. */
function recordAllocation(client, { settlementId, orderId, sessionId, method, amountIdr }) {
  const paymentId = getAllocationId(settlementId, orderId);
  return appendPayment(client, { paymentId, orderId, sessionId, method, amountIdr }, (order) => {
    if (amountIdr > order.balanceIdr) {
      throw new DomainError(
        "payment/balance-changed",
        `amountIdr ${amountIdr} exceeds the changed balanceIdr ${order.balanceIdr}`,
        { code: order.code, balanceIdr: order.balanceIdr },
      );
    }
    return { kind: "payment", method, amountIdr, tenderedIdr: amountIdr, settlementId };
  });
}

/**
 * Spreads one tender over `orders`, in their order, with one transaction for each, and returns
 * `{ amountIdr, changeIdr }`. Repeating the call resumes it. When an order refuses its share after
 * another has been paid, the result also has `unrecordedIdr` and `settlementError`.
 */
export async function settleReceivables(
  client,
  { settlementId, orders, sessionId, method, tenderedIdr },
) {
  const payment = calculatePayment({ balanceIdr: sumBalances(orders), method, tenderedIdr });
  const balancesIdr = orders.map((order) => order.balanceIdr);
  const { allocationsIdr } = allocatePayment(payment.amountIdr, balancesIdr);

  let recordedIdr = 0;
  try {
    for (const [index, { id: orderId }] of orders.entries()) {
      const amountIdr = allocationsIdr[index];
      if (amountIdr === 0) continue;
      await recordAllocation(client, { settlementId, orderId, sessionId, method, amountIdr });
      recordedIdr += amountIdr;
    }
  } catch (error) {
    if (recordedIdr === 0) throw error;
    if (!(error instanceof DomainError)) throw Object.assign(error, { mayHaveCommitted: true });
    const unrecordedIdr = tenderedIdr - recordedIdr;
    return { amountIdr: recordedIdr, changeIdr: 0, unrecordedIdr, settlementError: error };
  }
  return payment;
}
