import { limit, orderBy, query, where } from "firebase/firestore";
import { whereEqualUnlessNull, whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

const MAX_REMAINDER_COUNT = 20;

export function getCashDropReference(client, dropId) {
  return getBusinessDocument(client, "cashDrops", dropId);
}

function queryBranchDrops(client, branchId, ...constraints) {
  return query(
    getBusinessCollection(client, "cashDrops"),
    ...whereEqualUnlessNull("branchId", branchId),
    ...constraints,
    orderBy("createdAt", "desc"),
  );
}

export function queryCashDrops(client, { branchId, period, timeZone }) {
  return queryBranchDrops(client, branchId, ...whereInPeriod("createdAt", period, timeZone));
}

export function queryPendingDrops(client, { branchId, maxCount }) {
  return queryBranchDrops(client, branchId, where("status", "==", "pending"), limit(maxCount));
}

/** A remainder has the id of the session that left it. Returns null without `remainderId`. */
export function getRemainderReference(client, remainderId) {
  return remainderId ? getBusinessDocument(client, "cashRemainders", remainderId) : null;
}

export function queryCashRemainders(client, { branchId }) {
  return query(
    getBusinessCollection(client, "cashRemainders"),
    where("branchId", "==", branchId),
    orderBy("leftAt", "desc"),
    limit(MAX_REMAINDER_COUNT),
  );
}
