import {
  recordPayment,
  refundOrder,
  settleOrders,
  voidPayment,
} from "../../../../data/payments/commands.js";
import { sumBy } from "../../../../domain/collections.js";
import { PAYMENT_METHODS } from "../../../../domain/payments/payment.js";
import { isDepositReturn } from "../../../../domain/payments/paymentReversal.js";
import { createTender, createTenders, pickOrder, pickRecent, REASON } from "../choices.js";

/** The payments of a save add up to what the customer tendered, less the change that was shown. */
export function createPaymentEffect(saveId, tenders, changeIdr) {
  return [`payments of save ${saveId}`, sumBy(tenders, (tender) => tender.tenderedIdr) - changeIdr];
}

function getStoredPaymentEffect({ id, kind, amountIdr }) {
  return kind === "void"
    ? [`payment ${id}`, 1]
    : [`payments of save ${id.split("-")[0]}`, amountIdr];
}

function createPaymentInput(context) {
  const { random, sessionId } = context;
  const order = pickOrder(context, ({ hasBalance }) => hasBalance);
  if (!order) return null;
  const { id: orderId, balanceIdr } = order;
  return {
    orderId,
    sessionId,
    expectedBalanceIdr: balanceIdr,
    ...createTender(random, balanceIdr),
  };
}

function createSettlementInput({ random, branch, sessionId, customerIds, records }) {
  const customerId = random.pickItem(customerIds);
  const orders = records.orders.filter(
    (order) =>
      order.customerId === customerId &&
      order.branchId === branch.id &&
      order.hasBalance &&
      !order.transferId,
  );
  if (orders.length === 0) return null;
  const expectedBalanceIdr = sumBy(orders, (order) => order.balanceIdr);
  return {
    orderIds: orders.map(({ id }) => id),
    sessionId,
    tenders: createTenders(random, expectedBalanceIdr),
    expectedBalanceIdr,
  };
}

function createReplacement(context, payment) {
  const { random } = context;
  if (payment.kind !== "payment" || random.nextBoolean(0.5)) return null;
  const otherOrder = random.nextBoolean(0.5)
    ? pickOrder(context, ({ hasBalance }) => hasBalance)
    : null;
  return {
    orderId: otherOrder?.id ?? payment.orderId,
    method: random.pickItem(PAYMENT_METHODS),
    amountIdr: Math.min(payment.amountIdr, otherOrder?.balanceIdr ?? Infinity),
  };
}

function createVoidInput(context) {
  const { client, random, records } = context;
  const payments = records.payments.filter(
    ({ kind, orderId, sessionId }) =>
      kind !== "void" &&
      orderId !== null &&
      (client.staff.role === "owner" || sessionId === context.sessionId),
  );
  const payment = random.pickItem(payments);
  if (!payment) return null;
  return {
    paymentId: payment.id,
    replacement: createReplacement(context, payment),
    reason: REASON,
  };
}

function createRefundInput(context) {
  const order = pickRecent(
    context,
    "orders",
    ({ refundDueIdr, branchId, originBranchId }) =>
      refundDueIdr > 0 && [branchId, originBranchId].includes(context.branch.id),
  );
  if (!order) return null;
  return {
    orderId: order.id,
    sessionId: context.sessionId,
    method: context.random.pickItem(PAYMENT_METHODS),
    expectedRefundDueIdr: order.refundDueIdr,
    reason: REASON,
  };
}

export const PAYMENTS_AREA = {
  collections: ["payments"],
  visibleCollections: { payments: "createdAt" },
  operations: [
    {
      command: recordPayment,
      weight: 6,
      createInput: createPaymentInput,
      listEffects: ({ saveId, input, result }) => [
        createPaymentEffect(saveId, [input], result.changeIdr),
      ],
    },
    {
      command: settleOrders,
      weight: 4,
      createInput: createSettlementInput,
      listEffects: ({ saveId, input, result }) => [
        createPaymentEffect(saveId, input.tenders, result.changeIdr),
      ],
    },
    {
      command: voidPayment,
      weight: 3,
      createInput: createVoidInput,
      listEffects: ({ saveId, input }) => [
        [`payment ${input.paymentId}-void`, 1],
        [`payments of save ${saveId}`, input.replacement?.amountIdr ?? 0],
      ],
    },
    {
      command: refundOrder,
      weight: 2,
      createInput: createRefundInput,
      listEffects: ({ saveId, input }) => [
        [`payments of save ${saveId}`, -input.expectedRefundDueIdr],
      ],
    },
  ],
  // A deposit return follows from an edit or a cancellation, and the prepaid invariants check it.
  listStoredEffects: (records) =>
    records.payments.filter((payment) => !isDepositReturn(payment)).map(getStoredPaymentEffect),
};
