import { limit, orderBy, query, where } from "firebase/firestore";
import { whereEqualUnlessNull, whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

// Each staff member has at most one open session.
const MAX_OPEN_SESSION_COUNT = 500;
const MAX_CORRECTION_COUNT = 200;

export function queryOpenCashSessions(client, { branchId }) {
  return query(
    getBusinessCollection(client, "cashSessions"),
    ...whereEqualUnlessNull("branchId", branchId),
    where("status", "==", "open"),
    limit(MAX_OPEN_SESSION_COUNT),
  );
}

export function queryStaffCashSession(client, { staffId }) {
  return query(
    getBusinessCollection(client, "cashSessions"),
    where("staffId", "==", staffId),
    where("status", "==", "open"),
    limit(1),
  );
}

function queryByOpeningTime(client, collection, { branchId, period, timeZone }) {
  return query(
    getBusinessCollection(client, collection),
    ...whereEqualUnlessNull("branchId", branchId),
    ...whereInPeriod("openedAt", period, timeZone),
    orderBy("openedAt", "desc"),
  );
}

export function queryCashSessionHistory(client, filter) {
  return queryByOpeningTime(client, "cashSessions", filter);
}

export function queryCashCorrections(client, filter) {
  return query(queryByOpeningTime(client, "cashCorrections", filter), limit(MAX_CORRECTION_COUNT));
}

export function getCashCorrectionReference(client, sessionId) {
  return getBusinessDocument(client, "cashCorrections", sessionId);
}

export function querySessionPayments(client, { sessionId }) {
  return query(
    getBusinessCollection(client, "payments"),
    where("sessionId", "==", sessionId),
    orderBy("createdAt", "desc"),
  );
}

// The read rule needs `branchId` for the branch's cashiers, and `staffId` for a reassigned author.
function whereInSession({ sessionId, branchId, staffId }) {
  return [
    where("sessionId", "==", sessionId),
    where("branchId", "==", branchId),
    where("staffId", "==", staffId),
  ];
}

export function querySessionExpenses(client, sessionKeys) {
  return query(
    getBusinessCollection(client, "expenses"),
    ...whereInSession(sessionKeys),
    where("isPrivate", "==", false),
    orderBy("date", "desc"),
  );
}

export function querySessionMovements(client, sessionKeys) {
  return query(
    getBusinessCollection(client, "cashMovements"),
    ...whereInSession(sessionKeys),
    orderBy("createdAt", "desc"),
  );
}

/** Selects the records of `collection` that were voided or added after the session closed. */
export function queryLaterCorrections(client, { collection, sessionId, branchId, staffId }) {
  const sessionConstraints = whereInSession({ sessionId, branchId, staffId });
  const readRuleConstraints = {
    payments: [],
    expenses: [...sessionConstraints, where("isPrivate", "==", false)],
    cashDrops: sessionConstraints,
  };
  return query(
    getBusinessCollection(client, collection),
    ...readRuleConstraints[collection],
    where("correctedSessionId", "==", sessionId),
    limit(MAX_CORRECTION_COUNT),
  );
}

/** Returns null without `sessionId`, which `runSave` reads as a missing record. */
export function getCashSessionReference(client, sessionId) {
  return sessionId ? getBusinessDocument(client, "cashSessions", sessionId) : null;
}
