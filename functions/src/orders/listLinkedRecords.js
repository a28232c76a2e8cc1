import { splitIntoChunks } from "../../../domain/collections.js";
import { ORDER_LINKED_COLLECTIONS } from "../../../domain/customers/customerCopies.js";

// Firestore's limit for an "in" filter.
const MAX_FILTER_VALUE_COUNT = 30;

/** Returns the records of `orderIds` that copy their customer, by collection name. */
export async function listLinkedRecords(list, orderIds) {
  async function listCollectionEntry(collectionName) {
    const pages = await Promise.all(
      splitIntoChunks(orderIds, MAX_FILTER_VALUE_COUNT).map((ids) =>
        list(collectionName, (collection) => collection.where("orderId", "in", ids)),
      ),
    );
    return [collectionName, pages.flat()];
  }

  return Object.fromEntries(await Promise.all(ORDER_LINKED_COLLECTIONS.map(listCollectionEntry)));
}
