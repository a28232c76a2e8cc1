// These limits keep a three-branch dashboard within 30 document reads, whatever the backlog.
export const DASHBOARD_TRANSFER_LIMIT = 4;
export const DASHBOARD_LOW_STOCK_LIMIT = 6;
// Firestore bills a count as one read for each 1,000 matches.
export const DASHBOARD_COUNT_LIMIT = 1000;

const EXTRA_SESSION_COUNT = 3;

export function getDashboardSessionLimit(branchCount) {
  return branchCount + EXTRA_SESSION_COUNT;
}

/** Returns `3+` for a `count` of 4 from a query whose `limit` is 4. */
export function formatBoundedCount(count, limit) {
  return count < limit ? String(count) : `${limit - 1}+`;
}
