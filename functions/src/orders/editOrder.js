import { editOrderSchema } from "../../../domain/orders/orderInputSchemas.js";
import { planOrderEdit } from "../../../domain/orders/planOrderEdit.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readOrderRecords } from "./readOrderRecords.js";

export const editOrder = defineOptimisticSave(
  { operation: "editOrder", schema: editOrderSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const rewardId = input.deductions?.rewardId ?? null;
    const paths = {
      services: input.lines.map(({ serviceId }) => `services/${serviceId}`),
      reward: rewardId && `rewards/${rewardId}`,
    };
    const records = await readOrderRecords(
      context,
      input.orderId,
      paths,
      input.expectedPackageUses,
    );
    const { originBranch } = await context.read({
      originBranch: `branches/${records.order.originBranchId}`,
    });
    const { order, writes } = planOrderEdit({ ...records, originBranch }, input, new Date());
    return { writes, result: { code: order.code, totalIdr: order.totalIdr } };
  },
);
