import { orderBy, query } from "firebase/firestore";
import { whereEqualUnlessNull, whereInPeriod } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

export function queryAuditEvents(client, { branchId, period, timeZone }) {
  return query(
    getBusinessCollection(client, "auditEvents"),
    ...whereEqualUnlessNull("branchId", branchId),
    ...whereInPeriod("at", period, timeZone),
    orderBy("at", "desc"),
  );
}
