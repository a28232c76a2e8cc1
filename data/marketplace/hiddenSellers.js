import { limit, orderBy, query, serverTimestamp } from "firebase/firestore";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

const MAX_HIDDEN_SELLER_COUNT = 200;

export function queryHiddenSellers(client) {
  return query(
    getBusinessCollection(client, "hiddenSellers"),
    orderBy("hiddenAt", "desc"),
    limit(MAX_HIDDEN_SELLER_COUNT),
  );
}

export function hideSeller(client, { sellerBusinessId, sellerName }) {
  return runSave(client, {}, (transaction) => {
    const reference = getBusinessDocument(client, "hiddenSellers", sellerBusinessId);
    transaction.set(reference, { sellerName, hiddenAt: serverTimestamp() });
  });
}

export function unhideSeller(client, sellerBusinessId) {
  return runSave(client, {}, (transaction) => {
    transaction.delete(getBusinessDocument(client, "hiddenSellers", sellerBusinessId));
  });
}
