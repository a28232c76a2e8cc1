import { listAuditContributions } from "../audit/contributions.js";
import { listExpenseContributions } from "../expenses/contributions.js";
import { listOrderContributions } from "../orders/contributions.js";
import { listPaymentContributions } from "../payments/contributions.js";
import { listPrepaidContributions } from "../prepaid/contributions.js";

/** For each collection that summaries count, `(record, lookups) => contributions`. */
const SUMMARY_SOURCES = {
  auditEvents: listAuditContributions,
  expenses: listExpenseContributions,
  orders: listOrderContributions,
  payments: listPaymentContributions,
  prepaidLedger: listPrepaidContributions,
};

/** The collections from which `calculateSummaries` computes a business's summaries. */
export const SUMMARIZED_COLLECTIONS = ["branches", "transfers", ...Object.keys(SUMMARY_SOURCES)];

/** Returns the contributions of `records` in time order, so that an entry has its latest name. */
export function listContributions(records, lookups) {
  return Object.entries(SUMMARY_SOURCES)
    .flatMap(([collection, listRecordContributions]) =>
      (records[collection] ?? []).flatMap((record) => listRecordContributions(record, lookups)),
    )
    .sort((first, second) => first.at - second.at);
}
