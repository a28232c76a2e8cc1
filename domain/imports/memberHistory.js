// A member's history is a list of months, each `{ period, amountIdr, dueDate, paidIdr }`.
import { shiftPeriod } from "../businessDate.js";
import { sumBy } from "../collections.js";
import { getBillBalance, getEffectiveDueDate } from "../community/bill.js";
import { createDuesTerms, getDuesRunId, isRunVoided } from "../community/billingRun.js";
import { listPeriods } from "../community/duesPlan.js";
import { DomainError } from "../DomainError.js";

/** The value of a month that a sheet marks as paid without an amount. */
export const PAID_IN_FULL = "paid";

const MAX_PAST_MONTH_COUNT = 60;
const MAX_FUTURE_MONTH_COUNT = 24;

function assertHistoryPeriod(period, currentPeriod) {
  const min = shiftPeriod(currentPeriod, -MAX_PAST_MONTH_COUNT);
  const max = shiftPeriod(currentPeriod, MAX_FUTURE_MONTH_COUNT);
  if (period >= min && period <= max) return;
  throw new DomainError(
    "import/period-out-of-range",
    `period ${period} is outside ${min} to ${max}`,
    {
      pastCount: MAX_PAST_MONTH_COUNT,
      futureCount: MAX_FUTURE_MONTH_COUNT,
    },
  );
}

/** `isOwed` is false for a month that is paused, voided or still to be billed by the schedule. */
function getMonthTerms({ community, runs, currentPeriod, today, pastDuesIdr }, period) {
  const { duesPlan, issuedDuesPeriods } = community;
  const issuedRun = issuedDuesPeriods.includes(period) && runs.find((run) => run.period === period);
  const precedesPlan = period < (issuedDuesPeriods[0] ?? duesPlan.firstPeriod);
  const { amountIdr, dueDate } = issuedRun || createDuesTerms(duesPlan, period);
  return {
    period,
    amountIdr: precedesPlan ? (pastDuesIdr ?? amountIdr) : amountIdr,
    dueDate: period < currentPeriod ? dueDate : getEffectiveDueDate(dueDate, today),
    isOwed: issuedRun ? !isRunVoided(issuedRun) : precedesPlan && period <= currentPeriod,
  };
}

function listPayments({ firstPaidPeriod, currentPeriod }, { paidThroughPeriod, paidIdrByPeriod }) {
  const payments = { ...paidIdrByPeriod };
  if (paidThroughPeriod) {
    assertHistoryPeriod(paidThroughPeriod, currentPeriod);
    const lastPeriod = paidThroughPeriod > currentPeriod ? paidThroughPeriod : currentPeriod;
    for (const period of listPeriods(firstPaidPeriod, lastPeriod)) {
      payments[period] = period <= paidThroughPeriod ? PAID_IN_FULL : (payments[period] ?? 0);
    }
  }
  return Object.entries(payments).sort(([first], [second]) => first.localeCompare(second));
}

/** Returns the month from which "paid through" marks months as paid: the earliest in `records`. */
export function getFirstPaidPeriod(records, currentPeriod) {
  const minPeriod = shiftPeriod(currentPeriod, -MAX_PAST_MONTH_COUNT);
  const periods = records.map(({ paidThroughPeriod }) => paidThroughPeriod);
  return [currentPeriod, ...periods.filter((period) => period && period >= minPeriod)].sort()[0];
}

/**
 * Returns the history of a parsed `record`. What a month holds above its dues pays the oldest unpaid
 * months, and then the following ones. `context` is `{ community, runs, currentPeriod, today,
 * firstPaidPeriod, pastDuesIdr }`, where `runs` are the dues runs.
 */
export function createMemberHistory(context, record) {
  const payments = listPayments(context, record);
  if (payments.length > 0 && !context.community.duesPlan) {
    throw new DomainError("import/dues-plan-required", "community.duesPlan is null");
  }
  const months = payments.map(([period, paidIdr]) => {
    const terms = getMonthTerms(context, period);
    return { ...terms, paidIdr: paidIdr === PAID_IN_FULL ? terms.amountIdr : paidIdr };
  });

  let surplusIdr = sumBy(months, ({ amountIdr, paidIdr }) => Math.max(paidIdr - amountIdr, 0));
  const history = [];
  for (let index = 0; index < months.length || surplusIdr > 0; index += 1) {
    months[index] ??= {
      ...getMonthTerms(context, shiftPeriod(months[index - 1].period, 1)),
      paidIdr: 0,
    };
    const { isOwed, ...month } = months[index];
    const paidIdr = Math.min(month.paidIdr + surplusIdr, month.amountIdr);
    surplusIdr -= Math.max(paidIdr - month.paidIdr, 0);
    if (!isOwed && paidIdr === 0) continue;
    assertHistoryPeriod(month.period, context.currentPeriod);
    history.push({ ...month, paidIdr });
  }
  return history;
}

/**
 * Returns the months of `history` that `account` lacks. A month that already has a bill is missing
 * only when more was paid than that bill shows, and `settledIdr` is then the difference.
 */
export function listMissingMonths(account, history) {
  return history.flatMap((month) => {
    const bill = account.duesByPeriod[month.period];
    if (!bill) return [month];
    const settledIdr = Math.min(month.paidIdr - bill.paidIdr, getBillBalance(bill));
    return settledIdr > 0 ? [{ ...month, settledIdr }] : [];
  });
}

/** Separates the months that get a new bill from those that settle a stored one. */
export function splitHistory(history) {
  return {
    newMonths: history.filter(({ settledIdr }) => !settledIdr),
    settledMonths: history.filter(({ settledIdr }) => settledIdr),
  };
}

export function toRunTerms({ period, amountIdr, dueDate }) {
  return { id: getDuesRunId(period), kind: "dues", title: null, period, amountIdr, dueDate };
}

export function summarizeMemberHistory(history) {
  const { newMonths, settledMonths } = splitHistory(history);
  return {
    paidIdr:
      sumBy(newMonths, ({ paidIdr }) => paidIdr) +
      sumBy(settledMonths, ({ settledIdr }) => settledIdr),
    arrearsIdr: sumBy(
      newMonths,
      ({ amountIdr, paidIdr, creditedIdr = 0 }) => amountIdr - paidIdr - creditedIdr,
    ),
  };
}
