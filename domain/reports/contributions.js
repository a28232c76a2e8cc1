// A contribution is the part of a summary, `{ id, kind, branchId, period, totals, names }`, that one
// record accounts for. `names` maps the entry keys in `totals` to display names, so that a report
// needs no lookup. An activity, `{ branchId, at, totals, names }`, counts in a day and its month.
// `lookups` is `{ getTimeZone(branchId), getHoldingBranchId(order, at) }`.
import { PERIOD_FORMATS, toZonedMoment } from "../businessDate.js";
import { formatEntryKey } from "./totals.js";

function formatSummaryId(kind, branchId, period) {
  const segments = kind in PERIOD_FORMATS ? [branchId, period] : [branchId, kind, period];
  return segments.filter(Boolean).join("_");
}

/** A branch has one summary of `kind` for each `period`, or a single one without periods. */
export function createContribution(kind, { branchId, period = null, at = null, totals, names }) {
  return { id: formatSummaryId(kind, branchId, period), kind, branchId, period, at, totals, names };
}

/** Returns the contributions of `activity` to its day and its month, in the branch's zone. */
export function listPeriodContributions(activity, lookups) {
  const { branchId, at, totals } = activity;
  const time = toZonedMoment(at, lookups.getTimeZone(branchId));
  const { revenueIdr = 0 } = totals;
  return [
    createContribution("day", {
      ...activity,
      period: time.format(PERIOD_FORMATS.day),
      totals: { ...totals, minutelyRevenueIdr: { [time.format("HH:mm")]: revenueIdr } },
    }),
    createContribution("month", {
      ...activity,
      period: time.format(PERIOD_FORMATS.month),
      totals: { ...totals, dailyRevenueIdr: { [time.format("DD")]: revenueIdr } },
    }),
  ];
}

/** Like listPeriodContributions, for owners only. Cashiers read day summaries, but no month summary. */
export function listPrivateContributions(activity, lookups) {
  const [day, month] = listPeriodContributions(activity, lookups);
  return [createContribution("privateDay", day), month];
}

export function createStaffActivity(branchId, { staffId, staffName, at }, totals) {
  const key = formatEntryKey({ id: staffId });
  return { branchId, at, totals: { staff: { [key]: totals } }, names: { [key]: staffName } };
}
