import { sumPayments } from "../../../domain/payments/payment.js";
import { settleOrdersSchema } from "../../../domain/payments/paymentSchemas.js";
import { planSettlement } from "../../../domain/payments/planSettlement.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readRecordsOfOrders } from "./readOrderRecords.js";

export const settleOrders = defineOptimisticSave(
  { operation: "settleOrders", schema: settleOrdersSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const records = await readRecordsOfOrders(context, input.orderIds, {
      cashSession: `cashSessions/${input.sessionId}`,
    });
    const { tenderPayments, writes } = planSettlement(records, input, new Date());

    const { amountIdr, changeIdr } = sumPayments(tenderPayments);
    const balanceIdr = input.expectedBalanceIdr - amountIdr;
    return { writes, result: { amountIdr, changeIdr, balanceIdr } };
  },
);
