import { DomainError } from "../../domain/DomainError.js";
import { getBusinessDocument } from "../references.js";

export function getStockedPurchaseReference(client, purchaseId) {
  return getBusinessDocument(client, "stockedPurchases", purchaseId);
}

/** Records that the purchase entered the stock. `savedRecord` is its earlier record, or null. */
export function writeStockedPurchase(client, transaction, { purchaseId, savedRecord, ...fields }) {
  if (savedRecord) {
    throw new DomainError(
      "purchase/already-stocked",
      `purchaseId ${purchaseId} is in item ${savedRecord.itemId}`,
    );
  }
  transaction.set(getStockedPurchaseReference(client, purchaseId), fields);
}
