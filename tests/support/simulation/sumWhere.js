import { sumBy } from "../../../domain/collections.js";

/** Sums `field` over the records that have every value in `filter`. */
export function sumWhere(records, field, filter) {
  const conditions = Object.entries(filter);
  const isMatch = (record) => conditions.every(([key, value]) => record[key] === value);
  return sumBy(records.filter(isMatch), (record) => record[field]);
}
