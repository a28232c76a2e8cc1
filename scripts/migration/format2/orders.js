import { repairLines } from "./orderLines.js";

async function addRevisionPaymentIds({ lastPaymentId, ...order }, { readRecord }) {
  const payment = lastPaymentId ? await readRecord(`payments/${lastPaymentId}`) : null;
  const revisionPaymentIds = payment?.orderRevision === order.revision ? [payment.id] : [];
  return { revisionPaymentIds, ...order };
}

function removeLastOrderId({ lastOrderId, ...counter }) {
  return counter;
}

export const transforms = {
  "businesses/*/orderCounters": [removeLastOrderId],
  "businesses/*/orders": [repairLines, addRevisionPaymentIds],
};
