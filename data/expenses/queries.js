import { orderBy, query, where } from "firebase/firestore";
import { getPeriodRange } from "../../domain/businessDate.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

export function getExpenseReference(client, expenseId) {
  return getBusinessDocument(client, "expenses", expenseId);
}

/** Matches the expenses that are within `period` in at least one of `timeZones`. */
export function queryExpenses(client, { branchId, period, timeZones }) {
  const ranges = timeZones.map((timeZone) => getPeriodRange(period, timeZone));
  return query(
    getBusinessCollection(client, "expenses"),
    ...whereEqualUnlessNull("branchId", branchId),
    ...(client.staff.role === "owner" ? [] : [where("isPrivate", "==", false)]),
    where("date", ">=", new Date(Math.min(...ranges.map(({ start }) => start)))),
    where("date", "<", new Date(Math.max(...ranges.map(({ end }) => end)))),
    orderBy("date", "desc"),
  );
}
