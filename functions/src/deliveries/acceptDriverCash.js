import { getDeliveryOrderId } from "../../../domain/deliveries/delivery.js";
import { acceptDriverCashSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { planCashAcceptance } from "../../../domain/deliveries/planCashAcceptance.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { readRecordsOfOrders } from "../orders/readOrderRecords.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { assertDeliveryExists } from "./readDeliveryRecords.js";

export const acceptDriverCash = defineOptimisticSave(
  { operation: "acceptDriverCash", schema: acceptDriverCashSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const { deliveryIds, sessionId, expectedHeldIdr: amountIdr, receivedIdr } = input;
    const orderIds = [...new Set(deliveryIds.map(getDeliveryOrderId))];
    const records = await readRecordsOfOrders(context, orderIds, {
      deliveries: deliveryIds.map((deliveryId) => `deliveries/${deliveryId}`),
      cashSession: `cashSessions/${sessionId}`,
    });
    deliveryIds.forEach((id, index) => assertDeliveryExists(records.deliveries[index], id));

    const writes = planCashAcceptance(records, input, new Date());
    return { writes, result: { amountIdr, shortfallIdr: amountIdr - receivedIdr } };
  },
);
