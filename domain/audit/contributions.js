import { getBusinessMonth } from "../businessDate.js";
import { createContribution, createStaffActivity } from "../reports/contributions.js";

function getShortage(differenceIdr) {
  return Math.max(-differenceIdr, 0);
}

// An overage offsets only `previousIdr`, the earlier difference of its own record. Elsewhere it can
// be a payment that was never recorded.
function getStaffTotals({ group, amountIdr, previousIdr = 0 }) {
  if (amountIdr === null) return {};
  if (group === "difference") {
    return { shortageIdr: getShortage(previousIdr + amountIdr) - getShortage(previousIdr) };
  }
  if (group === "reversal") return { reversalIdr: amountIdr };
  return group === "discount" ? { discountIdr: amountIdr } : {};
}

export function listAuditContributions(auditEvent, lookups) {
  const { branchId, at, countedAt = at, isReviewed } = auditEvent;
  const period = getBusinessMonth(countedAt, lookups.getTimeZone(branchId));
  const activity = createStaffActivity(branchId, auditEvent, getStaffTotals(auditEvent));
  return [
    createContribution("auditMonth", { ...activity, period }),
    createContribution("unreviewedCounts", {
      branchId,
      totals: { eventCount: isReviewed ? 0 : 1 },
    }),
  ];
}
