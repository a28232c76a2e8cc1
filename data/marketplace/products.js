import { collection, doc, documentId, orderBy, query, where } from "firebase/firestore";
import { callOperation } from "../callOperation.js";
import { whereSearchToken } from "../queryConstraints.js";

function getProductCollection(client) {
  return collection(client.firestore, "products");
}

function queryNewestProducts(client, ...filters) {
  return query(getProductCollection(client), ...filters, orderBy("createdAt", "desc"));
}

export function getProductReference(client, productId) {
  return doc(getProductCollection(client), productId);
}

/** A blank `searchToken` matches every product. */
export function queryProducts(client, { searchToken }) {
  return queryNewestProducts(client, ...whereSearchToken(searchToken));
}

export function queryOwnProducts(client) {
  return queryNewestProducts(client, where("sellerBusinessId", "==", client.businessId));
}

export function queryProductsById(client, productIds) {
  return query(getProductCollection(client), where(documentId(), "in", productIds));
}

export function saveProduct(client, input) {
  return callOperation(client, "marketplace", "saveProduct", input);
}

export function deleteProduct(client, productId) {
  return callOperation(client, "marketplace", "deleteProduct", { productId });
}

export function getSellerContact(client, productId) {
  return callOperation(client, "marketplace", "getSellerContact", { productId });
}

export function reportListing(client, report) {
  return callOperation(client, "marketplace", "reportListing", report);
}
