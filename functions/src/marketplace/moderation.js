import { idSchema, parseInput } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "../shared/firebase.js";
import { listingReportCollection, productCollection } from "./collections.js";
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

/** Deletes the listing with all of its images and reports, and returns it. */
export async function removeListing(productId) {
  const product = await requireProduct(parseInput(idSchema, productId));
  await firestore.recursiveDelete(productCollection.doc(product.id));
  await deleteListingReports("productId", product.id);
  return product;
}
