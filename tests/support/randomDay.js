// A seeded trading day that goes through the app's own commands.
import { recordExpense, voidExpense } from "../../data/expenses/commands.js";
import { editOrder } from "../../data/orders/commands.js";
import { advanceOrHandOverOrder } from "../../data/orders/orderWorkflows.js";
import { refundOrder, voidPayment } from "../../data/payments/commands.js";
import { receiveTransfer, sendTransfer } from "../../data/transfers/commands.js";
import { SERVICES } from "../../dev/demoData/catalog.js";
import { getHandoverWarnings } from "../../domain/orders/handover.js";
import { EXPENSE_CATEGORIES } from "../../domain/expenses/expenseCategories.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { IN_PROGRESS_STATUSES, OPEN_STATUSES } from "../../domain/orders/orderStatus.js";
import { PAYMENT_METHODS } from "../../domain/payments/payment.js";
import { DEPOK, TEBET } from "./business.js";
import { createId } from "./clients.js";
import {
  addCashSession,
  addCustomer,
  addOrder,
  addPayment,
  cancelStoredOrder,
  createEditInput,
} from "./trading.js";

const BRANCHES = [TEBET, DEPOK];
const reason = "Salah catat";

function pickLines(random) {
  return [createOrderLine(random.pickItem(SERVICES), random.nextInteger(1, 6))];
}

async function openBranch(business, branch) {
  const cashier = await business.addStaff("cashier", { branchId: branch.id });
  return { branch, cashier, sessionId: await addCashSession(cashier, { openingIdr: 5000000 }) };
}

/** Returns `[name, action]` for each action that `order` accepts. */
function listOrderActions({ business, random, shifts }, order, payment) {
  const { id: orderId, status, transferId } = order;
  const { cashier, sessionId } = shifts.find(({ branch }) => branch.id === order.branchId);
  const otherShift = shifts.find(({ branch }) => branch.id !== order.branchId);
  if (transferId) {
    return [["receive", () => receiveTransfer(otherShift.cashier, { transferId, orderId })]];
  }

  const tender = { orderId, sessionId, method: random.pickItem(PAYMENT_METHODS) };
  const edit = createEditInput(order, pickLines(random));
  const reversal = { saveId: createId(), reason };
  const transfer = { transferId: createId(), orderId, toBranchId: otherShift.branch.id };
  const isVoidable = payment?.kind === "payment" && payment.sessionId === sessionId;
  const actions = {
    advance:
      OPEN_STATUSES.includes(status) &&
      (() =>
        advanceOrHandOverOrder(cashier, order, { confirmedWarnings: getHandoverWarnings(order) })),
    pay:
      order.balanceIdr > 0 &&
      (() => addPayment(cashier, { ...tender, tenderedIdr: Math.min(order.balanceIdr, 30000) })),
    void: isVoidable && (() => voidPayment(cashier, { ...reversal, paymentId: payment.id })),
    refund:
      order.refundDueIdr > 0 &&
      (() =>
        refundOrder(cashier, { ...tender, ...reversal, expectedRefundDueIdr: order.refundDueIdr })),
    correct: status === "received" && (() => editOrder(business.owner, edit)),
    cancel:
      IN_PROGRESS_STATUSES.includes(status) &&
      order.paidIdr > 0 &&
      (() => cancelStoredOrder(business.owner, orderId)),
    send: OPEN_STATUSES.includes(status) && (() => sendTransfer(cashier, transfer)),
  };
  return Object.entries(actions).filter(([, action]) => action);
}

async function simulateExpenses({ random, shifts }, onWrite) {
  for (const [index, { branch, cashier, sessionId }] of [...shifts, shifts[0]].entries()) {
    const expenseId = createId();
    await recordExpense(cashier, {
      saveId: expenseId,
      sessionId,
      branchId: branch.id,
      category: random.pickItem(EXPENSE_CATEGORIES),
      amountIdr: random.nextInteger(1, 50) * 1000,
    });
    await onWrite(`expenses/${expenseId}`);
    if (index > 0) continue;
    await voidExpense(cashier, { expenseId, reason });
    await onWrite(`expenses/${expenseId}`);
  }
}

/** Awaits `onWrite(path)` after each write of an order or expense. Returns the action names. */
export async function simulateRandomDay(business, { random, orderCount, actionCount, onWrite }) {
  await Promise.all(SERVICES.map(({ id, ...fields }) => business.seed(`services/${id}`, fields)));
  const shifts = await Promise.all(BRANCHES.map((branch) => openBranch(business, branch)));
  const context = { business, random, shifts };
  const customerId = await addCustomer(business.owner);
  const actionNames = [];

  for (let orderIndex = 0; orderIndex < orderCount; orderIndex += 1) {
    const { branch, cashier } = random.pickItem(shifts);
    const { orderId } = await addOrder(cashier, { branch, customerId, lines: pickLines(random) });
    await onWrite(`orders/${orderId}`);

    let paymentId = null;
    for (let actionIndex = 0; actionIndex < actionCount; actionIndex += 1) {
      const order = await business.read(`orders/${orderId}`);
      paymentId = order.revisionPaymentIds.at(-1) ?? paymentId;
      const payment = paymentId && (await business.read(`payments/${paymentId}`));
      const actions = listOrderActions(context, order, payment);
      if (actions.length === 0) break;
      const [name, runAction] = random.pickItem(actions);
      await runAction();
      await onWrite(`orders/${orderId}`);
      actionNames.push(name);
    }
  }
  await simulateExpenses(context, onWrite);
  return actionNames;
}
