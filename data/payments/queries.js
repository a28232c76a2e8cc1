import { limit, orderBy, query, where } from "firebase/firestore";
import { getBusinessCollection } from "../references.js";

const MAX_ORDER_PAYMENT_COUNT = 200;

export function queryOrderPayments(client, orderId) {
  return query(
    getBusinessCollection(client, "payments"),
    where("orderId", "==", orderId),
    orderBy("orderRevision"),
    limit(MAX_ORDER_PAYMENT_COUNT),
  );
}
