import { Buffer } from "node:buffer";
import { timingSafeEqual } from "node:crypto";
import { getDeliveryId, isDeliveryOpen } from "../../../../domain/deliveries/delivery.js";
import { toRecord } from "../../../../domain/record.js";
import { firestore, getBusinessReference } from "../../shared/firebase.js";

// With the 6 single documents, a page costs at most 10 reads.
const PAYMENT_READ_LIMIT = 4;

/** An order of a business that awaits migration has no token. */
function hasToken(order, token) {
  return (
    Boolean(order?.receiptToken) &&
    timingSafeEqual(Buffer.from(order.receiptToken), Buffer.from(token))
  );
}

/** The customer deals with the branch that took the order, until it waits for them in another. */
function getContactBranchId({ status, transferId, branchId, originBranchId }) {
  return ["ready", "delivered"].includes(status) && transferId === null ? branchId : originBranchId;
}

/** Returns the order's earliest payments, at most PAYMENT_READ_LIMIT. */
async function listPayments(businessReference, orderId) {
  const { docs } = await businessReference
    .collection("payments")
    .where("orderId", "==", orderId)
    .orderBy("orderRevision")
    .limit(PAYMENT_READ_LIMIT)
    .get();
  return docs.map(toRecord);
}

/**
 * Returns `{ order, business, branch, customer, dropoff, payments, mayHaveMorePayments }`, or null
 * for a wrong `token` or a deleted customer or business. `dropoff` is null unless it is open.
 */
export async function readReceiptRecords({ businessId, orderId, token }) {
  const businessReference = getBusinessReference(businessId);
  const getReference = (collection, id) => businessReference.collection(collection).doc(id);
  const order = toRecord(await getReference("orders", orderId).get());
  if (!hasToken(order, token)) return null;

  const [snapshots, payments] = await Promise.all([
    firestore.getAll(
      firestore.doc(`businessDeletions/${businessId}`),
      businessReference,
      getReference("branches", getContactBranchId(order)),
      getReference("customers", order.customerId),
      ...(order.hasOpenDelivery
        ? [getReference("deliveries", getDeliveryId(orderId, "dropoff"))]
        : []),
    ),
    listPayments(businessReference, orderId),
  ]);
  const [deletion, business, branch, customer, delivery] = snapshots.map(toRecord);
  if (deletion || !business || !customer || customer.deleted) return null;

  const dropoff = delivery && isDeliveryOpen(delivery) ? delivery : null;
  const mayHaveMorePayments = payments.length === PAYMENT_READ_LIMIT;
  return { order, business, branch, customer, dropoff, payments, mayHaveMorePayments };
}
