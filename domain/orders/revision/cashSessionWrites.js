import {
  assertOpenCashSession,
  assertSufficientCash,
  calculatePaymentTotals,
} from "../../cash/cashSession.js";
import { planUpdate } from "../../writes.js";

/** Adds the payments to `cashSession`, which must be `staff`'s open one in the order's branch. */
export function planCashSessionWrites({ staff, cashSession }, { order, payments }) {
  if (payments.length === 0) return [];
  assertOpenCashSession(cashSession, staff, order.branchId);
  const totals = payments.reduce(calculatePaymentTotals, cashSession);
  assertSufficientCash(cashSession, totals);

  const increments = {};
  for (const field of ["paymentTotalsIdr", "paymentCounts"]) {
    for (const { method } of payments) {
      increments[`${field}.${method}`] = totals[field][method] - cashSession[field][method];
    }
  }
  const lastEntryId = payments.at(-1).id;
  return [planUpdate(`cashSessions/${cashSession.id}`, { lastEntryId }, increments)];
}
