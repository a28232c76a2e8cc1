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

export const summarizeOrder = defineTrigger(
  { eventType: "written", document: "orders/{orderId}" },
  async (event) => {
    const previousOrder = toRecord(event.data.before);
    const order = toRecord(event.data.after);
    // Only the erasure of a business deletes an order.
    if (!order) return;

    const payments = await readNewPayments(event.params.businessId, previousOrder, order);
    await applyRecordChange(event, {
      previousRecords: { orders: previousOrder ? [previousOrder] : [] },
      records: { orders: [order], payments },
    });
  },
);
