import {
  canCancelOrder,
  canCorrectOrder,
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
  hasRefund: false,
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

test("lines cannot be corrected once washing starts", () => {
  expect(canCorrectOrder(CASHIER, { ...ORDER, status: "washing" })).toBe(false);
});

test.each([
  [{}, ["latest"]],
  [{ status: "cancelled" }, []],
  [{ hasRefund: true }, []],
])("the voidable payments of an order with %j are %j", (changes, expected) => {
  const payments = listVoidablePayments({
    staff: CASHIER,
    order: { ...ORDER, ...changes },
    payments: PAYMENTS,
    openSessionId: "open",
  });

  expect(payments.map(({ id }) => id)).toEqual(expected);
});
