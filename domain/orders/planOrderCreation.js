import { planNextNumber } from "../counter.js";
import { assertCustomerUsable, createLastVisitFields } from "../customers/customer.js";
import { DomainError } from "../DomainError.js";
import { assertRedeemable } from "../loyalty/points.js";
import { calculateTenderPayments, getPaymentId } from "../payments/payment.js";
import { planSurplusWrites } from "../prepaid/planSurplus.js";
import { splitSurplus } from "../prepaid/surplus.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { mergeWrites, planUpdate } from "../writes.js";
import { createOrderFields } from "./order.js";
import { formatOrderCode } from "./orderCode.js";
import { calculateDueAt } from "./orderPricing.js";
import { planOrderRevision } from "./planOrderRevision.js";

/**
 * Plans the order `input.saveId` and its first payments. `input` is createOrder's, with `pricing`.
 * `records` is `{ business, staff, branch, counter, customer, customerPackages, cashSession }`, with
 * `receiptCounter` for a surplus.
 */
export function planOrderCreation(records, input, at) {
  const { staff, branch, counter, customer } = records;
  const { saveId, branchId, customerId, pricing, pieceCount, fragrance, note } = input;
  assertBranchAccess(staff, CASHIER_ROLES, branchId);
  if (!branch) throw new DomainError("branch/not-found", `branchId ${branchId} does not exist`);
  assertCustomerUsable(customer, customerId);
  assertRedeemable(customer, pricing.pointsRedeemed);

  const { number, write: counterWrite } = planNextNumber(`orderCounters/${branchId}`, counter);
  const fields = createOrderFields({
    code: formatOrderCode(branch.codePrefix, number),
    branchId,
    customer,
    pricing,
    details: { pieceCount, fragrance, note, hasManualDueAt: Boolean(input.dueAt) },
    dueAt: input.dueAt ?? calculateDueAt(pricing.lines, at, branch),
    stamp: createStaffStamp(staff, at),
  });
  const { tenders, surplus } = splitSurplus(pricing.totalIdr, input);
  const payments = calculateTenderPayments(pricing.totalIdr, tenders).map((payment, index) => ({
    ...payment,
    id: getPaymentId(saveId, index),
  }));
  const change = { orderId: saveId, fields, payments, at };
  const plan = planOrderRevision({ ...records, order: null }, change);
  const activityWrite = planUpdate(`customers/${customerId}`, {
    ...createLastVisitFields(plan.order),
    lastActiveAt: at,
  });
  const surplusWrites = planSurplusWrites(
    { ...records, customer: plan.customer },
    { saveId, surplus, orders: [plan.order] },
    at,
  );
  const writes = mergeWrites([counterWrite, ...plan.writes, ...surplusWrites, activityWrite]);
  return { ...plan, surplus, writes };
}
