import { defineTrigger } from "../shared/defineTrigger.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { querySellerProducts } from "./collections.js";

function changesProfile({ before, after }) {
  return ["name", "city"].some((field) => before.get(field) !== after.get(field));
}

/** Copies a business's name and city to its listings. */
export const updateSellerListings = defineTrigger(
  { eventType: "updated", isRelevant: changesProfile },
  ({ params: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      // Events can arrive out of order, so the values come from the stored business.
      const business = await transaction.get(getBusinessReference(businessId));
      const products = await transaction.get(querySellerProducts(businessId).select());
      const fields = { sellerName: business.get("name"), sellerCity: business.get("city") };
      products.forEach(({ ref }) => transaction.update(ref, fields));
    }),
);
