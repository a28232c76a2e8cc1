import { reverseWriteOffSchema } from "../../../domain/orders/orderInputSchemas.js";
import { planWriteOffReversal } from "../../../domain/orders/planWriteOff.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readOrderRecords } from "./readOrderRecords.js";

export const reverseWriteOff = defineOptimisticSave(
  { operation: "reverseWriteOff", schema: reverseWriteOffSchema, roles: OWNER_ROLES },
  async (input, context) => {
    const records = await readOrderRecords(context, input.orderId);
    const { order, writes } = planWriteOffReversal(records, input, new Date());
    return { writes, result: { code: order.code, balanceIdr: order.balanceIdr } };
  },
);
