import { DomainError } from "../DomainError.js";
import { PAYMENT_METHODS } from "../payments/payment.js";

export function createRemainderClaim({ id: sessionId, staffName, amountIdr }) {
  return { sessionId, staffName, amountIdr };
}

/** `remainder` is the cash of an earlier session that this one starts from, if any. */
export function createCashSessionFields({ branchId, staff, openingIdr, remainder, openedAt }) {
  const zeroByMethod = Object.fromEntries(PAYMENT_METHODS.map((method) => [method, 0]));
  return {
    branchId,
    staffId: staff.id,
    staffName: staff.name,
    status: "open",
    openingIdr,
    claimedRemainder: remainder ? createRemainderClaim(remainder) : null,
    paymentTotalsIdr: zeroByMethod,
    paymentCounts: zeroByMethod,
    expensesIdr: 0,
    expenseCount: 0,
    movementsIdr: 0,
    lastEntryId: null,
    closingCountIdr: null,
    remainderIdr: null,
    varianceIdr: null,
    closingNote: "",
    closedById: null,
    closedByName: null,
    openedAt,
    closedAt: null,
  };
}

export function calculateExpectedCash({ openingIdr, paymentTotalsIdr, expensesIdr, movementsIdr }) {
  return openingIdr + paymentTotalsIdr.cash - expensesIdr + movementsIdr;
}

export function calculateVariance(cashSession, closingCountIdr) {
  return closingCountIdr - calculateExpectedCash(cashSession);
}

/** Neither a refund nor its void, which is positive, changes the count. */
function getPaymentCountDelta(kind, amountIdr) {
  if (kind === "payment") return 1;
  return kind === "void" && amountIdr < 0 ? -1 : 0;
}

/** Returns `cashSession`'s payment totals after `payment`. */
export function calculatePaymentTotals(
  { paymentTotalsIdr, paymentCounts },
  { kind, method, amountIdr },
) {
  return {
    paymentTotalsIdr: { ...paymentTotalsIdr, [method]: paymentTotalsIdr[method] + amountIdr },
    paymentCounts: {
      ...paymentCounts,
      [method]: paymentCounts[method] + getPaymentCountDelta(kind, amountIdr),
    },
  };
}

/** Throws unless `cashSession` is `staff`'s open session in `branchId`. */
export function assertOpenCashSession(cashSession, staff, branchId) {
  if (cashSession?.status !== "open" || cashSession.staffId !== staff.id) {
    throw new DomainError("cash-session/not-open", `staff ${staff.id} has no open cash session`);
  }
  if (cashSession.branchId !== branchId) {
    throw new DomainError(
      "cash-session/other-branch",
      `cash session ${cashSession.id} is in branch ${cashSession.branchId}, not ${branchId}`,
    );
  }
}

export function assertSufficientCash(cashSession, changedTotals) {
  if (calculateExpectedCash({ ...cashSession, ...changedTotals }) >= 0) return;
  const expectedCashIdr = calculateExpectedCash(cashSession);
  throw new DomainError(
    "cash-session/insufficient-cash",
    `the payout exceeds expectedCashIdr ${expectedCashIdr}`,
    { expectedCashIdr },
  );
}
