import { priceNewOrder } from "../../../domain/orders/catalogPricing.js";
import { createOrderSchema } from "../../../domain/orders/orderInputSchemas.js";
import { planOrderCreation } from "../../../domain/orders/planOrderCreation.js";
import { toSaleResult } from "../../../domain/orders/planSale.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { BUSINESS_PATH } from "../../../domain/writes.js";
import { getReceiptPaths, readCustomerPackages } from "../prepaid/readPrepaidRecords.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";

function getCounterPath({ branchId }) {
  return `orderCounters/${branchId}`;
}

export const createOrder = defineOptimisticSave(
  {
    operation: "createOrder",
    schema: createOrderSchema,
    roles: CASHIER_ROLES,
    getQueueKey: getCounterPath,
  },
  async (input, { business, staff, read }) => {
    const { branchId, customerId, lines, rewardId, sessionId } = input;
    const storedRecords = await read({
      // A business's first deposit updates it, so only that case needs its current version.
      ...(input.surplusToDeposit && { business: BUSINESS_PATH, ...getReceiptPaths(branchId) }),
      branch: `branches/${branchId}`,
      counter: getCounterPath(input),
      customer: `customers/${customerId}`,
      services: lines.map(({ serviceId }) => `services/${serviceId}`),
      reward: rewardId && `rewards/${rewardId}`,
      cashSession: sessionId && `cashSessions/${sessionId}`,
    });
    const customers = [storedRecords.customer].filter(Boolean);
    const customerPackages = await readCustomerPackages(read, customers, input.expectedPackageUses);
    const records = { business, ...storedRecords, staff, customerPackages };
    const at = new Date();
    const pricing = priceNewOrder(records, input, at);
    const plan = planOrderCreation(records, { ...input, pricing }, at);
    return { writes: plan.writes, result: toSaleResult(plan) };
  },
);
