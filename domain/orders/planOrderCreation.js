import { assertCustomerUsable, createLastVisitFields } from "../customers/customer.js";
import { DomainError } from "../DomainError.js";
import { assertRedeemable } from "../loyalty/points.js";
import { calculateTenderPayments, getPaymentId } from "../payments/payment.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { mergeWrites, planCreate, planUpdate } from "../writes.js";
import { createOrderFields } from "./order.js";
import { formatOrderCode } from "./orderCode.js";
import { calculateDueAt } from "./orderPricing.js";
import { planOrderRevision } from "./planOrderRevision.js";

function planNextCode({ branch, counter }) {
  const lastNumber = (counter?.lastNumber ?? 0) + 1;
  const planCounterWrite = counter ? planUpdate : planCreate;
  return {
    code: formatOrderCode(branch.codePrefix, lastNumber),
    counterWrite: planCounterWrite(`orderCounters/${branch.id}`, { lastNumber }),
  };
}

/**
 * Plans the order `input.saveId` and its first payments. `input` is createOrder's, with `pricing`.
 * `records` is `{ business, staff, branch, counter, customer, cashSession }`.
 */
export function planOrderCreation(records, input, at) {
  const { staff, branch, customer } = records;
  const { saveId, branchId, customerId, pricing, tenders, pieceCount, fragrance, note } = input;
  assertBranchAccess(staff, CASHIER_ROLES, branchId);
  if (!branch) throw new DomainError("branch/not-found", `branchId ${branchId} does not exist`);
  assertCustomerUsable(customer, customerId);
  assertRedeemable(customer, pricing.pointsRedeemed);

  const { code, counterWrite } = planNextCode(records);
  const fields = createOrderFields({
    code,
    branchId,
    customer,
    pricing,
    details: { pieceCount, fragrance, note, hasManualDueAt: Boolean(input.dueAt) },
    dueAt: input.dueAt ?? calculateDueAt(pricing.lines, at, branch),
    stamp: createStaffStamp(staff, at),
  });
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
  return { ...plan, writes: mergeWrites([counterWrite, ...plan.writes, activityWrite]) };
}
