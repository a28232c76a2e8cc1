import { createStaffActivity, listPeriodContributions } from "../reports/contributions.js";

export function listPaymentContributions(payment, lookups) {
  const { branchId, method, amountIdr, createdAt: at } = payment;
  return [
    { branchId, at, totals: { revenueIdr: amountIdr, methodsIdr: { [method]: amountIdr } } },
    createStaffActivity(branchId, { ...payment, at }, { revenueIdr: amountIdr }),
  ].flatMap((activity) => listPeriodContributions(activity, lookups));
}
