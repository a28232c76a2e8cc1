// A `party` is "buyer" or "seller": the side that the client's business takes in a checkout.
import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";
import { MAX_CART_LINE_COUNT } from "../../domain/marketplace/cart.js";
import { callOperation } from "../callOperation.js";

// A badge shows "9+" for more.
const MAX_BADGE_SALE_COUNT = 10;

function whereParty(client, party) {
  return where(`${party}BusinessId`, "==", client.businessId);
}

function createFilterConstraints(filter) {
  if (filter === "all") return [];
  if (filter === "unshipped") return [where("awaitsShipment", "==", true)];
  return [filter === "flagged" ? where("hasOpenFlag", "==", true) : where("status", "==", filter)];
}

export function getCheckoutReference(client, checkoutId) {
  return doc(client.firestore, "checkouts", checkoutId);
}

/** `filter` is "all", "unshipped", "flagged" or a status. */
export function queryCheckouts(client, { party, filter }) {
  return query(
    collection(client.firestore, "checkouts"),
    whereParty(client, party),
    ...createFilterConstraints(filter),
    orderBy("createdAt", "desc"),
  );
}

export function queryLatestCheckout(client, params) {
  return query(queryCheckouts(client, params), limit(1));
}

export function queryUnshippedSales(client) {
  return query(
    queryCheckouts(client, { party: "seller", filter: "unshipped" }),
    limit(MAX_BADGE_SALE_COUNT),
  );
}

export function queryCheckoutPurchases(client, { party, checkoutId }) {
  return query(
    collection(client.firestore, "purchases"),
    whereParty(client, party),
    where("checkoutId", "==", checkoutId),
    limit(MAX_CART_LINE_COUNT),
  );
}

export function connectGateway(client, connection) {
  return callOperation(client, "marketplace", "connectGateway", connection);
}

export function createCheckout(client, input) {
  return callOperation(client, "marketplace", "createCheckout", input);
}

export function resumeCheckout(client, checkoutId) {
  return callOperation(client, "marketplace", "resumeCheckout", { checkoutId });
}

export function refreshCheckout(client, checkoutId) {
  return callOperation(client, "marketplace", "refreshCheckout", { checkoutId });
}

export function cancelPurchase(client, checkoutId) {
  return callOperation(client, "marketplace", "cancelPurchase", { checkoutId });
}

export function setCheckoutFlagResolved(client, input) {
  return callOperation(client, "marketplace", "setCheckoutFlagResolved", input);
}

export function setCheckoutShipment(client, input) {
  return callOperation(client, "marketplace", "setCheckoutShipment", input);
}

export function setCheckoutReceived(client, input) {
  return callOperation(client, "marketplace", "setCheckoutReceived", input);
}
