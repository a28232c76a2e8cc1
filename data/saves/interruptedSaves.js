// Converts the `interruptedSaves` store of version 1.0 to pending saves. Its commits created no save
// record, so each pending save has the `collectionName` in which its id shows that it is stored.
import { calculateOrderPricing } from "../../domain/orders/orderPricing.js";
import { allocatePayment } from "../../domain/payments/payment.js";
import { getOrderScope } from "../../domain/saves/pendingSave.js";

const STORAGE_KEY = "interruptedSaves";

function createSave(saveId, operation, collectionName, { input, ...fields }) {
  return {
    saveId,
    operation,
    input: { ...input, saveId },
    collectionName,
    status: "unconfirmed",
    scopes: input.orderId ? [getOrderScope(input.orderId)] : [operation],
    followUps: [],
    ...fields,
  };
}

function convertOrder(order) {
  const { orderId, branch, customerName, lines, tender, dueAt, deliveryRequest } = order;
  const { customerId, rewardId, discountIdr, pointsRedeemed, pieceCount, fragrance, note } = order;
  const { totalIdr } = calculateOrderPricing(order);

  return createSave(orderId, "createOrder", "orders", {
    input: {
      branchId: branch.id,
      customerId,
      lines: lines.map(({ serviceId, measuredQty }) => ({ serviceId, measuredQty })),
      expectedTotalIdr: totalIdr,
      sessionId: tender?.sessionId ?? null,
      tenders: tender ? [{ method: tender.method, tenderedIdr: tender.tenderedIdr }] : [],
      dueAt: dueAt?.$date ?? null,
      rewardId,
      discountIdr,
      pointsRedeemed,
      pieceCount,
      fragrance,
      note,
    },
    summary: { subject: customerName, amountIdr: totalIdr },
    followUps: deliveryRequest
      ? [{ operation: "createOrderDeliveries", input: { orderId, request: deliveryRequest } }]
      : [],
  });
}

function convertPayment(paymentId, { id: orderId, code, customerName, balanceIdr }, tender) {
  return createSave(paymentId, "recordPayment", "payments", {
    input: { ...tender, orderId, expectedBalanceIdr: balanceIdr },
    summary: { code, subject: customerName, amountIdr: Math.min(tender.tenderedIdr, balanceIdr) },
  });
}

/** A settlement paid its orders in turn, so each order's share becomes a save of its own. */
function convertPayments({ paymentId, orders, tender }) {
  if (orders.length === 1) return convertPayment(paymentId, orders[0], tender);
  const balancesIdr = orders.map(({ balanceIdr }) => balanceIdr);
  const { allocationsIdr } = allocatePayment(tender.tenderedIdr, balancesIdr);
  return orders
    .map((order, index) =>
      convertPayment(`${paymentId}-${order.id}`, order, {
        ...tender,
        tenderedIdr: allocationsIdr[index],
      }),
    )
    .filter(({ input }) => input.tenderedIdr > 0);
}

function convertRefund({ paymentId, refundDueIdr, ...input }) {
  return createSave(paymentId, "refundOrder", "payments", {
    input: { ...input, expectedRefundDueIdr: refundDueIdr },
    summary: { subject: input.reason, amountIdr: refundDueIdr },
  });
}

function convertExpense({ expenseId, ...input }) {
  const summary = { subject: input.note, amountIdr: input.amountIdr };
  return createSave(expenseId, "recordExpense", "expenses", { input, summary });
}

function convertCashMovement({ movementId, ...input }) {
  const summary = { subject: input.reason, amountIdr: input.amountIdr };
  return createSave(movementId, "recordCashMovement", "cashMovements", { input, summary });
}

const CONVERTERS_BY_SCOPE = {
  orders: convertOrder,
  payments: convertPayments,
  refunds: convertRefund,
  expenses: convertExpense,
  cashMovements: convertCashMovement,
};

/** Passes the entries of `userId`, as pending saves, to `persistSaves`, and then removes them. */
export async function migrateInterruptedSaves(storage, userId, persistSaves) {
  const { state = {}, version } = JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {};
  // A key is "userId/scope", or "userId/scope/id".
  const ownKeys = Object.keys(state).filter((key) => key.startsWith(`${userId}/`));
  if (ownKeys.length === 0) return;

  await persistSaves(
    ownKeys.flatMap((key) => CONVERTERS_BY_SCOPE[key.split("/")[1]](state[key].input)),
  );
  ownKeys.forEach((key) => delete state[key]);
  await storage.setItem(STORAGE_KEY, JSON.stringify({ state, version }));
}
