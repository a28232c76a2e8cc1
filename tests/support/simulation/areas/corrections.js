import { mergeCustomers } from "../../../../data/customers/commands.js";
import {
  changeOrderCustomer,
  reverseWriteOff,
  writeOffOrder,
} from "../../../../data/orders/commands.js";
import { pickOrder, REASON } from "../choices.js";

// The other customers are never merged away, so that most new orders are still accepted.
const DUPLICATE_COUNT = 2;

function createCustomerChangeInput(context) {
  const order = pickOrder(context, ({ transferId }) => transferId === null);
  const customerId = context.random.pickItem(context.customerIds);
  return (
    order && { orderId: order.id, customerId, expectedRevision: order.revision, reason: REASON }
  );
}

function createWriteOffInput(context) {
  const order = pickOrder(context, ({ hasBalance }) => hasBalance);
  return order && { orderId: order.id, expectedBalanceIdr: order.balanceIdr, reason: REASON };
}

function createWriteOffReversalInput(context) {
  const order = pickOrder(context, ({ writtenOffIdr }) => writtenOffIdr > 0);
  return order && { orderId: order.id, expectedWrittenOffIdr: order.writtenOffIdr, reason: REASON };
}

/** Picks a duplicate with a recent order, on which other devices may be acting. */
function createMergeInput(context) {
  const { random, customerIds } = context;
  const duplicateIds = customerIds.slice(0, DUPLICATE_COUNT);
  const order = pickOrder(context, ({ customerId }) => duplicateIds.includes(customerId));
  return (
    order && {
      duplicateId: order.customerId,
      customerId: random.pickItem(customerIds),
      reason: REASON,
    }
  );
}

export function listCorrectionEffects({ saveId, input }) {
  return [[`correction ${saveId} of order ${input.orderId}`, 1]];
}

function defineCorrection(command, createInput) {
  return { command, weight: 2, createInput, listEffects: listCorrectionEffects };
}

function compareMergedCustomers({ customers, orders, payments }) {
  return customers
    .filter(({ mergedIntoId }) => mergedIntoId)
    .map(({ id }) => [
      `merged customer ${id} record count`,
      [...orders, ...payments].filter(({ customerId }) => customerId === id).length,
      0,
    ]);
}

export const CORRECTIONS_AREA = {
  operations: [
    defineCorrection(changeOrderCustomer, createCustomerChangeInput),
    defineCorrection(writeOffOrder, createWriteOffInput),
    defineCorrection(reverseWriteOff, createWriteOffReversalInput),
    { command: mergeCustomers, weight: 1, createInput: createMergeInput },
  ],
  compareRecords: compareMergedCustomers,
};
