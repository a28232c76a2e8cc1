import {
  assertOpenCashSession,
  assertSufficientCash,
  calculatePaymentTotals,
} from "../../cash/cashSession.js";
import { planUpdate } from "../../writes.js";

/**
 * Adds the payments that belong to a session to `cashSession`. For an ordinary payment, that must be
 * `staff`'s open one in the payment's branch; the planner of a void or a refund checks its own.
 */
export function planCashSessionWrites({ staff, cashSession }, revision) {
  const payments = revision.payments.filter(({ sessionId }) => sessionId !== null);
  if (payments.length === 0) return [];
  const ordinaryPayment = payments.find(({ recordedBy }) => !recordedBy);
  if (ordinaryPayment) assertOpenCashSession(cashSession, staff, ordinaryPayment.branchId);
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
