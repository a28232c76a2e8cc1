import { priceNewOrder } from "../../../domain/orders/catalogPricing.js";
import { createOrderSchema } from "../../../domain/orders/orderInputSchemas.js";
import { planOrderCreation } from "../../../domain/orders/planOrderCreation.js";
import { sumPayments } from "../../../domain/payments/payment.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { BUSINESS_PATH } from "../shared/commitOptimistically.js";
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
  async (input, { staff, read }) => {
    const { branchId, customerId, lines, rewardId, sessionId } = input;
    const records = await read({
      business: BUSINESS_PATH,
      branch: `branches/${branchId}`,
      counter: getCounterPath(input),
      customer: `customers/${customerId}`,
      services: lines.map(({ serviceId }) => `services/${serviceId}`),
      reward: rewardId && `rewards/${rewardId}`,
      cashSession: sessionId && `cashSessions/${sessionId}`,
    });
    const pricing = priceNewOrder({ ...records, staff }, input);
    const plan = planOrderCreation({ ...records, staff }, { ...input, pricing }, new Date());

    const { id: orderId, code, totalIdr } = plan.order;
    const { changeIdr } = sumPayments(plan.payments);
    return { writes: plan.writes, result: { orderId, code, totalIdr, changeIdr } };
  },
);
