import { cancelOrderSchema } from "../../../domain/orders/orderInputSchemas.js";
import { planOrderCancellation } from "../../../domain/orders/planOrderCancellation.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readOrderRecords } from "./readOrderRecords.js";

export const cancelOrder = defineOptimisticSave(
  { operation: "cancelOrder", schema: cancelOrderSchema, roles: OWNER_ROLES },
  async (input, context) => {
    const records = await readOrderRecords(context, input.orderId);
    const { order, writes } = planOrderCancellation(records, input, new Date());
    return { writes, result: { code: order.code, refundDueIdr: order.refundDueIdr } };
  },
);
