import { weighOrderSchema } from "../../../domain/orders/orderInputSchemas.js";
import { toSaleResult } from "../../../domain/orders/planSale.js";
import { planWeighing } from "../../../domain/orders/planWeighing.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { getReceiptPaths } from "../prepaid/readPrepaidRecords.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readOrderRecords } from "./readOrderRecords.js";

export const weighOrder = defineOptimisticSave(
  { operation: "weighOrder", schema: weighOrderSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const { orderId, lines, rewardId, sessionId, expectedPackageUses } = input;
    const paths = {
      services: lines.map(({ serviceId }) => `services/${serviceId}`),
      reward: rewardId && `rewards/${rewardId}`,
      cashSession: sessionId && `cashSessions/${sessionId}`,
    };
    const records = await readOrderRecords(context, orderId, paths, expectedPackageUses);
    const branchRecords = await context.read({
      ...(input.surplusToDeposit && getReceiptPaths(records.order.branchId)),
      originBranch: `branches/${records.order.originBranchId}`,
    });
    const plan = planWeighing({ ...records, ...branchRecords }, input, new Date());
    return { writes: plan.writes, result: toSaleResult(plan) };
  },
);
