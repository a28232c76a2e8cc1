// A reversal, and a payment that is recorded again, count against the branch and the staff member
// that received the original. `recordedBy` names who entered them.
import { DomainError } from "../DomainError.js";
import { DEPOSIT_METHOD, getVoidId, sumPayments } from "./payment.js";

/** Returns the id of the cash session that `payment` is in, or that it corrects after closing. */
export function getAffectedSessionId(payment) {
  return payment.sessionId ?? payment.correctedSessionId ?? null;
}

export function isDepositReturn({ kind, method }) {
  return kind === "refund" && method === DEPOSIT_METHOD;
}

/** `cashSession` is the payment's, or null. */
export function canVoidPayment(staff, payment, cashSession) {
  if (payment.kind === "void" || isDepositReturn(payment)) return false;
  if (staff.role === "owner") return true;
  if (payment.method === DEPOSIT_METHOD) return payment.staffId === staff.id;
  return cashSession?.status === "open" && cashSession.staffId === staff.id;
}

/** `records` is `{ staff, payment, cashSession, existingVoid }`. */
export function assertPaymentVoidable({ staff, payment, cashSession, existingVoid }) {
  if (existingVoid) {
    throw new DomainError("payment/already-voided", `payment ${payment.id} has a void`);
  }
  if (!canVoidPayment(staff, payment, cashSession)) {
    throw new DomainError(
      "payment/not-voidable",
      `payment ${payment.id} is a void, or is not in the open session of staff ${staff.id}`,
    );
  }
}

/** Returns the payments and refunds of one order that no void has reversed. */
export function listUnvoidedPayments(payments) {
  const voidedIds = payments.map(({ voidedPaymentId }) => voidedPaymentId);
  return payments.filter(({ id, kind }) => kind !== "void" && !voidedIds.includes(id));
}

/** Returns the payments of one order that brought money in, each with its `unrefundedIdr`. */
export function listRefundablePayments(orderPayments) {
  const payments = listUnvoidedPayments(orderPayments);
  return payments
    .filter(({ kind, method }) => kind === "payment" && method !== DEPOSIT_METHOD)
    .map((payment) => {
      const refunds = payments.filter(({ refundedPaymentId }) => refundedPaymentId === payment.id);
      return { ...payment, unrefundedIdr: sumPayments([payment, ...refunds]).amountIdr };
    });
}

export function createAttributionFields(staff, { branchId, staffId, staffName }) {
  return { branchId, staffId, staffName, recordedBy: { staffId: staff.id, staffName: staff.name } };
}

/** A closed session never changes, so a correction of its `payment` belongs to no session. */
export function createCorrectionFields({ staff, payment, cashSession }, reason) {
  return {
    ...createAttributionFields(staff, payment),
    sessionId: cashSession?.status === "open" ? cashSession.id : null,
    correctedSessionId: cashSession?.status === "closed" ? cashSession.id : null,
    reason,
  };
}

/** `records` is `{ staff, payment, cashSession }`. */
export function createVoidEntry(records, reason) {
  const { id, method, amountIdr } = records.payment;
  return {
    ...createCorrectionFields(records, reason),
    id: getVoidId(id),
    kind: "void",
    method,
    amountIdr: -amountIdr,
    voidedPaymentId: id,
  };
}
