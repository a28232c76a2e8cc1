// Prices what a cashier entered from the stored catalog. `records.services[i]` is the service of
// `input.lines[i]`, or null when it does not exist.
import { DomainError } from "../DomainError.js";
import { toRewardTerms } from "../loyalty/reward.js";
import { applyBranchPrice, isOfferedAt } from "../services/branchPrices.js";
import { assertDiscountAllowed } from "./discount.js";
import {
  calculateCorrectedPricing,
  calculateOrderPricing,
  createOrderLine,
  measureOrderLine,
} from "./orderPricing.js";

function priceNewLine(service, { serviceId, measuredQty }, branchId) {
  if (!service) {
    throw new DomainError("order/service-not-found", `serviceId ${serviceId} does not exist`);
  }
  if (!isOfferedAt(service, branchId)) {
    throw new DomainError(
      "order/service-unavailable",
      `service ${serviceId} is not offered in branch ${branchId}`,
      {
        name: service.name,
      },
    );
  }
  return createOrderLine(applyBranchPrice(service, branchId), measuredQty);
}

/** Returns the fields of `reward` that pricing uses, or null for a null `rewardId`. */
function getRewardTerms(reward, rewardId) {
  if (rewardId === null) return null;
  if (!reward) {
    throw new DomainError("points/reward-not-found", `rewardId ${rewardId} does not exist`);
  }
  return toRewardTerms(reward);
}

function assertExpectedTotal({ totalIdr, lines }, expectedTotalIdr, otherDetails) {
  if (totalIdr === expectedTotalIdr) return;
  throw new DomainError(
    "order/total-changed",
    `totalIdr ${totalIdr} differs from expectedTotalIdr ${expectedTotalIdr}`,
    { totalIdr, lines, ...otherDetails },
  );
}

export function priceNewOrder(records, input) {
  const { rewardId, expectedTotalIdr } = input;
  const { rounding } = records.business;
  const lines = input.lines.map((line, index) =>
    priceNewLine(records.services[index], line, input.branchId),
  );
  const reward = getRewardTerms(records.reward, rewardId);
  const pricing = calculateOrderPricing({ ...input, lines, reward, rounding });
  assertExpectedTotal(pricing, expectedTotalIdr, { reward });
  assertDiscountAllowed(records, pricing);
  return pricing;
}

/** A service that `order` already has keeps its terms, even after it was archived. */
export function priceEditedOrder({ order, services }, input) {
  const lines = input.lines.map((line, index) => {
    const savedLine = order.lines.find(({ serviceId }) => serviceId === line.serviceId);
    return savedLine
      ? measureOrderLine(savedLine, line.measuredQty)
      : priceNewLine(services[index], line, order.originBranchId);
  });
  const pricing = calculateCorrectedPricing(order, lines);
  assertExpectedTotal(pricing, input.expectedTotalIdr);
  return pricing;
}
