import { DomainError } from "../../../domain/DomainError.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { productCollection, queryPendingCheckout } from "./collections.js";

/** Clears `gateway` in the transaction that checks, so that no sale can start in between. */
function disableSales(businessId) {
  return firestore.runTransaction(async (transaction) => {
    const [business, purchases, sales] = await Promise.all([
      transaction.get(getBusinessReference(businessId)),
      transaction.get(queryPendingCheckout("buyerBusinessId", businessId)),
      transaction.get(queryPendingCheckout("sellerBusinessId", businessId)),
    ]);
    if (!purchases.empty || !sales.empty) {
      throw new DomainError(
        "checkout/still-pending",
        `businessId ${businessId} has a pending checkout`,
      );
    }
    if (business.exists) transaction.update(business.ref, { gateway: null });
  });
}

/**
 * Deletes the business's products and their photos. Throws, and changes nothing, while it has a
 * pending checkout. Closed checkouts remain as the other party's records.
 */
export async function removeBusinessFromMarketplace(businessId) {
  await disableSales(businessId);
  const products = await productCollection
    .where("sellerBusinessId", "==", businessId)
    .select()
    .get();
  await Promise.all(products.docs.map((product) => firestore.recursiveDelete(product.ref)));
}
