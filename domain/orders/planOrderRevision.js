import { sumBy } from "../collections.js";
import { mergeWrites, planCreate, planUpdate } from "../writes.js";
import { calculateBalanceFields } from "./orderBalance.js";
import { planCashSessionWrites } from "./revision/cashSessionWrites.js";
import { planCustomerWrites } from "./revision/customerWrites.js";
import { createPaymentRecord, planPaymentWrites } from "./revision/paymentWrites.js";
import { planPointsWrites } from "./revision/pointsWrites.js";

// Each step is `(records, { previousOrder, order, payments, at }) => writes`.
const STEPS = [planPaymentWrites, planCashSessionWrites, planPointsWrites, planCustomerWrites];

/**
 * Plans an order's next revision, which is any change to its money, and all that follows from it.
 *
 * `records` is `{ business, staff, order, cashSession }`; `order` is null for a new one. `change`
 * sets `fields` of the order `orderId` and appends `payments`, each with at least
 * `{ id, kind, method, amountIdr }`, at the time `at`.
 *
 * Returns the plan `{ order, payments, writes }`, with the resulting records. Shared totals change
 * by increments, so `mergeWrites` combines the plans of different orders into one commit.
 */
export function planOrderRevision(records, change) {
  const { business, staff, order: previousOrder } = records;
  const { orderId, payments: paymentEntries = [], at } = change;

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
  const order = { ...previousOrder, ...fields, id: orderId };
  const sessionId = records.cashSession?.id;
  const payments = paymentEntries.map((entry) =>
    createPaymentRecord(entry, { order, staff, sessionId, at }),
  );

  const planOrderWrite = previousOrder ? planUpdate : planCreate;
  const writes = mergeWrites([
    planOrderWrite(`orders/${orderId}`, fields),
    ...STEPS.flatMap((planStep) => planStep(records, { previousOrder, order, payments, at })),
  ]);
  return { order, payments, writes };
}
