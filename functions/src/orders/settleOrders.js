import { sumPayments } from "../../../domain/payments/payment.js";
import { settleOrdersSchema } from "../../../domain/payments/paymentSchemas.js";
import { planSettlement } from "../../../domain/payments/planSettlement.js";
import { toSurplusResult } from "../../../domain/prepaid/surplus.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { getReceiptPaths } from "../prepaid/readPrepaidRecords.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readRecordsOfOrders } from "./readOrderRecords.js";

export const settleOrders = defineOptimisticSave(
  { operation: "settleOrders", schema: settleOrdersSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const records = await readRecordsOfOrders(context, input.orderIds, {
      cashSession: input.sessionId && `cashSessions/${input.sessionId}`,
    });
    const [{ branchId }] = records.orders;
    const surplusRecords =
      input.surplusToDeposit && (await context.read(getReceiptPaths(branchId)));
    const { tenderPayments, surplus, writes } = planSettlement(
      { ...records, ...surplusRecords, customer: records.customers[0] },
      input,
      new Date(),
    );

    const { amountIdr, changeIdr } = sumPayments(tenderPayments);
    const balanceIdr = input.expectedBalanceIdr - amountIdr;
    return { writes, result: { amountIdr, changeIdr, balanceIdr, ...toSurplusResult(surplus) } };
  },
);
