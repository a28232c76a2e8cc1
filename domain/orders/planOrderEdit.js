import { planLastVisit } from "../customers/customer.js";
import { DomainError } from "../DomainError.js";
import { CASHIER_ROLES } from "../roles.js";
import { mergeWrites } from "../writes.js";
import { priceEditedOrder } from "./catalogPricing.js";
import { assertOrderChangeable } from "./orderAccess.js";
import { appendCorrection, assertExpectedRevision } from "./orderCorrections.js";
import {
  assertEditedPricingAllowed,
  calculateEditedDueAt,
  changesPricing,
  getEditableStatuses,
  getManualDueAt,
} from "./orderEdit.js";
import { assertOrderStatus, assertWeighed } from "./orderStatus.js";
import { planOrderRevision } from "./planOrderRevision.js";

function createCorrectedFields(records, input, { pricing, at }) {
  const { code, totalIdr: previousTotalIdr } = records.order;
  if (input.reason === "") {
    throw new DomainError(
      "order/reason-required",
      `reason is blank, and order ${code} is repriced`,
    );
  }
  assertEditedPricingAllowed(records, pricing);
  const details = { kind: "correction", previousTotalIdr, totalIdr: pricing.totalIdr, at };
  return { ...pricing, ...appendCorrection(records, input, details) };
}

/** `records` is `{ business, staff, order, customer, customerPackages, originBranch, services, reward }`. */
export function planOrderEdit(records, input, at) {
  const { staff, order, originBranch } = records;
  assertOrderChangeable(staff, CASHIER_ROLES, order);
  assertOrderStatus(order, getEditableStatuses(staff), "order/not-editable");
  assertWeighed(order);
  if (order.isOpeningDebt) {
    throw new DomainError("order/not-editable", `order ${order.code} is an opening debt`);
  }
  assertExpectedRevision(order, input.expectedRevision);

  const pricing = priceEditedOrder(records, input, at);
  const { dueAt: manualDueAt = getManualDueAt(order) } = input;
  const fields = {
    ...input.details,
    ...(changesPricing(order, pricing) && createCorrectedFields(records, input, { pricing, at })),
    dueAt: manualDueAt ?? calculateEditedDueAt(order, pricing.lines, originBranch),
    hasManualDueAt: manualDueAt !== null,
  };
  const plan = planOrderRevision(records, { orderId: order.id, fields, at });
  return {
    ...plan,
    writes: mergeWrites([...plan.writes, planLastVisit(records.customer, plan.order)]),
  };
}
