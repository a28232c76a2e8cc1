// Each function prepares one user action on `device`, and returns the save as a function. Calling
// that function again is a double tap or a retry, because it repeats the same ids.
import { closeCashSession, recordCashMovement } from "../../../data/cash/commands.js";
import { recordExpense, voidExpense } from "../../../data/expenses/commands.js";
import { cancelOrder, correctOrderLines } from "../../../data/orders/orderCorrections.js";
import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { refundOrder, settleReceivables, voidPayment } from "../../../data/payments/commands.js";
import { recallTransfer, receiveTransfer, sendTransfer } from "../../../data/transfers/commands.js";
import { SERVICES } from "../../../dev/demoData/catalog.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { OPEN_STATUSES } from "../../../domain/orders/orderStatus.js";
import { PAYMENT_METHODS } from "../../../domain/payments/payment.js";
import { createId } from "../clients.js";
import { addCashSession, addOrder, addPayment } from "../trading.js";

const reason = "Simulasi";
// Choosing among the newest records makes devices act on the same one at the same time.
const RECENT_RECORD_COUNT = 3;

function pickRecent({ random, records }, collection, isEligible) {
  return random.pickItem(records[collection].filter(isEligible).slice(-RECENT_RECORD_COUNT));
}

function pickOrder(device, isEligible) {
  return pickRecent(
    device,
    "orders",
    (order) => order.branchId === device.branch.id && isEligible(order),
  );
}

function pickOpenOrder(device) {
  return pickOrder(device, (order) => OPEN_STATUSES.includes(order.status));
}

function createLines(random) {
  return Array.from({ length: random.nextInteger(1, 3) }, () => {
    const service = random.pickItem(SERVICES);
    return createOrderLine(
      { ...service, priceIdr: service.priceIdr + 250 },
      service.unit === "pcs" ? random.nextInteger(1, 3) : random.nextInteger(50, 900) / 100,
    );
  });
}

function createTender({ random, sessionId }) {
  const method = random.nextBoolean(0.5) ? "cash" : random.pickItem(PAYMENT_METHODS);
  return {
    sessionId,
    method,
    tenderedIdr: random.nextInteger(1, method === "cash" ? 300 : 40) * 500,
  };
}

function prepareOrder(device) {
  const { client, branch, random, customerIds } = device;
  const input = {
    orderId: createId(),
    branch,
    customerId: random.pickItem(customerIds),
    lines: createLines(random),
    discountIdr: random.pickItem([0, 0, 0, 3000]),
    pointsRedeemed: random.pickItem([0, 0, 0, 200]),
    rewardId: random.nextBoolean(0.05) ? "voucher" : null,
    tender: random.nextBoolean(0.6) ? createTender(device) : null,
  };
  return () => addOrder(client, input);
}

function preparePayment(device) {
  const order = pickOrder(device, ({ hasBalance }) => hasBalance);
  const input = { paymentId: createId(), orderId: order?.id, ...createTender(device) };
  return order && (() => addPayment(device.client, input));
}

function prepareSettlement(device) {
  const customerId = device.random.pickItem(device.customerIds);
  const orders = device.records.orders.filter(
    (order) =>
      order.customerId === customerId &&
      order.branchId === device.branch.id &&
      order.hasBalance &&
      !order.transferId,
  );
  const input = { settlementId: createId(), orders, ...createTender(device) };
  return orders.length > 0 && (() => settleReceivables(device.client, input));
}

function prepareAdvance(device) {
  const order = pickOpenOrder(device);
  return (
    order &&
    (() => advanceOrder(device.client, { orderId: order.id, expectedStatus: order.status }))
  );
}

function prepareVoid(device) {
  const payment = pickRecent(
    device,
    "payments",
    ({ kind, sessionId }) => kind === "payment" && sessionId === device.sessionId,
  );
  return payment && (() => voidPayment(device.client, { payment, reason }));
}

function prepareCorrection(device) {
  const order = pickOrder(device, ({ status }) => status === "received");
  const input = {
    correctionId: createId(),
    orderId: order?.id,
    lines: createLines(device.random),
    reason,
  };
  return order && (() => correctOrderLines(device.client, input));
}

function prepareCancellation(device) {
  const order = pickOpenOrder(device);
  return order && (() => cancelOrder(device.client, { orderId: order.id, reason }));
}

function prepareRefund(device) {
  const order = pickOrder(device, ({ refundDueIdr }) => refundDueIdr > 0);
  const input = { ...createTender(device), paymentId: createId(), orderId: order?.id, reason };
  return order && (() => refundOrder(device.client, input));
}

function prepareTransfer(device) {
  const order = pickOpenOrder(device);
  const input = {
    transferId: createId(),
    orderId: order?.id,
    toBranchId: device.random.pickItem(device.branches).id,
  };
  return order && (() => sendTransfer(device.client, input));
}

function prepareTransferEnd(device) {
  const { client, branch } = device;
  const transfer = pickRecent(
    device,
    "transfers",
    ({ status, fromBranchId, toBranchId }) =>
      status === "sent" && [fromBranchId, toBranchId].includes(branch.id),
  );
  if (!transfer) return null;
  const endTransfer = transfer.toBranchId === branch.id ? receiveTransfer : recallTransfer;
  return () => endTransfer(client, { transferId: transfer.id, orderId: transfer.orderId });
}

function prepareExpense({ client, branch, random, sessionId }) {
  const input = {
    expenseId: createId(),
    branchId: branch.id,
    sessionId: random.pickItem([sessionId, sessionId, null]),
    category: "gas",
    amountIdr: random.nextInteger(1, 150) * 1000,
  };
  return () => recordExpense(client, input);
}

function prepareExpenseVoid(device) {
  const expense = pickRecent(device, "expenses", ({ staffId }) => staffId === device.client.userId);
  return expense && (() => voidExpense(device.client, { expense, reason }));
}

function prepareMovement({ client, random, sessionId }) {
  const input = {
    movementId: createId(),
    sessionId,
    amountIdr: random.nextInteger(-150, 100) * 1000,
    reason,
  };
  return () => recordCashMovement(client, input);
}

function prepareClosing({ client, random, sessionId }) {
  const input = { sessionId, closingCountIdr: random.nextInteger(0, 900) * 500 };
  return () => closeCashSession(client, input);
}

const WEIGHTED_OPERATIONS = [
  [prepareOrder, 10],
  [prepareAdvance, 16],
  [preparePayment, 6],
  [prepareSettlement, 2],
  [prepareVoid, 2],
  [prepareCorrection, 3],
  [prepareCancellation, 2],
  [prepareRefund, 2],
  [prepareTransfer, 2],
  [prepareTransferEnd, 3],
  [prepareExpense, 2],
  [prepareExpenseVoid, 1],
  [prepareMovement, 1],
  [prepareClosing, 1],
].flatMap(([prepare, weight]) => Array(weight).fill(prepare));

/** Returns a random save that is possible in the state that `device` last saw. */
export function prepareOperation(device) {
  const { client, records, random } = device;
  const cashSession = records.cashSessions.find(
    ({ staffId, status }) => staffId === client.userId && status === "open",
  );
  if (!cashSession) {
    const sessionId = createId();
    return () => addCashSession(client, { sessionId });
  }
  let save = null;
  while (!save)
    save = random.pickItem(WEIGHTED_OPERATIONS)({ ...device, sessionId: cashSession.id });
  return save;
}
