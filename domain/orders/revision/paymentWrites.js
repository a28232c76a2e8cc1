import { DEPOSIT_METHOD } from "../../payments/payment.js";
import { planCreate } from "../../writes.js";

/** Completes a change's payment `entry`, whose own fields take precedence. */
export function createPaymentRecord(entry, { order, staff, sessionId, at }) {
  return {
    tenderedIdr: null,
    reason: null,
    voidedPaymentId: null,
    settlementId: null,
    orderId: order.id,
    orderCode: order.code,
    orderRevision: order.revision,
    customerId: order.customerId,
    customerName: order.customerName,
    branchId: order.branchId,
    sessionId: entry.method === DEPOSIT_METHOD ? null : sessionId,
    staffId: staff.id,
    staffName: staff.name,
    createdAt: at,
    ...entry,
  };
}

export function planPaymentWrites(_, { payments }) {
  return payments.map(({ id, ...fields }) => planCreate(`payments/${id}`, fields));
}
