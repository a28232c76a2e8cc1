// A `party` is "buyer" or "seller": the side that the client's business takes in a checkout.
import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";
import { MAX_CART_LINE_COUNT } from "../../domain/marketplace/cart.js";
import { callFunction } from "../callFunction.js";

function whereParty(client, party) {
  return where(`${party}BusinessId`, "==", client.businessId);
}

function createFilterConstraints(filter) {
  if (filter === "all") return [];
  return [filter === "flagged" ? where("hasOpenFlag", "==", true) : where("status", "==", filter)];
}

export function getCheckoutReference(client, checkoutId) {
  return doc(client.firestore, "checkouts", checkoutId);
}

/** `filter` is "all", "flagged" or a status. */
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

export function queryCheckoutPurchases(client, { party, checkoutId }) {
  return query(
    collection(client.firestore, "purchases"),
    whereParty(client, party),
    where("checkoutId", "==", checkoutId),
    limit(MAX_CART_LINE_COUNT),
  );
}

export function connectGateway(client, connection) {
  return callFunction(client, "connectGateway", connection);
}

export function createCheckout(client, { lines, ...input }) {
  return callFunction(client, "createCheckout", {
    ...input,
    lines: lines.map(({ productId, qty }) => ({ productId, qty })),
  });
}

export function resumeCheckout(client, checkoutId) {
  return callFunction(client, "resumeCheckout", { checkoutId });
}

export function refreshCheckout(client, checkoutId) {
  return callFunction(client, "refreshCheckout", { checkoutId });
}

export function cancelPurchase(client, checkoutId) {
  return callFunction(client, "cancelPurchase", { checkoutId });
}

export function resolveCheckoutFlag(client, checkoutId) {
  return callFunction(client, "resolveCheckoutFlag", { checkoutId });
}
