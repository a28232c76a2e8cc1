import { createStaffActivity, listPeriodContributions } from "../reports/contributions.js";
import { DEPOSIT_METHOD } from "./payment.js";

export function listPaymentContributions(payment, lookups) {
  const { branchId, method, amountIdr, createdAt: at } = payment;
  if (method === DEPOSIT_METHOD) return [];
  return [
    { branchId, at, totals: { revenueIdr: amountIdr, methodsIdr: { [method]: amountIdr } } },
    createStaffActivity(branchId, { ...payment, at }, { revenueIdr: amountIdr }),
  ].flatMap((activity) => listPeriodContributions(activity, lookups));
}
