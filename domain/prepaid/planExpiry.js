import { expireQuantity, isExpired } from "./customerPackage.js";
import { isBeingMerged, planLedgerEntries } from "./ledger.js";

/** Records each expiry up to `at`. `records` is `{ business, customer, customerPackages }`. */
export function planExpiry(records, at) {
  // The next run finds the packages again.
  if (isBeingMerged(records.customer)) return { writes: [] };
  const changes = records.customerPackages
    .filter((customerPackage) => customerPackage.remainingQty > 0 && isExpired(customerPackage, at))
    .map((customerPackage) => ({
      id: `${customerPackage.id}-expiry-${at.getTime()}`,
      kind: "expiry",
      branchId: customerPackage.branchId,
      customerPackage: expireQuantity(customerPackage, customerPackage.remainingQty),
    }));
  return planLedgerEntries({ ...records, staff: null }, changes, at);
}
