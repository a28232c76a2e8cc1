// The rules of an edit, which the form shows before the server enforces them.
import { DomainError } from "../DomainError.js";
import { assertRedeemable, getRedeemablePoints } from "../loyalty/points.js";
import { getCoveredQty } from "../prepaid/packageUse.js";
import { assertDiscountAllowed } from "./discount.js";
import { calculateDueAt, getTurnaroundHours } from "./orderPricing.js";
import { OPEN_STATUSES } from "./orderStatus.js";
import { hasPassedStage, listStageLines } from "./workCredits.js";

export function getEditableStatuses(staff) {
  return staff.role === "owner" ? [...OPEN_STATUSES, "delivered"] : OPEN_STATUSES;
}

export function serializeDeductions({ discountIdr, discountPercent, pointsRedeemed, reward }) {
  return JSON.stringify([discountIdr, discountPercent, pointsRedeemed, reward?.id]);
}

function serializePricing({ lines, deductions, deliveryFeeIdr, totalIdr }) {
  const quantities = lines
    .map((line) => `${line.serviceId}:${line.measuredQty}:${getCoveredQty(line)}`)
    .sort();
  return JSON.stringify([quantities, serializeDeductions(deductions), deliveryFeeIdr, totalIdr]);
}

/** Such an edit needs a reason, and becomes a correction with an audit event. */
export function changesPricing(order, pricing) {
  return serializePricing(order) !== serializePricing(pricing);
}

/** A line that replaces another one is the same laundry under the right service, and is no addition. */
function assertNoLateAddition(order, pricing, stage) {
  if (!hasPassedStage(order, stage)) return;
  const savedLines = listStageLines(order, stage);
  const lines = listStageLines(pricing, stage);
  if (lines.length <= savedLines.length) return;

  const savedIds = savedLines.map(({ serviceId }) => serviceId);
  const { serviceId, name } =
    lines.find((line) => !savedIds.includes(line.serviceId)) ?? lines.at(-1);
  throw new DomainError(
    "order/stage-passed",
    `service ${serviceId} needs stage ${stage}, and order ${order.code} has status ${order.status}`,
    { name },
  );
}

function assertTotalAllowed({ staff, order }, { totalIdr }) {
  const paidIdr = order.paidIdr + order.driverHeldIdr;
  if (staff.role === "owner" || totalIdr >= Math.min(paidIdr, order.totalIdr)) return;
  throw new DomainError(
    "order/total-below-paid",
    `totalIdr ${totalIdr} is below paidIdr ${paidIdr} for role ${staff.role}`,
    { paidIdr },
  );
}

/** `records` is `{ business, staff, order, customer }`. */
export function assertEditedPricingAllowed(records, pricing) {
  const { order, customer } = records;
  assertNoLateAddition(order, pricing, "washing");
  assertNoLateAddition(order, pricing, "ironing");
  assertDiscountAllowed(records, pricing);
  assertRedeemable({ points: getRedeemablePoints(customer, order) }, pricing.pointsRedeemed);
  assertTotalAllowed(records, pricing);
}

/** Returns the due time that follows `lines`. New opening hours alone do not move a promised time. */
export function calculateEditedDueAt(order, lines, originBranch) {
  const isUnchanged =
    !order.hasManualDueAt && getTurnaroundHours(lines) === getTurnaroundHours(order.lines);
  const startedAt = order.weighing?.at ?? order.createdAt;
  return isUnchanged ? order.dueAt : calculateDueAt(lines, startedAt, originBranch);
}

export function getManualDueAt(order) {
  return order.hasManualDueAt ? order.dueAt : null;
}
