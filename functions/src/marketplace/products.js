import { DomainError } from "../../../domain/DomainError.js";
import { getThumbnailPath } from "../../../domain/photo.js";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "../shared/firebase.js";
import { productCollection, purchaseCollection } from "./collections.js";

export function createMissingProductError(productId) {
  return new DomainError("product/missing", `productId ${productId} does not exist`);
}

export async function requireProduct(productId) {
  const product = toRecord(await productCollection.doc(productId).get());
  if (!product) throw createMissingProductError(productId);
  return product;
}

/** Returns the product, or null when it does not exist. Throws for another seller's. */
export async function readOwnProduct(transaction, productId, { businessId }) {
  const product = toRecord(await transaction.get(productCollection.doc(productId)));
  if (product && product.sellerBusinessId !== businessId) {
    throw new DomainError(
      "access/denied",
      `businessId ${businessId} does not sell product ${productId}`,
    );
  }
  return product;
}

/** Keeps the thumbnail if a purchase shows it. `transaction` must have no writes yet. */
export async function deleteProductPhoto(transaction, photoPath) {
  const purchases = await transaction.get(
    purchaseCollection.where("photoPath", "==", photoPath).limit(1),
  );
  transaction.delete(firestore.doc(photoPath));
  if (purchases.empty) transaction.delete(firestore.doc(getThumbnailPath(photoPath)));
}
