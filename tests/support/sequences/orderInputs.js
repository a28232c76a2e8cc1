// Each function returns the input that a form would send, or nothing without a record to act on.
import { toDeductionsInput, toLineInput } from "../../../domain/orders/orderInputSchemas.js";
import {
  calculateCorrectedPricing,
  calculateOrderPricing,
  createDeductions,
  createOrderLine,
} from "../../../domain/orders/orderPricing.js";
import { priceMovedOrder } from "../../../domain/orders/planCustomerChange.js";
import { PAYMENT_METHODS } from "../../../domain/payments/payment.js";
import { listUnvoidedPayments } from "../../../domain/payments/paymentReversal.js";
import {
  coverLines,
  listAvailablePackages,
  toPackageInput,
} from "../../../domain/prepaid/packageUse.js";
import { sumBalances } from "../../../domain/receivables/receivables.js";
import { applyBranchPrice } from "../../../domain/services/branchPrices.js";
import { pickAmount, pickCustomer, pickPayment, pickRecord } from "./choices.js";

function pickLines({ random, store }, { customerId, originBranchId, lines: savedLines }) {
  const [kiloan, ekspres] = store.listRecords("services");
  const measuredLines = random
    .pickItem([[kiloan], [kiloan], [ekspres], [kiloan, ekspres]])
    .map((service) => applyBranchPrice(service, originBranchId))
    .map((service) => createOrderLine(service, random.nextInteger(50, 700) / 100));
  const packages = store
    .listRecords("customerPackages")
    .filter((record) => record.customerId === customerId);
  const availablePackages = listAvailablePackages(packages, new Date(), savedLines);
  const usePackages = random.pickItem([null, null, true, false]);
  const lines = coverLines(measuredLines, { availablePackages, usePackages, savedLines });
  return { lines, input: { ...toPackageInput(lines, usePackages), lines: lines.map(toLineInput) } };
}

function pickDeductions({ random, store }) {
  return createDeductions({
    discountIdr: random.pickItem([0, 0, 3333, 9000]),
    discountPercent: random.pickItem([null, null, null, null, 12.5, 50]),
    pointsRedeemed: random.pickItem([0, 0, 350]),
    reward: random.nextBoolean(0.1) ? store.getRecord("rewards/voucher") : null,
  });
}

function createSaleFields(context, { customerId, originBranchId }) {
  const { random, store } = context;
  const customer = store.getRecord(`customers/${customerId}`);
  const { lines, input } = pickLines(context, { customerId, originBranchId });
  const deductions = pickDeductions(context);
  const deliveryFeeIdr = random.pickItem([0, 0, 4250]);
  const { rounding } = store.getRecord();
  const { totalIdr } = calculateOrderPricing({ lines, ...deductions, deliveryFeeIdr, rounding });
  return {
    ...input,
    ...toDeductionsInput(deductions),
    ...pickPayment(random, customer, totalIdr),
    customerId,
    deliveryFeeIdr,
    expectedTotalIdr: totalIdr,
  };
}

function createOrderInput(context) {
  const customerId = pickCustomer(context).id;
  return context.random.nextBoolean(0.15)
    ? { customerId, isUnweighed: true, lines: [], deliveryFeeIdr: 4250, expectedTotalIdr: 0 }
    : createSaleFields(context, { customerId, originBranchId: context.staff.branchId });
}

function createAcceptanceInput(context) {
  const delivery = pickRecord(context, "deliveries", ({ heldIdr }) => heldIdr > 0);
  if (!delivery) return null;
  const { id, heldIdr } = delivery;
  const receivedIdr = context.random.pickItem([heldIdr, heldIdr - 1]);
  return { deliveryIds: [id], expectedHeldIdr: heldIdr, receivedIdr };
}

function createRewashInput(context) {
  const complaint = pickRecord(context, "complaints", ({ status }) => status === "open");
  if (!complaint) return null;
  const { lines } = context.store.getRecord(`orders/${complaint.orderId}`);
  return { complaintId: complaint.id, lines: lines.map(toLineInput) };
}

