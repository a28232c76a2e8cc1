import { sumBy } from "../collections.js";
import { listEntries } from "../reports/entries.js";

const ZERO_TOTALS = { shortageIdr: 0, reversalIdr: 0, discountIdr: 0 };

/** Returns each staff member's totals in the `auditMonth` `summaries`, largest `totalIdr` first. */
export function listStaffAuditTotals(summaries) {
  return listEntries(summaries, "staff", ZERO_TOTALS)
    .map((row) => ({ ...row, totalIdr: sumBy(Object.keys(ZERO_TOTALS), (field) => row[field]) }))
    .filter(({ totalIdr }) => totalIdr > 0)
    .sort((first, second) => second.totalIdr - first.totalIdr);
}
