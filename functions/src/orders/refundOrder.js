import { toPaymentResult } from "../../../domain/payments/payment.js";
import { refundOrderSchema } from "../../../domain/payments/paymentSchemas.js";
import { planRefund } from "../../../domain/payments/planRefund.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { listOrderPayments } from "./listOrderPayments.js";
import { readOrderRecords } from "./readOrderRecords.js";

export const refundOrder = defineOptimisticSave(
  { operation: "refundOrder", schema: refundOrderSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const records = await readOrderRecords(context, input.orderId, {
      cashSession: `cashSessions/${input.sessionId}`,
    });
    const payments = await listOrderPayments(context.list, records.order);
    const plan = planRefund({ ...records, payments }, input, new Date());
    return { writes: plan.writes, result: toPaymentResult(plan) };
  },
);
