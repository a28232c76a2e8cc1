import { firestore } from "../shared/firebase.js";

export const productCollection = firestore.collection("products");
export const checkoutCollection = firestore.collection("checkouts");
export const purchaseCollection = firestore.collection("purchases");
export const listingReportCollection = firestore.collection("listingReports");
export const removedListingCollection = firestore.collection("removedListings");

/** `partyField` is "buyerBusinessId" or "sellerBusinessId". */
export function queryPendingCheckout(partyField, businessId) {
  return checkoutCollection
    .where(partyField, "==", businessId)
    .where("status", "==", "pending")
    .limit(1);
}

export function queryRemovedListings(businessId) {
  return removedListingCollection.where("sellerBusinessId", "==", businessId);
}

export function querySellerProducts(businessId) {
  return productCollection.where("sellerBusinessId", "==", businessId);
}
