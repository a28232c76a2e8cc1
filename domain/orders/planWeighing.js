import { DomainError } from "../DomainError.js";
import { CASHIER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { priceNewOrder } from "./catalogPricing.js";
import { assertOrderChangeable } from "./orderAccess.js";
import { calculateDueAt } from "./orderPricing.js";
import { assertNotCancelled } from "./orderStatus.js";
import { planSale } from "./planSale.js";

function assertWeighable({ staff, order }, { customerId }) {
  assertOrderChangeable(staff, CASHIER_ROLES, order);
  assertNotCancelled(order);
  if (!order.isUnweighed) {
    throw new DomainError("order/already-weighed", `order ${order.code} is weighed`);
  }
  if (order.customerId !== customerId) {
    throw new DomainError(
      "order/customer-changed",
      `order ${order.code} has left customerId ${customerId}`,
    );
  }
}

/**
 * Prices an unweighed order like a new one: with today's prices, rounding and points rate, and
 * without a correction. `records` is planOrderCreation's, with `order` and `originBranch`.
 */
export function planWeighing(records, input, at) {
  const { business, staff, order, originBranch } = records;
  const { pieceCount, fragrance, note, dueAt } = input;
  assertWeighable(records, input);

  const pricing = priceNewOrder(records, { ...input, branchId: order.originBranchId }, at);
  const fields = {
    ...pricing,
    isUnweighed: false,
    weighing: createStaffStamp(staff, at),
    pieceCount,
    fragrance,
    note,
    dueAt: dueAt ?? calculateDueAt(pricing.lines, at, originBranch),
    hasManualDueAt: dueAt !== null,
  };
  return planSale({ ...records, order: { ...order, pointsPerIdr: business.pointsPerIdr } }, input, {
    orderId: order.id,
    fields,
    at,
  });
}
