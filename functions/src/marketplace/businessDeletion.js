import { DomainError } from "../../../domain/DomainError.js";
import { firestore } from "../shared/firebase.js";
import { queryPendingCheckout, querySellerProducts } from "./collections.js";
import { deleteListingReports } from "./moderation.js";

export async function assertNoPendingCheckout(transaction, businessId) {
  const [purchases, sales] = await Promise.all([
    transaction.get(queryPendingCheckout("buyerBusinessId", businessId)),
    transaction.get(queryPendingCheckout("sellerBusinessId", businessId)),
  ]);
  if (!purchases.empty || !sales.empty) {
    throw new DomainError(
      "checkout/still-pending",
      `businessId ${businessId} has a pending checkout`,
    );
  }
}

/** Deletes products, photos and reports. Closed checkouts remain as the other party's records. */
export async function deleteBusinessProducts(businessId) {
  const products = await querySellerProducts(businessId).select().get();
  await Promise.all(products.docs.map((product) => firestore.recursiveDelete(product.ref)));
  await deleteListingReports("sellerBusinessId", businessId);
  await deleteListingReports("reporterBusinessId", businessId);
}
