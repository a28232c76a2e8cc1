import { FieldValue } from "firebase-admin/firestore";
import { DomainError } from "../../../domain/DomainError.js";
import { getCheckoutTransition, getStockFlag } from "../../../domain/marketplace/checkoutStatus.js";
import { createCheckoutChanges } from "../../../domain/marketplace/fulfillment.js";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "../shared/firebase.js";
import { checkoutCollection, productCollection, purchaseCollection } from "./collections.js";

export async function readPurchases(transaction, checkoutId) {
  const purchases = await transaction.get(purchaseCollection.where("checkoutId", "==", checkoutId));
  return purchases.docs.map(toRecord);
}

/** Returns the product of each of `purchases`, or null for one that is no longer listed. */
export async function readPurchasedProducts(transaction, purchases) {
  const products = await transaction.getAll(
    ...purchases.map(({ productId }) => productCollection.doc(productId)),
  );
  // Another seller can create a product under the id of a deleted one.
  return products.map((product, index) =>
    product.get("sellerBusinessId") === purchases[index].sellerBusinessId
      ? toRecord(product)
      : null,
  );
}

function toOwnCheckout(snapshot, partyField, staff) {
  if (snapshot.get(partyField) !== staff.businessId) {
    throw new DomainError(
      "access/denied",
      `checkoutId ${snapshot.id} does not have ${partyField} ${staff.businessId}`,
    );
  }
  return toRecord(snapshot);
}

/** Returns the checkout, provided that its `partyField` names the business of `staff`. */
export async function readOwnCheckout(checkoutId, partyField, staff) {
  return toOwnCheckout(await checkoutCollection.doc(checkoutId).get(), partyField, staff);
}

/** Applies `getChanges(checkout)` in a transaction, on the condition of readOwnCheckout. */
export function updateOwnCheckout(checkoutId, partyField, staff, getChanges) {
  const reference = checkoutCollection.doc(checkoutId);

  return firestore.runTransaction(async (transaction) => {
    const checkout = toOwnCheckout(await transaction.get(reference), partyField, staff);
    transaction.update(reference, createCheckoutChanges(checkout, getChanges(checkout)));
  });
}

/** Decrements each product that covers its purchase, and returns each purchase's flag. */
async function decrementStock(transaction, purchases) {
  const products = await readPurchasedProducts(transaction, purchases);
  return purchases.map((purchase, index) => {
    const flag = getStockFlag(purchase, products[index]);
    const reference = productCollection.doc(purchase.productId);
    if (!flag) transaction.update(reference, { stock: FieldValue.increment(-purchase.qty) });
    return flag;
  });
}

/** Applies a gateway's `report`, and returns the checkout's status. Repeating it changes nothing. */
export function applyReport(checkoutId, report) {
  const reference = checkoutCollection.doc(checkoutId);

  return firestore.runTransaction(async (transaction) => {
    const checkout = toRecord(await transaction.get(reference));
    const transition = getCheckoutTransition(checkout, report);
    if (!transition) return checkout.status;

    const { status, payment } = transition;
    const purchases = await readPurchases(transaction, checkoutId);
    const flags =
      status === "paid" && !transition.flag
        ? await decrementStock(transaction, purchases)
        : purchases.map(() => transition.flag);
    purchases.forEach(({ id }, index) => {
      transaction.update(purchaseCollection.doc(id), { status, flag: flags[index] });
    });
    const flag = flags.find(Boolean) ?? null;
    const changes = {
      status,
      flag,
      hasOpenFlag: flag !== null,
      ...(payment && { payment: { ...payment, recordedAt: FieldValue.serverTimestamp() } }),
    };
    transaction.update(reference, createCheckoutChanges(checkout, changes));
    return status;
  });
}
