import {
  canCancelOrder,
  canEditOrder,
  getMoneyAction,
  listVoidablePayments,
} from "../../../domain/orders/orderActions.js";

const CASHIER = { role: "cashier", branchId: "tebet" };
const ORDER = {
  branchId: "tebet",
  transferId: null,
  status: "received",
  balanceIdr: 14500,
  refundDueIdr: 0,
  originBranchId: "tebet",
};
const PAYMENTS = [
  { id: "earlier", kind: "payment", sessionId: "closed", voidedPaymentId: null },
  { id: "voided", kind: "payment", sessionId: "open", voidedPaymentId: null },
  { id: "voided-void", kind: "void", sessionId: "open", voidedPaymentId: "voided" },
  { id: "latest", kind: "payment", sessionId: "open", voidedPaymentId: null },
];

test.each([
  ["cashier", {}, "payment"],
  ["cashier", { balanceIdr: 0 }, null],
  ["cashier", { balanceIdr: 0, refundDueIdr: 500 }, "refund"],
  ["cashier", { branchId: "depok" }, null],
  ["cashier", { branchId: "depok", balanceIdr: 0, refundDueIdr: 500 }, "refund"],
  ["owner", { transferId: "transfer" }, null],
  ["operator", {}, null],
])("the money action of the %s on an order with %j is %s", (role, changes, expected) => {
  expect(getMoneyAction({ ...CASHIER, role }, { ...ORDER, ...changes })).toBe(expected);
});

test.each([
  ["owner", "ironed", true],
  ["owner", "ready", false],
  ["cashier", "received", false],
])("canCancelOrder for the %s and status %s is %s", (role, status, expected) => {
  expect(canCancelOrder({ ...CASHIER, role }, { ...ORDER, status })).toBe(expected);
});

test.each([
  ["cashier", "ready", true],
  ["cashier", "delivered", false],
  ["owner", "delivered", true],
  ["owner", "cancelled", false],
  ["operator", "received", false],
])("canEditOrder for the %s and status %s is %s", (role, status, expected) => {
  expect(canEditOrder({ ...CASHIER, role }, { ...ORDER, status })).toBe(expected);
});

test.each([
  ["cashier", {}, ["latest"]],
  ["cashier", { status: "cancelled" }, ["latest"]],
  ["owner", {}, ["earlier", "latest"]],
  ["owner", { transferId: "transfer" }, []],
])("the %s's voidable payments of an order with %j are %j", (role, changes, expected) => {
  const payments = listVoidablePayments({
    staff: { ...CASHIER, id: "sari", role },
    order: { ...ORDER, ...changes },
    payments: PAYMENTS,
    ownSession: { id: "open", status: "open", staffId: "sari" },
  });

  expect(payments.map(({ id }) => id)).toEqual(expected);
});

test.each([
  [24500, ["deposit"]],
  [0, []],
])("with Rp%d left of a deposit payment, the voidable ones are %j", (depositPaidIdr, expected) => {
  const payments = listVoidablePayments({
    staff: { role: "owner" },
    order: { ...ORDER, prepaid: { depositPaidIdr } },
    payments: [{ id: "deposit", kind: "payment", method: "deposit", sessionId: null }],
  });

  expect(payments.map(({ id }) => id)).toEqual(expected);
});
