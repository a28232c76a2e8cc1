import { orderBy, query, where } from "firebase/firestore";
import { whereEqualUnlessNull, whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

/** A null `branchId` or `staffId` matches all. */
function queryFilteredEvents(client, { branchId, staffId, groups }, ...constraints) {
  return query(
    getBusinessCollection(client, "auditEvents"),
    ...whereEqualUnlessNull("branchId", branchId),
    ...whereEqualUnlessNull("staffId", staffId),
    where("group", "in", groups),
    ...constraints,
    orderBy("at", "desc"),
  );
}

export function queryAuditEvents(client, { period, timeZone, ...filter }) {
  return queryFilteredEvents(client, filter, ...whereInPeriod("at", period, timeZone));
}

export function queryUnreviewedEvents(client, filter) {
  return queryFilteredEvents(
    client,
    filter,
    where("isReviewed", "==", false),
    orderBy("isMoney", "desc"),
  );
}

export function markAuditEvents(client, { auditEventIds, isReviewed }) {
  return runSave(client, {}, (transaction) => {
    for (const id of auditEventIds) {
      transaction.update(getBusinessDocument(client, "auditEvents", id), { isReviewed });
    }
  });
}
