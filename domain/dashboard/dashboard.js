// These limits keep a three-branch dashboard within 55 document reads, whatever the backlog.
export const DASHBOARD_TRANSFER_LIMIT = 4;
export const DASHBOARD_LOW_STOCK_LIMIT = 4;
// Firestore bills a count as one read for each 1,000 matches.
export const DASHBOARD_COUNT_LIMIT = 1000;
// Today's figures start again within this time of midnight.
export const DASHBOARD_CLOCK_INTERVAL_MS = 5000;

const EXTRA_SESSION_COUNT = 3;

export function getDashboardSessionLimit(branchCount) {
  return branchCount + EXTRA_SESSION_COUNT;
}

/** Returns `3+` for a `count` of 4 from a query whose `limit` is 4. */
export function formatBoundedCount(count, limit) {
  return count < limit ? String(count) : `${limit - 1}+`;
}
