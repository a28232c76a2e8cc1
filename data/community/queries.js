// Queries within one community. The caller paginates those without a limit.
import { limit, orderBy, query, where } from "firebase/firestore";
import { getCommunityCollection } from "./references.js";

const HOME_LIST_LIMITS = { arrears: 5, proofs: 3, bills: 5, announcements: 2 };
const HISTORY_ORDER_FIELDS = {
  bills: "dueDate",
  payments: "createdAt",
  paymentProofs: "createdAt",
};

const BY_NAME = orderBy("sortName");
const NEWEST_FIRST = orderBy("createdAt", "desc");
const IS_ACTIVE = where("status", "==", "active");

const ACCOUNT_FILTERS = {
  active: () => [IS_ACTIVE, BY_NAME],
  open: () => [where("isOpen", "==", true), BY_NAME],
  admitted: () => [where("status", "in", ["active", "left", "removed"]), BY_NAME],
  pending: () => [where("status", "==", "pending"), BY_NAME],
  former: () => [where("status", "in", ["left", "removed"]), BY_NAME],
  settled: ({ minSettledPeriod }) => [
    IS_ACTIVE,
    where("balanceIdr", "==", 0),
    where("lastDuesPeriod", ">=", minSettledPeriod),
    orderBy("lastDuesPeriod"),
    BY_NAME,
  ],
  arrears: ({ today }) => [where("oldestDueDate", "<", today), orderBy("oldestDueDate"), BY_NAME],
};

const BILL_FILTERS = {
  all: [],
  paid: [where("status", "==", "paid")],
  unpaid: [where("status", "==", "unpaid"), where("isVoided", "==", false)],
};

function buildQuery(client, collectionName, { communityId, searchToken }, constraints) {
  return query(
    getCommunityCollection(client, communityId, collectionName),
    ...(searchToken ? [where("searchTokens", "array-contains", searchToken)] : []),
    ...constraints,
  );
}

export function queryDirectory(client, params) {
  return buildQuery(client, "members", params, [IS_ACTIVE, BY_NAME]);
}

export function queryAdmins(client, params) {
  return buildQuery(client, "members", params, [
    IS_ACTIVE,
    where("businessId", "in", params.businessIds),
    limit(params.businessIds.length),
  ]);
}

/** `params.filter` is a key of ACCOUNT_FILTERS. "open" and "arrears" include former members. */
export function queryAccounts(client, params) {
  return buildQuery(client, "memberAccounts", params, ACCOUNT_FILTERS[params.filter](params));
}

export function queryOldestArrears(client, params) {
  const arrearsQuery = queryAccounts(client, { ...params, filter: "arrears" });
  return query(arrearsQuery, limit(HOME_LIST_LIMITS.arrears));
}

export function queryBillingRuns(client, params) {
  return buildQuery(client, "billingRuns", params, [NEWEST_FIRST]);
}

/** `params.filter` is a key of BILL_FILTERS. */
export function queryRunBills(client, params) {
  return buildQuery(client, "bills", params, [
    where("runId", "==", params.runId),
    ...BILL_FILTERS[params.filter],
    orderBy("memberName"),
  ]);
}

/** `collectionName` is a key of HISTORY_ORDER_FIELDS. */
export function queryMemberHistory(client, { collectionName, ...params }) {
  return buildQuery(client, collectionName, params, [
    where("memberId", "==", params.memberId),
    orderBy(HISTORY_ORDER_FIELDS[collectionName], "desc"),
  ]);
}

export function queryLatestBills(client, params) {
  const billQuery = queryMemberHistory(client, { ...params, collectionName: "bills" });
  return query(billQuery, limit(HOME_LIST_LIMITS.bills));
}

export function queryLatestProof(client, params) {
  return buildQuery(client, "paymentProofs", params, [
    where("memberId", "==", params.memberId),
    orderBy("updatedAt", "desc"),
    limit(1),
  ]);
}

export function queryPeriodPayments(client, params) {
  return buildQuery(client, "payments", params, [
    where("period", "==", params.period),
    NEWEST_FIRST,
  ]);
}

export function queryPendingProofs(client, params) {
  return buildQuery(client, "paymentProofs", params, [
    where("status", "==", "pending"),
    orderBy("createdAt"),
  ]);
}

export function queryOldestPendingProofs(client, params) {
  return query(queryPendingProofs(client, params), limit(HOME_LIST_LIMITS.proofs));
}

export function queryCashEntries(client, params) {
  return buildQuery(client, "cashEntries", params, [
    where("period", "==", params.period),
    orderBy("date", "desc"),
    NEWEST_FIRST,
  ]);
}

export function queryAnnouncements(client, params) {
  return buildQuery(client, "announcements", params, [orderBy("isPinned", "desc"), NEWEST_FIRST]);
}

export function queryTopAnnouncements(client, params) {
  return query(queryAnnouncements(client, params), limit(HOME_LIST_LIMITS.announcements));
}

export function queryMeetingResponses(client, params) {
  return buildQuery(client, "meetingResponses", params, [
    where("announcementId", "==", params.announcementId),
    where("isAttending", "==", params.isAttending),
    orderBy("memberName"),
  ]);
}
