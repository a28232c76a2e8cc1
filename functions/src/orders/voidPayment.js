import { DomainError } from "../../../domain/DomainError.js";
import { getVoidId, toPaymentResult } from "../../../domain/payments/payment.js";
import { getAffectedSessionId } from "../../../domain/payments/paymentReversal.js";
import { voidPaymentSchema } from "../../../domain/payments/paymentSchemas.js";
import { planVoid } from "../../../domain/payments/planVoid.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { listOrderPayments } from "./listOrderPayments.js";
import { readRecordsOfOrders } from "./readOrderRecords.js";

export const voidPayment = defineOptimisticSave(
  { operation: "voidPayment", schema: voidPaymentSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const { paymentId } = input;
    const { payment } = await context.read({ payment: `payments/${paymentId}` });
    if (!payment?.orderId) {
      throw new DomainError(
        "payment/not-voidable",
        `paymentId ${paymentId} is not a payment of an order`,
      );
    }
    const sessionId = getAffectedSessionId(payment);
    const orderIds = [payment.orderId, input.replacement?.orderId ?? payment.orderId];
    const {
      orders: [order, replacementOrder],
      customers: [customer, replacementCustomer],
      ...records
    } = await readRecordsOfOrders(context, orderIds, {
      cashSession: sessionId && `cashSessions/${sessionId}`,
      existingVoid: `payments/${getVoidId(paymentId)}`,
    });
    const payments = payment.kind === "refund" ? await listOrderPayments(context.list, order) : [];
    const plan = planVoid(
      { ...records, payment, payments, order, customer, replacementOrder, replacementCustomer },
      input,
      new Date(),
    );
    return { writes: plan.writes, result: toPaymentResult(plan) };
  },
);
