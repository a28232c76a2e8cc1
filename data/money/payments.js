import { getDocsFromServer, query, where } from "firebase/firestore";
import { sumBy } from "../../domain/collections.js";
import { DomainError } from "../../domain/DomainError.js";
import { parseInput, reasonSchema } from "../../domain/fieldSchemas.js";
import { assertVoidable } from "../../domain/order.js";
import { assertOrderChangeable } from "../../domain/orderAccess.js";
import { assertNotCancelled } from "../../domain/orderStatus.js";
import { allocatePayment, calculatePayment, getChange, getVoidId } from "../../domain/payment.js";
import { toRecord } from "../../domain/record.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { getCashSessionReference, getOrderReference, getPaymentReference } from "./references.js";
import { writeOrderRevision } from "./writes.js";

/**
 * Appends the payment that `createFields(order, cashSession)` describes, and returns
 * `{ amountIdr, changeIdr, balanceIdr }`. A repeated `paymentId` returns the saved result.
 */
function appendPayment(client, { paymentId, orderId, sessionId }, createFields) {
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
      if (savedPayment) return toResult(savedPayment, order);
      assertOrderChangeable(client.staff, CASHIER_ROLES, order);
      const payment = { id: paymentId, ...createFields(order, cashSession) };
      const changes = { hasRefund: order.hasRefund || payment.kind === "refund" };
      const revision = { orderId, previousOrder: order, business, changes, cashSession, payment };
      return toResult(payment, writeOrderRevision(client, transaction, revision));
    },
  );
}

export function recordPayment(client, { paymentId, orderId, sessionId, method, tenderedIdr }) {
  return appendPayment(client, { paymentId, orderId, sessionId }, (order) => {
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

/** Pays out an order's whole `refundDueIdr`. */
export function refundOrder(client, { paymentId, orderId, sessionId, method, reason }) {
  return appendPayment(client, { paymentId, orderId, sessionId }, (order) => {
    if (order.refundDueIdr === 0) {
      throw new DomainError("payment/no-refund-due", `refundDueIdr of order ${order.code} is 0`);
    }
    return {
      kind: "refund",
      method,
      amountIdr: -order.refundDueIdr,
      reason: parseInput(reasonSchema, reason),
    };
  });
}

/**
 * Spreads one tender over the unpaid `orders`, in their order, with one transaction for each, and
 * returns `{ amountIdr, changeIdr }`. Repeating a call with the same `settlementId` resumes it.
 */
export async function settleReceivables(
  client,
  { settlementId, orders, sessionId, method, tenderedIdr },
) {
  const savedQuery = query(
    getBusinessCollection(client, "payments"),
    where("settlementId", "==", settlementId),
  );
  const savedPayments = (await getDocsFromServer(savedQuery)).docs.map(toRecord);
  const savedIdr = sumBy(savedPayments, (payment) => payment.amountIdr);
  const remainingIdr = Math.max(tenderedIdr - savedIdr, 0);
  const openOrders = orders.filter(
    (order) => !savedPayments.some((payment) => payment.orderId === order.id),
  );
  const balancesIdr = openOrders.map((order) => order.balanceIdr);
  const { allocationsIdr, surplusIdr } = allocatePayment(remainingIdr, balancesIdr);
  // Refuses a non-cash tender above the combined balance before anything is written.
  calculatePayment({
    balanceIdr: savedIdr + sumBy(openOrders, (order) => order.balanceIdr),
    method,
    tenderedIdr,
  });

  for (const [index, { id: orderId }] of openOrders.entries()) {
    const amountIdr = allocationsIdr[index];
    if (amountIdr === 0) continue;
    await appendPayment(
      client,
      { paymentId: `${settlementId}-${orderId}`, orderId, sessionId },
      (order) => {
        if (amountIdr > order.balanceIdr) {
          throw new DomainError(
            "save/conflict",
            `amountIdr ${amountIdr} exceeds the changed balanceIdr ${order.balanceIdr}`,
          );
        }
        return { kind: "payment", method, amountIdr, tenderedIdr: amountIdr, settlementId };
      },
    );
  }
  return { amountIdr: savedIdr + remainingIdr - surplusIdr, changeIdr: surplusIdr };
}
