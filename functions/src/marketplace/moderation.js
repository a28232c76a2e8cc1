import { DomainError } from "../../../domain/DomainError.js";
import { idSchema, parseInput } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "../shared/firebase.js";
import {
  listingReportCollection,
  productCollection,
  removedListingCollection,
} from "./collections.js";
import { requireProduct } from "./products.js";

export async function listListingReports() {
  return (await listingReportCollection.orderBy("createdAt").get()).docs.map(toRecord);
}

/** Deletes the reports whose `field` equals `value`, and returns their count. */
export async function deleteListingReports(field, value) {
  const reports = await listingReportCollection.where(field, "==", value).select().get();
  await Promise.all(reports.docs.map(({ ref }) => ref.delete()));
  return reports.size;
}

/** Deletes the listing with its images and reports, bars its seller from its title, and returns it. */
export async function removeListing(productId) {
  const product = await requireProduct(parseInput(idSchema, productId));
  const { sellerBusinessId, title } = product;
  await removedListingCollection
    .doc(product.id)
    .set({ sellerBusinessId, title, removedAt: new Date() });
  await firestore.recursiveDelete(productCollection.doc(product.id));
  await deleteListingReports("productId", product.id);
  return product;
}

/** Lets the seller of the removed `productId` use its title again, and returns that title. */
export async function allowListing(productId) {
  const removal = await removedListingCollection.doc(parseInput(idSchema, productId)).get();
  if (!removal.exists) {
    throw new DomainError("product/missing", `productId ${productId} is not a removed listing`);
  }
  await removal.ref.delete();
  return removal.get("title");
}
