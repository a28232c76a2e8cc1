import { moveIntoOpeningHours } from "../../domain/branches/openingHours.js";
import { DAY_MS, HOUR_MS } from "../../domain/duration.js";
import { getStatusSequence } from "../../domain/orders/orderStatus.js";
import { createWorkCredit, listCompletedStages } from "../../domain/orders/workCredits.js";
import { DEFAULT_FRAGRANCES } from "../../domain/services/fragrances.js";
import { createStaffStamp } from "../../domain/stamp.js";
import { createRandom } from "../createRandom.js";
import { DEMO_LOGINS } from "../demoLogins.js";
import { closeEarlierSessions } from "./cash.js";
import { BUSINESSES } from "./catalog.js";
import { addCorrections } from "./corrections.js";
import { createCustomers } from "./customers.js";
import { addDeliveries } from "./deliveryHistory.js";
import {
  createOrderPlans,
  getDailyOrderRate,
  getHistoryDayCount,
  pickTradingTime,
} from "./orderPlans.js";
import { addExpiries, addPackageCatalog, addPrepaidEvent, createPrepaidEvents } from "./prepaid.js";
import { addTime } from "./support.js";
import {
  addCancellation,
  addExpense,
  addOrder,
  addPayment,
  addRecord,
  addRefund,
  createTradingRecords,
  getCashSession,
} from "./tradingRecords.js";

const [BUSINESS] = BUSINESSES;
const METHODS = ["cash", "cash", "cash", "cash", "qris", "qris", "transfer", "ewallet"];
const CANCEL_REASON = "Pelanggan membatalkan";
const CASH_EXPENSES = [
  { category: "supplies", amountIdr: 45000, note: "Deterjen cair 5 liter" },
  { category: "supplies", amountIdr: 28000, note: "Plastik kemasan" },
  { category: "gas", amountIdr: 22000, note: "Gas 3 kg" },
  { category: "transport", amountIdr: 15000, note: "Bensin motor" },
  { category: "meals", amountIdr: 20000, note: "Air galon" },
];
const OWNER_EXPENSES = [
  { category: "utilities", amountIdr: 500000, note: "Token listrik" },
  { category: "salary", amountIdr: 900000, note: "Upah mingguan" },
  { category: "maintenance", amountIdr: 185000, note: "Servis mesin" },
  { category: "advertising", amountIdr: 150000, note: "Cetak brosur" },
];

function findStaff(role, branchId) {
  return DEMO_LOGINS.find(({ staff }) => staff.role === role && staff.branchId === branchId);
}

function pickStatus(random, order, now) {
  if (random.nextBoolean(0.025)) return "cancelled";
  const sequence = getStatusSequence(order);
  const progress = (now - order.createdAt) / (order.dueAt - order.createdAt);
  return progress > 1.4
    ? "delivered"
    : sequence[Math.min(Math.floor(progress * sequence.length), sequence.length - 2)];
}

function advanceToStatus(random, { order, branch, status, now }) {
  const sequence = getStatusSequence(order);
  const steps = sequence.slice(1, sequence.indexOf(status) + 1);
  const stepDurationMs = (Math.min(order.dueAt, now) - order.createdAt) / (steps.length + 1);
  steps.forEach((step, index) => {
    const staff = step === "delivered" ? branch.cashier : branch.operator;
    const plannedAt = moveIntoOpeningHours(
      addTime(order.createdAt, (index + 1) * stepDurationMs),
      branch,
    );
    const at = plannedAt < now ? plannedAt : now;
    for (const stage of listCompletedStages(order, step)) {
      order.workCredits[stage] = createWorkCredit(staff, branch.id, at);
    }
    order.timeline[step] = createStaffStamp(staff, at);
    order.status = step;
  });
  if (order.timeline.ready)
    order.rackCode = `${random.pickItem(["A", "B", "C"])}${random.nextInteger(1, 6)}`;
}

