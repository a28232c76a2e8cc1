// The steps that call a planner directly. Each returns its writes, or nothing without a record to act on.
import { calculateExpectedCash } from "../../../domain/cash/cashSession.js";
import { createRoundFields } from "../../../domain/complaints/complaint.js";
import { getDeliveryId } from "../../../domain/deliveries/delivery.js";
import { planHeldCashRevision } from "../../../domain/deliveries/driverCash.js";
import { planOpeningDebt } from "../../../domain/orders/planOpeningDebt.js";
import { planOrderRevision } from "../../../domain/orders/planOrderRevision.js";
import { ROUNDING_MODES, ROUNDING_STEPS_IDR } from "../../../domain/orders/rounding.js";
import { planPayment } from "../../../domain/payments/planPayment.js";
import { planExpiry } from "../../../domain/prepaid/planExpiry.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { BUSINESS_PATH, planCreate, planUpdate } from "../../../domain/writes.js";
import { pickAmount, pickCustomer, pickRecord } from "./choices.js";
import { createCustomer, createSessionFields } from "./createShop.js";

function recordPayment(context) {
  const { random, store, staff, cashSession, saveId } = context;
  const order = pickRecord(context, "orders", ({ hasBalance }) => hasBalance);
  if (!order) return null;
  const input = {
    saveId,
    orderId: order.id,
    method: "cash",
    tenderedIdr: pickAmount(random, order.balanceIdr),
    expectedBalanceIdr: order.balanceIdr,
  };
  const records = { business: store.getRecord(), staff, order, cashSession };
  return planPayment(records, input, new Date()).writes;
}

function receiveTransfer(context) {
  const { store, staff } = context;
  const order = pickRecord(context, "orders", ({ status }) => status === "received");
  if (!order) return null;
  const change = { orderId: order.id, fields: { branchId: staff.branchId }, at: new Date() };
  return planOrderRevision({ business: store.getRecord(), staff, order }, change).writes;
}

function collectDriverCash(context) {
  const { random, store, staff } = context;
  const getDeliveryPath = ({ id }) => `deliveries/${getDeliveryId(id, "pickup")}`;
  const order = pickRecord(
    context,
    "orders",
    (record) => record.hasBalance && !store.getRecord(getDeliveryPath(record)),
  );
  if (!order) return null;
  const heldIdr = pickAmount(random, order.balanceIdr);
  const delivery = { orderId: order.id, branchId: order.branchId, driverName: "Agus", heldIdr: 0 };
  const records = { business: store.getRecord(), staff, order, delivery };
  return [
    planCreate(getDeliveryPath(order), { ...delivery, heldIdr }),
    ...planHeldCashRevision(records, heldIdr, new Date()).writes,
  ];
}

function addCustomer({ saveId }) {
  return [planCreate(`customers/${saveId}`, createCustomer(saveId))];
}

function addOpeningDebt(context) {
  const { store, staff, saveId } = context;
  const records = {
    business: store.getRecord(),
    staff,
    branch: store.getRecord(`branches/${staff.branchId}`),
    customer: pickCustomer(context),
  };
  const sequenceNumber = store.listRecords("orders").length + 1;
  return planOpeningDebt(records, { orderId: saveId, sequenceNumber, amountIdr: 24750 }, new Date())
    .writes;
}

function addComplaint(context) {
  const order = pickRecord(context, "orders", ({ lines }) => lines.length > 0);
  if (!order) return null;
  return [
    planCreate(`complaints/${context.saveId}`, {
      ...createRoundFields(createStaffStamp(context.staff, new Date())),
      orderId: order.id,
      branchId: order.originBranchId,
      text: "Masih bau",
      status: "open",
    }),
  ];
}

function replaceCashSession({ staff, cashSession, saveId }) {
  const closingCountIdr = calculateExpectedCash(cashSession);
  return [
    planUpdate(`cashSessions/${cashSession.id}`, {
      status: "closed",
      closingCountIdr,
      varianceIdr: 0,
    }),
    planCreate(`cashSessions/${saveId}`, createSessionFields(staff, new Date())),
  ];
}

function changeRounding({ random }) {
  const rounding = {
    stepIdr: random.pickItem(ROUNDING_STEPS_IDR),
    mode: random.pickItem(ROUNDING_MODES),
  };
  return [planUpdate(BUSINESS_PATH, { rounding })];
}

function expirePackages(context) {
  const { store } = context;
  const customer = pickCustomer(context);
  const customerPackages = store
    .listRecords("customerPackages")
    .filter(({ customerId }) => customerId === customer.id);
  return planExpiry({ business: store.getRecord(), customer, customerPackages }, new Date()).writes;
}

/** `[weight, listWrites]` for each step. */
export const DIRECT_STEPS = {
  recordPayment: [6, recordPayment],
  receiveTransfer: [2, receiveTransfer],
  collectDriverCash: [4, collectDriverCash],
  addCustomer: [1, addCustomer],
  addOpeningDebt: [2, addOpeningDebt],
  addComplaint: [2, addComplaint],
  replaceCashSession: [3, replaceCashSession],
  changeRounding: [1, changeRounding],
  expirePackages: [1, expirePackages],
};
