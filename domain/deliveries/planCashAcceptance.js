import { planAuditEvent } from "../audit/auditEvent.js";
import { describeCashOut } from "../cash/auditEvents.js";
import { createMovement, planMovementWrites } from "../cash/planCashMovement.js";
import { DomainError } from "../DomainError.js";
import { planOrderRevision } from "../orders/planOrderRevision.js";
import { getPaymentId } from "../payments/payment.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { mergeWrites, planUpdate } from "../writes.js";
import { assertExpectedHeldCash, groupHeldCash, sumHeldCash } from "./driverCash.js";

function assertAcceptable({ staff, deliveries }, { expectedHeldIdr, receivedIdr }) {
  if (groupHeldCash(deliveries).length > 1) {
    throw new DomainError("input/invalid", "deliveryIds name more than one driver or branch");
  }
  assertBranchAccess(staff, CASHIER_ROLES, deliveries[0].branchId);
  assertExpectedHeldCash(deliveries, expectedHeldIdr);
  if (receivedIdr > expectedHeldIdr) {
    throw new DomainError(
      "delivery/cash-surplus",
      `receivedIdr ${receivedIdr} exceeds expectedHeldIdr ${expectedHeldIdr}`,
    );
  }
}

/** The payments belong to the deliveries' branch, wherever each order is by now. */
function planPayments(records, saveId, at) {
  const { deliveries, orders } = records;
  const [{ branchId }] = deliveries;
  const customersById = new Map(records.customers.map((customer) => [customer.id, customer]));

  return orders.flatMap((order, index) => {
    const amountIdr = sumHeldCash(deliveries.filter(({ orderId }) => orderId === order.id));
    if (amountIdr === 0) return [];
    const payment = {
      id: getPaymentId(saveId, index),
      kind: "payment",
      method: "cash",
      amountIdr,
      tenderedIdr: amountIdr,
      branchId,
    };
    const fields = { driverHeldIdr: order.driverHeldIdr - amountIdr };
    const plan = planOrderRevision(
      { ...records, order, customer: customersById.get(order.customerId) },
      { orderId: order.id, fields, payments: [payment], at },
    );
    customersById.set(order.customerId, plan.customer);
    return [plan];
  });
}

/** The cash-out stores `driverName` and no reason, so that each screen words it in its language. */
function planShortfall({ staff, cashSession, deliveries }, input, at) {
  const amountIdr = input.receivedIdr - input.expectedHeldIdr;
  if (amountIdr === 0) return [];
  const [{ driverName }] = deliveries;
  const movement = createMovement(cashSession, {
    id: input.saveId,
    staffName: staff.name,
    amountIdr,
    reason: "",
    dropId: null,
    driverName,
    createdAt: at,
  });
  return [
    ...planMovementWrites(cashSession, movement),
    planAuditEvent({ ...describeCashOut(movement), kind: "driverShortfall", subject: driverName }),
  ];
}

/**
 * Turns all the cash of one driver's `deliveries` into payments in the cashier's session. What
 * `receivedIdr` lacks is a cash-out. `records` is `{ business, staff, cashSession, deliveries, orders, customers }`.
 */
export function planCashAcceptance(records, input, at) {
  assertAcceptable(records, input);
  const plans = planPayments(records, input.saveId, at);

  return mergeWrites([
    ...plans.flatMap((plan) => plan.writes),
    ...records.deliveries.map(({ id, heldIdr }) =>
      planUpdate(`deliveries/${id}`, { heldIdr: 0 }, { acceptedIdr: heldIdr }),
    ),
    ...planShortfall(records, input, at),
  ]);
}
