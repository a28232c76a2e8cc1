import {
  recordPayment,
  refundOrder,
  settleOrders,
  voidPayment,
} from "../../../../data/payments/commands.js";
import { sumBy } from "../../../../domain/collections.js";
import { PAYMENT_METHODS } from "../../../../domain/payments/payment.js";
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
  return order && { orderId: order.id, sessionId, ...createTender(random, order.balanceIdr) };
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

function createVoidInput(context) {
  const payment = pickRecent(
    context,
    "payments",
    ({ kind, sessionId }) => kind === "payment" && sessionId === context.sessionId,
  );
  return payment && { paymentId: payment.id, reason: REASON };
}

function createRefundInput(context) {
  const order = pickOrder(context, ({ refundDueIdr }) => refundDueIdr > 0);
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
      weight: 2,
      createInput: createVoidInput,
      listEffects: ({ input }) => [[`payment ${input.paymentId}-void`, 1]],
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
  listStoredEffects: (records) => records.payments.map(getStoredPaymentEffect),
};
