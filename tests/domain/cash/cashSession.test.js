import { calculatePaymentTotals } from "../../../domain/cash/cashSession.js";

test.each([
  ["a payment", { kind: "payment", amountIdr: 5000 }, 2],
  ["a payment's void", { kind: "void", amountIdr: -5000 }, 0],
  ["a refund", { kind: "refund", amountIdr: -5000 }, 1],
  ["a refund's void", { kind: "void", amountIdr: 5000 }, 1],
])("the payment count follows %s", (_, payment, expectedCount) => {
  const totals = { paymentTotalsIdr: { cash: 5000 }, paymentCounts: { cash: 1 } };

  const { paymentCounts } = calculatePaymentTotals(totals, { ...payment, method: "cash" });

  expect(paymentCounts.cash).toBe(expectedCount);
});
