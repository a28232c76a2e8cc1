// Prices what a cashier entered from the stored catalog. `records.services[i]` is the service of
// `input.lines[i]`, or null when it does not exist.
import { DomainError } from "../DomainError.js";
import { hasSameTerms, toRewardTerms } from "../loyalty/reward.js";
import { coverInputLines } from "../prepaid/packageUse.js";
import { applyBranchPrice, isOfferedAt } from "../services/branchPrices.js";
import { assertDiscountAllowed } from "./discount.js";
import {
  calculateCorrectedPricing,
  calculateOrderPricing,
  createDeductions,
  createOrderLine,
  createUnweighedPricing,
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

/** Throws unless `pricing` is what the cashier saw. The error carries the new prices. */
export function assertExpectedPricing(
  { totalIdr, lines, deductions: { reward } },
  { expectedTotalIdr, expectedReward },
) {
  if (reward && expectedReward && !hasSameTerms(reward, expectedReward)) {
    throw new DomainError(
      "order/reward-changed",
      `reward ${reward.id} differs from expectedReward ${JSON.stringify(expectedReward)}`,
      { totalIdr, lines, reward },
    );
  }
  if (totalIdr !== expectedTotalIdr) {
    throw new DomainError(
      "order/total-changed",
      `totalIdr ${totalIdr} differs from expectedTotalIdr ${expectedTotalIdr}`,
      { totalIdr, lines, reward },
    );
  }
}

export function priceNewOrder(records, input, at) {
  const { rounding } = records.business;
  const reward = getRewardTerms(records.reward, input.rewardId);
  if (input.isUnweighed) return createUnweighedPricing({ ...input, reward });
  const measuredLines = input.lines.map((line, index) =>
    priceNewLine(records.services[index], line, input.branchId),
  );
  const lines = coverInputLines(records, measuredLines, input, at);
  const pricing = calculateOrderPricing({ ...input, lines, reward, rounding });
  assertExpectedPricing(pricing, input);
  assertDiscountAllowed(records, pricing);
  return pricing;
}

/** The reward that `order` already has keeps its terms, even after it was edited or deleted. */
function getEditedDeductions({ order, reward }, deductionsInput) {
  if (!deductionsInput) return order.deductions;
  const { rewardId } = deductionsInput;
  return createDeductions({
    ...deductionsInput,
    reward:
      rewardId === order.rewardId ? order.deductions.reward : getRewardTerms(reward, rewardId),
  });
}

/** A service that `order` already has keeps its terms, even after it was archived. */
export function priceEditedOrder(records, input, at) {
  const { order, services } = records;
  const { expectedTotalIdr, deliveryFeeIdr = order.deliveryFeeIdr } = input;
  const measuredLines = input.lines.map((line, index) => {
    const savedLine = order.lines.find(({ serviceId }) => serviceId === line.serviceId);
    return savedLine
      ? measureOrderLine(savedLine, line.measuredQty)
      : priceNewLine(services[index], line, order.originBranchId);
  });
  const lines = coverInputLines(records, measuredLines, input, at);
  const deductions = getEditedDeductions(records, input.deductions);
  const pricing = calculateCorrectedPricing({ ...order, deductions, deliveryFeeIdr }, lines);
  assertExpectedPricing(pricing, { ...input.deductions, expectedTotalIdr });
  return pricing;
}
