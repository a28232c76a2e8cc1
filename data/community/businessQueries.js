// Queries over all the communities of the client's business.
import { collectionGroup, limit, orderBy, query, where } from "firebase/firestore";
import { MAX_MEMBERSHIP_COUNT } from "../../domain/community/community.js";
import { getBusinessCollection } from "../references.js";

const NEWEST_BILL_COUNT = 2;

export function queryMemberships(client) {
  return query(
    getBusinessCollection(client, "memberships"),
    orderBy("joinedAt", "desc"),
    limit(MAX_MEMBERSHIP_COUNT),
  );
}

export function queryAdminOverviews(client) {
  return query(
    collectionGroup(client.firestore, "overviews"),
    where("adminBusinessIds", "array-contains", client.businessId),
    orderBy("communityId"),
    limit(MAX_MEMBERSHIP_COUNT),
  );
}

export function queryOwnAccountsWithBalance(client) {
  return query(
    collectionGroup(client.firestore, "memberAccounts"),
    where("businessId", "==", client.businessId),
    where("balanceIdr", ">", 0),
    limit(MAX_MEMBERSHIP_COUNT),
  );
}

export function queryOwnNewestBills(client) {
  return query(
    collectionGroup(client.firestore, "bills"),
    where("businessId", "==", client.businessId),
    orderBy("createdAt", "desc"),
    limit(NEWEST_BILL_COUNT),
  );
}
