import { onDocumentWritten } from "firebase-functions/v2/firestore";
import { toRecord } from "../../../domain/record.js";
import { getBusinessReference } from "../shared/firebase.js";
import { applyRecordChange } from "./applyRecordChange.js";

// The rules commit each payment with the order revision that names it, so it needs no trigger.
async function readNewPayments(businessId, previousOrder, { lastPaymentId }) {
  if (!lastPaymentId || lastPaymentId === previousOrder?.lastPaymentId) return [];
  const reference = getBusinessReference(businessId).collection("payments").doc(lastPaymentId);
  const payment = toRecord(await reference.get());
  return payment ? [payment] : [];
}

export const summarizeOrder = onDocumentWritten(
  { document: "businesses/{businessId}/orders/{orderId}", retry: true },
  async (event) => {
    const previousOrder = toRecord(event.data.before);
    const order = toRecord(event.data.after);
    // Only the erasure of a business deletes an order.
    if (!order) return;

    const payments = await readNewPayments(event.params.businessId, previousOrder, order);
    await applyRecordChange(event, order, {
      previousRecords: { orders: previousOrder ? [previousOrder] : [] },
      records: { orders: [order], payments },
    });
  },
);
