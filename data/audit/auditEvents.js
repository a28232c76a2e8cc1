import { orderBy, query, where } from "firebase/firestore";
import { shiftPeriod } from "../../domain/businessDate.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";

export function queryAuditEvents(client, { branchId, period }) {
  return query(
    getBusinessCollection(client, "auditEvents"),
    ...whereEqualUnlessNull("branchId", branchId),
    where("businessDate", ">=", period),
    where("businessDate", "<", shiftPeriod(period, 1)),
    orderBy("businessDate", "desc"),
    orderBy("at", "desc"),
  );
}
