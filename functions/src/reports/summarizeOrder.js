import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { getBusinessReference } from "../shared/firebase.js";
import { applyRecordChange } from "./applyRecordChange.js";

// Each payment commits with the order revision that lists it, so it needs no trigger.
async function readNewPayments(businessId, previousOrder, order) {
  if (order.revision === previousOrder?.revision) return [];
  const collection = getBusinessReference(businessId).collection("payments");
  const snapshots = await Promise.all(
    order.revisionPaymentIds.map((id) => collection.doc(id).get()),
  );
  return snapshots.map(toRecord).filter(Boolean);
}

// An import updates the summaries itself, once for each chunk of rows, and so does its undo. The
// only other deletion of an order is the erasure of its business.
function isRelevant({ before, after }) {
  return after.exists && (before.exists || !after.get("isOpeningDebt"));
}

export const summarizeOrder = defineTrigger(
  { eventType: "written", document: "orders/{orderId}", isRelevant },
  async (event) => {
    const previousOrder = toRecord(event.data.before);
    const order = toRecord(event.data.after);
    const payments = await readNewPayments(event.params.businessId, previousOrder, order);
    await applyRecordChange(event, {
      previousRecords: { orders: previousOrder ? [previousOrder] : [] },
      records: { orders: [order], payments },
    });
  },
);