function applyOrderPlan(records, random, plan, now) {
  const { branch, lines, createdAt } = plan;
  const details = {
    pieceCount: lines[0].unit === "kg" ? Math.round(lines[0].measuredQty * 4) : null,
    fragrance: random.pickItem(DEFAULT_FRAGRANCES),
    note: "",
  };
  const order = addOrder(records, { ...plan, details });
  const status = plan.status ?? pickStatus(random, order, now);
  const isPaid = status === "delivered" || random.nextBoolean(0.7);
  const amountIdr = Math.min(plan.paidIdr ?? (isPaid ? Infinity : 0), order.totalIdr);
  const payment = {
    order,
    branch,
    method: plan.id ? "cash" : random.pickItem(METHODS),
    at: createdAt,
  };
  if (amountIdr > 0) addPayment(records, { ...payment, amountIdr });

  if (status !== "cancelled") {
    advanceToStatus(random, { order, branch, status, now });
    return;
  }
  const at = addTime(createdAt, Math.min(HOUR_MS / 4, now - createdAt));
  const reason = CANCEL_REASON;
  addCancellation(records, { order, owner: findStaff("owner", "tebet"), reason, at });
  // The order with a fixed id keeps its refund due.
  if (amountIdr > 0 && !plan.id) addRefund(records, { ...payment, reason, at });
}

function addExpenses(records, random, branch, now) {
  for (let ageDays = 0; ageDays < getHistoryDayCount(now); ageDays += 1) {
    const orderRate = getDailyOrderRate(branch, now, ageDays);
    const at = pickTradingTime(random, now, ageDays);
    if (random.nextBoolean(orderRate / 20)) {
      addExpense(records, { ...random.pickItem(CASH_EXPENSES), branch, staff: branch.cashier, at });
    }
    if (random.nextBoolean(orderRate / 30)) {
      addExpense(records, {
        ...random.pickItem(OWNER_EXPENSES),
        branch,
        staff: findStaff("owner", "tebet"),
        at,
      });
    }
  }
}

function addTransfer(records, { order, staff, toBranchId }) {
  order.transferId = `${order.id}-transfer`;
  addRecord(records.transfers, {
    id: order.transferId,
    orderId: order.id,
    orderCode: order.code,
    customerName: order.customerName,
    fromBranchId: order.branchId,
    toBranchId,
    status: "sent",
    sentBy: { staffId: staff.id, staffName: staff.name },
    closedBy: null,
    sentAt: order.createdAt,
    receivedAt: null,
    recalledAt: null,
  });
}

/** Returns Melati Laundry's trading records up to `now`. */
export function createTradingHistory(now) {
  const random = createRandom(412);
  const records = createTradingRecords();
  const branches = BUSINESS.branches.map((branch) => {
    const cashier = findStaff("cashier", branch.id);
    return { ...branch, cashier, operator: findStaff("operator", branch.id) ?? cashier };
  });
  const [tebet, depok] = branches;
  const customers = createCustomers({
    random,
    businessId: BUSINESS.id,
    createdAt: addTime(now, -getHistoryDayCount(now) * DAY_MS),
  });

  customers.forEach((customer) => addRecord(records.customers, customer));
  addPackageCatalog(records, now);
  const addOrderPlan = (plan) => applyOrderPlan(records, random, plan, now);
  const plans = [
    ...createOrderPlans({ random, now, branches, customers }),
    ...createPrepaidEvents({ random, now, branch: tebet, customers }),
  ].sort((first, second) => first.createdAt - second.createdAt);
  for (const plan of plans) {
    if (plan.isPrepaid) addPrepaidEvent(records, plan, addOrderPlan);
    else addOrderPlan(plan);
  }
  addExpiries(records, now);
  addCorrections(records, { owner: findStaff("owner", "tebet"), now });
  addDeliveries(records, { branch: tebet, now });
  branches.forEach((branch) => addExpenses(records, random, branch, now));

  const orders = [...records.orders.values()];
  const depokOrder = orders.findLast(
    (order) => order.branchId === depok.id && order.status === "received",
  );
  addTransfer(records, {
    order: records.orders.get("order-in-transit"),
    staff: tebet.operator,
    toBranchId: depok.id,
  });
  if (depokOrder)
    addTransfer(records, { order: depokOrder, staff: depok.cashier, toBranchId: tebet.id });

  const openSessions = [tebet, depok].map((branch) => getCashSession(records, branch, now));
  closeEarlierSessions(records, random, { openSessions, owner: findStaff("owner", "tebet"), now });

  return records;
}