function createEditFields(context, order) {
  const { lines, input } = pickLines(context, order);
  const deductions = context.random.pickItem([order.deductions, pickDeductions(context)]);
  return {
    ...input,
    deductions: toDeductionsInput(deductions),
    expectedTotalIdr: calculateCorrectedPricing({ ...order, deductions }, lines).totalIdr,
  };
}

function createCustomerChangeFields(context, order) {
  const customer = pickCustomer(context);
  const { totalIdr } = priceMovedOrder(order, customer, new Date()) ?? order;
  return { customerId: customer.id, expectedTotalIdr: totalIdr };
}

function createSettlementFields({ random, store }, { customerId, branchId }) {
  const orders = store
    .listRecords("orders")
    .filter(
      (order) => order.hasBalance && order.customerId === customerId && order.branchId === branchId,
    );
  const expectedBalanceIdr = sumBalances(orders);
  const payment = pickPayment(
    random,
    store.getRecord(`customers/${customerId}`),
    expectedBalanceIdr,
  );
  if (payment.tenders.length === 0) return null;
  return { ...payment, orderIds: orders.map(({ id }) => id), expectedBalanceIdr };
}

function createVoidFields(context, order) {
  const { random, store } = context;
  const payments = store.listRecords("payments").filter(({ orderId }) => orderId === order.id);
  const payment = random.pickItem(listUnvoidedPayments(payments));
  if (!payment) return null;
  const isReplaceable = payment.kind === "payment" && PAYMENT_METHODS.includes(payment.method);
  if (!isReplaceable || random.nextBoolean(0.6)) return { paymentId: payment.id };

  const replacement = {
    orderId: random.pickItem([order, pickRecord(context, "orders")]).id,
    method: random.pickItem(PAYMENT_METHODS),
    amountIdr: pickAmount(random, payment.amountIdr),
  };
  return { paymentId: payment.id, replacement };
}

function createRefundFields({ random }, { refundDueIdr }) {
  return { method: random.pickItem(PAYMENT_METHODS), expectedRefundDueIdr: refundDueIdr };
}

/** Returns a `createInput` for an order that `isEligible`, with `createFields(context, order)`. */
function defineOrderInput(isEligible, createFields = () => ({})) {
  return (context) => {
    const order = pickRecord(context, "orders", isEligible);
    const fields = order && createFields(context, order);
    return (
      fields && {
        orderId: order.id,
        expectedRevision: order.revision,
        expectedBalanceIdr: order.balanceIdr,
        expectedWrittenOffIdr: order.writtenOffIdr,
        ...fields,
      }
    );
  };
}

const isAnyOrder = () => true;
const isActive = ({ status }) => status !== "cancelled";
const hasBalance = ({ balanceIdr }) => balanceIdr > 0;

/** `[weight, createInput]` for each operation that creates or revises an order. */
export const ORDER_INPUTS = {
  createOrder: [5, createOrderInput],
  createRewashOrder: [2, createRewashInput],
  weighOrder: [6, defineOrderInput(({ isUnweighed }) => isUnweighed, createSaleFields)],
  acceptDriverCash: [4, createAcceptanceInput],
  editOrder: [10, defineOrderInput(isActive, createEditFields)],
  cancelOrder: [2, defineOrderInput(isActive)],
  changeOrderCustomer: [5, defineOrderInput(isAnyOrder, createCustomerChangeFields)],
  settleOrders: [6, defineOrderInput(hasBalance, createSettlementFields)],
  voidPayment: [10, defineOrderInput(isAnyOrder, createVoidFields)],
  refundOrder: [8, defineOrderInput(({ refundDueIdr }) => refundDueIdr > 0, createRefundFields)],
  writeOffOrder: [3, defineOrderInput(hasBalance)],
  reverseWriteOff: [3, defineOrderInput(({ writtenOffIdr }) => writtenOffIdr > 0)],
};
