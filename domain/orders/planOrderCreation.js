import { planNextNumber } from "../counter.js";
import { assertCustomerUsable } from "../customers/customer.js";
import { DomainError } from "../DomainError.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { createOrderFields } from "./order.js";
import { formatOrderCode } from "./orderCode.js";
import { calculateDueAt } from "./orderPricing.js";
import { planSale } from "./planSale.js";

/**
 * Plans the order `input.saveId` and its first payments. `input` is createOrder's, with `pricing`.
 * `records` is `{ business, staff, branch, counter, customer, customerPackages, cashSession }`, with
 * `receiptCounter` for a surplus.
 */
export function planOrderCreation(records, input, at) {
  const { staff, branch, counter, customer } = records;
  const {
    saveId,
    branchId,
    customerId,
    pricing,
    pieceCount,
    fragrance,
    note,
    rewashOf = null,
  } = input;
  assertBranchAccess(staff, CASHIER_ROLES, branchId);
  if (!branch) throw new DomainError("branch/not-found", `branchId ${branchId} does not exist`);
  assertCustomerUsable(customer, customerId);

  const { number, write: counterWrite } = planNextNumber(`orderCounters/${branchId}`, counter);
  const fields = createOrderFields({
    code: formatOrderCode(branch.codePrefix, number),
    branchId,
    customer,
    pricing,
    details: { pieceCount, fragrance, note, rewashOf, hasManualDueAt: Boolean(input.dueAt) },
    dueAt: input.dueAt ?? calculateDueAt(pricing.lines, at, branch),
    stamp: createStaffStamp(staff, at),
  });
  const plan = planSale({ ...records, order: null }, input, { orderId: saveId, fields, at });
  return { ...plan, writes: [counterWrite, ...plan.writes] };
}
