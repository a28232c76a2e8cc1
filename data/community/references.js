import { collection, doc } from "firebase/firestore";
import { CASH_BOOK_ID } from "../../domain/community/cashBook.js";
import { OVERVIEW_ID } from "../../domain/community/overview.js";

export function getCommunityReference(client, { communityId }) {
  return doc(client.firestore, "communities", communityId);
}

export function getCommunityCollection(client, communityId, collectionName) {
  return collection(getCommunityReference(client, { communityId }), collectionName);
}

export function getRecordReference(client, { communityId, collectionName, id }) {
  return doc(getCommunityCollection(client, communityId, collectionName), id);
}

export function getOverviewReference(client, { communityId }) {
  return getRecordReference(client, { communityId, collectionName: "overviews", id: OVERVIEW_ID });
}

export function getCashBookReference(client, { communityId }) {
  return getRecordReference(client, { communityId, collectionName: "cashBook", id: CASH_BOOK_ID });
}
