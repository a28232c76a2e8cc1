// The writes that money transactions share. The rules require each group to commit together.
import { increment, serverTimestamp } from "firebase/firestore";
import {
  assertOpenCashSession,
  assertSufficientCash,
  calculatePaymentTotals,
} from "../../domain/cash/cashSession.js";
import { sumBy } from "../../domain/collections.js";
import { calculatePointsEntries } from "../../domain/loyalty/points.js";
import { calculateBalanceFields } from "../../domain/orders/orderBalance.js";
import { getCashSessionReference } from "../cash/queries.js";
import { getCustomerReference } from "../customers/queries.js";
import { getPaymentReference } from "../payments/queries.js";
import { getBusinessDocument } from "../references.js";
import { createAuthorFields } from "../stamps.js";
import { getOrderReference } from "./queries.js";

/** Updates a session's running totals, with a pointer to the ledger entry that changed them. */
export function writeCashSessionTotals(
  client,
  transaction,
  { cashSession, branchId, entryId, calculateTotals },
) {
  assertOpenCashSession(cashSession, client.staff, branchId);
  const totals = calculateTotals(cashSession);
  assertSufficientCash(cashSession, totals);
  transaction.update(getCashSessionReference(client, cashSession.id), {
    ...totals,
    lastEntryId: entryId,
  });
}

function writePayment(client, transaction, { order, cashSession, payment }) {
  const { id: paymentId, ...fields } = payment;
  writeCashSessionTotals(client, transaction, {
    cashSession,
    branchId: order.branchId,
    entryId: paymentId,
    calculateTotals: (totals) => calculatePaymentTotals(totals, payment),
  });
  transaction.set(getPaymentReference(client, paymentId), {
    tenderedIdr: null,
    reason: null,
    voidedPaymentId: null,
    settlementId: null,
    ...fields,
    ...createAuthorFields(client),
    orderId: order.id,
    orderCode: order.code,
    orderRevision: order.revision,
    customerId: order.customerId,
    customerName: order.customerName,
    branchId: order.branchId,
    sessionId: cashSession.id,
    createdAt: serverTimestamp(),
  });
}

// Increments need no read, so an operator, who cannot read customers, can receive a transfer.
function writeCustomerTotals(client, transaction, previousOrder, order) {
  const pointsEntries = calculatePointsEntries(previousOrder, order);
  for (const { kind, delta, reason } of pointsEntries) {
    transaction.set(
      getBusinessDocument(client, "pointsLedger", `${order.id}-${order.revision}-${kind}`),
      {
        customerId: order.customerId,
        orderId: order.id,
        orderCode: order.code,
        delta,
        reason,
        createdAt: serverTimestamp(),
      },
    );
  }

  const { branchId: previousBranchId, balanceIdr: previousBalanceIdr } = previousOrder ?? {
    ...order,
    balanceIdr: 0,
  };
  const balanceDeltaIdr = order.balanceIdr - previousBalanceIdr;
  const branchFields =
    previousBranchId === order.branchId
      ? { [`branchBalancesIdr.${order.branchId}`]: increment(balanceDeltaIdr) }
      : {
          // Subtraction avoids -0, which Firestore stores as a double.
          [`branchBalancesIdr.${previousBranchId}`]: increment(0 - previousBalanceIdr),
          [`branchBalancesIdr.${order.branchId}`]: increment(order.balanceIdr),
        };
  const activityFields = {
    lastServiceId: order.lines[0].serviceId,
    lastActiveAt: serverTimestamp(),
  };

  transaction.update(getCustomerReference(client, order.customerId), {
    balanceIdr: increment(balanceDeltaIdr),
    ...branchFields,
    points: increment(sumBy(pointsEntries, (entry) => entry.delta)),
    lastOrderId: order.id,
    lastOrderRevision: order.revision,
    ...(previousOrder === null && activityFields),
  });
}

/**
 * Writes an order's next revision: `changes`, an optional `payment` into `cashSession`, and the
 * resulting balance, points and customer totals. `previousOrder` is null for a new order.
 * Returns the resulting order.
 */
export function writeOrderRevision(
  client,
  transaction,
  { orderId, previousOrder, business, changes, cashSession, payment },
) {
  const fields = { ...changes };
  if (payment) {
    fields.paidIdr = (previousOrder?.paidIdr ?? 0) + payment.amountIdr;
    fields.lastPaymentId = payment.id;
  }
  Object.assign(
    fields,
    calculateBalanceFields(previousOrder, { ...previousOrder, ...fields }, business.pointsPerIdr),
  );
  const order = { ...previousOrder, ...fields, id: orderId };

  if (previousOrder) transaction.update(getOrderReference(client, orderId), fields);
  else transaction.set(getOrderReference(client, orderId), fields);
  if (payment) writePayment(client, transaction, { order, cashSession, payment });
  writeCustomerTotals(client, transaction, previousOrder, order);
  return order;
}
