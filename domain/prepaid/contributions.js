import { toHundredths } from "../quantity.js";
import { createContribution, listPeriodContributions } from "../reports/contributions.js";
import { getOriginalKind } from "./entry.js";

// A reversal counts against what it reverses. An extension restores a quantity that had expired.
const REPORTED_KINDS = { return: "use", extension: "expiry" };

function getBalanceTotals({ depositDeltaIdr, bonusDeltaIdr, packageChange }) {
  if (!packageChange) return { depositIdr: depositDeltaIdr, bonusIdr: bonusDeltaIdr };
  const { unit, qtyDelta, valueDeltaIdr } = packageChange;
  return { packageValueIdr: valueDeltaIdr, qtyHundredths: { [unit]: toHundredths(qtyDelta) } };
}

/**
 * The "prepaid" summaries hold what the business owes. Balances hold across branches, so only the
 * sum of all branches has a meaning. Revenue comes from the entry's payments.
 */
export function listPrepaidContributions(entry, lookups) {
  const { branchId, amountIdr, createdAt: at } = entry;
  const kind = getOriginalKind(entry);
  const balanceTotals = getBalanceTotals(entry);
  const totals = {
    salesIdr: kind === "packageSale" ? amountIdr : 0,
    prepaid: { [REPORTED_KINDS[kind] ?? kind]: balanceTotals },
  };
  return [
    ...listPeriodContributions({ branchId, at, totals }, lookups),
    createContribution("prepaid", { branchId, totals: balanceTotals }),
  ];
}
