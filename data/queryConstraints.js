import { where } from "firebase/firestore";
import { getPeriodRange } from "../domain/businessDate.js";

/** Returns no constraint for a null `value`, such as the `branchId` of all branches. */
export function whereEqualUnlessNull(field, value) {
  return value === null ? [] : [where(field, "==", value)];
}

/** Limits the timestamp `field` to `period` in `timeZone`. */
export function whereInPeriod(field, period, timeZone) {
  const { start, end } = getPeriodRange(period, timeZone);
  return [where(field, ">=", start), where(field, "<", end)];
}

/** Returns no constraint for a blank `searchToken`. */
export function whereSearchToken(searchToken) {
  return searchToken ? [where("searchTokens", "array-contains", searchToken)] : [];
}
