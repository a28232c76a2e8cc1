import { DomainError } from "../../../domain/DomainError.js";
import { firestore } from "../shared/firebase.js";
import { queryPendingCheckout, queryRemovedListings, querySellerProducts } from "./collections.js";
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

/** Deletes products, photos, reports and removals. Closed checkouts remain for the other party. */
export async function deleteBusinessProducts(businessId) {
  const products = await querySellerProducts(businessId).select().get();
  const removals = await queryRemovedListings(businessId).select().get();
  await Promise.all(
    [...products.docs, ...removals.docs].map(({ ref }) => firestore.recursiveDelete(ref)),
  );
  await deleteListingReports("sellerBusinessId", businessId);
  await deleteListingReports("reporterBusinessId", businessId);
}
