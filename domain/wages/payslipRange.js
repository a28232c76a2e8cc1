import { getBusinessDate, getEnclosingPeriod, shiftPeriod } from "../businessDate.js";
import { findUncoveredRange, getMonthRange, hasOverlap, includesDate } from "../dateRange.js";
import { DomainError } from "../DomainError.js";

const MAX_DAY_COUNT = 62;

/** A month can be paid before it ends. Its remaining work then goes to the next payslip. */
function getLastPayableDate(today) {
  return getMonthRange(getEnclosingPeriod(today, "month")).lastDate;
}

export function assertPayableRange(range, { account, today }) {
  const { firstDate, lastDate } = range;
  const description = `range ${firstDate} to ${lastDate}`;
  if (lastDate < firstDate) {
    throw new DomainError("wages/reversed-range", `${description} ends before it starts`);
  }
  if (firstDate > today || lastDate > getLastPayableDate(today)) {
    throw new DomainError("wages/future-range", `${description} is in the future on ${today}`);
  }
  if (lastDate >= shiftPeriod(firstDate, MAX_DAY_COUNT)) {
    throw new DomainError("wages/long-range", `${description} exceeds ${MAX_DAY_COUNT} days`, {
      maxDayCount: MAX_DAY_COUNT,
    });
  }
  const period = account.periods.find((candidate) => hasOverlap(candidate, range));
  if (period) {
    throw new DomainError("wages/overlap", `${description} overlaps payslip ${period.payslipId}`, {
      firstDate: period.firstDate,
      lastDate: period.lastDate,
    });
  }
}

/** Returns the whole days between each deactivation and its reactivation. Both of those days are paid. */
export function listInactiveRanges({ inactivePeriods }, timeZone) {
  return inactivePeriods
    .map(({ deactivatedAt, reactivatedAt }) => ({
      firstDate: shiftPeriod(getBusinessDate(deactivatedAt, timeZone), 1),
      lastDate: shiftPeriod(getBusinessDate(reactivatedAt, timeZone), -1),
    }))
    .filter(({ firstDate, lastDate }) => firstDate <= lastDate);
}

function hasMonthlyBase({ base }) {
  return base.kind === "monthly" && base.amountIdr > 0;
}

function getDefaultFirstDate(month, { account, joinDate }) {
  // Weekly pay continues across the end of a month.
  const lastPaidDate = account.periods
    .map(({ lastDate }) => lastDate)
    .filter((date) => date.startsWith(shiftPeriod(month, -1)))
    .sort()
    .at(-1);
  if (lastPaidDate) return shiftPeriod(lastPaidDate, 1);

  const { firstDate } = getMonthRange(month);
  return hasMonthlyBase(account) && joinDate > firstDate ? joinDate : firstDate;
}

/**
 * Returns the first unpaid dates of `month` up to `today`, or null. With a monthly base they end on
 * `leaveDate`. Once that is paid, the later dates remain available for corrections.
 */
export function findDefaultRange(month, context) {
  const { account, today, leaveDate } = context;
  const { lastDate } = getMonthRange(month);
  const range = {
    firstDate: getDefaultFirstDate(month, context),
    lastDate: lastDate < today ? lastDate : today,
  };
  const unpaidRange = findUncoveredRange(range, account.periods);
  if (!unpaidRange || !leaveDate || !hasMonthlyBase(account)) return unpaidRange;
  return includesDate(unpaidRange, leaveDate)
    ? { ...unpaidRange, lastDate: leaveDate }
    : unpaidRange;
}

/**
 * Returns the first unpaid dates between the earliest payslip and `range`, outside `inactiveRanges`,
 * or null. It looks back only MAX_DAY_COUNT days, because an unpaid leave never gets a payslip.
 */
export function findSkippedRange(range, { periods }, inactiveRanges) {
  const [firstPaidDate] = periods.map((period) => period.firstDate).sort();
  if (!firstPaidDate) return null;
  const earliestDate = shiftPeriod(range.firstDate, -MAX_DAY_COUNT);
  const firstDate = firstPaidDate > earliestDate ? firstPaidDate : earliestDate;
  return findUncoveredRange({ firstDate, lastDate: shiftPeriod(range.firstDate, -1) }, [
    ...periods,
    ...inactiveRanges,
  ]);
}
