import { sumBy } from "../collections.js";
import { mergeWrites, planCreate, planUpdate } from "../writes.js";
import { calculateBalanceFields } from "./orderBalance.js";
import { planCashSessionWrites } from "./revision/cashSessionWrites.js";
import { planCustomerWrites } from "./revision/customerWrites.js";
import { createPaymentRecord, planPaymentWrites } from "./revision/paymentWrites.js";
import { planPointsWrites } from "./revision/pointsWrites.js";
import { listDepositReturns, planPrepaidWrites } from "./revision/prepaidWrites.js";

// Each step is `(records, { previousOrder, order, payments, at }) => writes`.
const STEPS = [planPaymentWrites, planCashSessionWrites, planPointsWrites, planCustomerWrites];

function applyChange({ business, order: previousOrder }, change, paymentEntries) {
  const changedFields = {
    ...change.fields,
    paidIdr: (previousOrder?.paidIdr ?? 0) + sumBy(paymentEntries, ({ amountIdr }) => amountIdr),
    revisionPaymentIds: paymentEntries.map(({ id }) => id),
  };
  const changedOrder = { ...previousOrder, ...changedFields };
  const fields = {
    ...changedFields,
    ...calculateBalanceFields(previousOrder, changedOrder, business.pointsPerIdr),
  };
  return { fields, order: { ...previousOrder, ...fields, id: change.orderId } };
}

function listPaymentEntries(records, change) {
  const { payments = [] } = change;
  const { order } = applyChange(records, change, payments);
  return [...payments, ...listDepositReturns(records, order, payments)];
}

/**
 * Plans an order's next revision, which is any change to its money, and all that follows from it.
 *
 * `records` is `{ business, staff, order, cashSession }`, and on the server also those of
 * `planPrepaidWrites`; `order` is null for a new one. `change` sets `fields` of the order `orderId`
 * and appends `payments`, each with at least `{ id, kind, method, amountIdr }`, at the time `at`.
 *
 * Returns the plan `{ order, payments, customer, writes }`, with the resulting records. Shared totals
 * change by increments, so `mergeWrites` combines the plans of different orders into one commit.
 * Prepaid balances do not: each such plan must start from the `customer` of the one before.
 */
export function planOrderRevision(records, change) {
  const { staff, order: previousOrder } = records;
  const { orderId, at } = change;
  const paymentEntries = listPaymentEntries(records, change);
  const { fields, order } = applyChange(records, change, paymentEntries);
  const sessionId = records.cashSession?.id;
  const payments = paymentEntries.map((entry) =>
    createPaymentRecord(entry, { order, staff, sessionId, at }),
  );
  const revision = { previousOrder, order, payments, at };
  const prepaidPlan = planPrepaidWrites(records, revision);

  const planOrderWrite = previousOrder ? planUpdate : planCreate;
  const writes = mergeWrites([
    planOrderWrite(`orders/${orderId}`, { ...fields, ...prepaidPlan.fields }),
    ...STEPS.flatMap((planStep) => planStep(records, revision)),
    ...prepaidPlan.writes,
  ]);
  return {
    order: { ...order, ...prepaidPlan.fields },
    payments,
    customer: prepaidPlan.customer,
    writes,
  };
}
