// A file's prepaid months and a member's stored credit record the same money. The credit can be
// spent on another bill before the file is imported again, so an import's entry keeps
// `coveredIdrByPeriod`: for each month that it counted as credit, that credit plus what was paid.
import { sumBy } from "../collections.js";

function getMissingIdr({ paidIdr, settledIdr }) {
  return settledIdr ?? paidIdr;
}

function getStoredPaidIdr(account, period) {
  return account.duesByPeriod[period]?.paidIdr ?? 0;
}

/** Includes what the entry itself paid. A skipped entry has no `balances`, and a creation no credit. */
function getCoveredIdr({ coveredIdrByPeriod = {}, balances = [] }, period) {
  if (!coveredIdrByPeriod[period]) return 0;
  const months = balances.filter((month) => month.period === period);
  return coveredIdrByPeriod[period] + sumBy(months, getMissingIdr);
}

/** Returns the credit that `entries` counted for `month`, and that its bill has not received. */
function getEarlierCreditIdr(month, { account, entries }) {
  const coveredIdr = Math.max(0, ...entries.map((entry) => getCoveredIdr(entry, month.period)));
  const creditIdr = Math.max(coveredIdr - getStoredPaidIdr(account, month.period), 0);
  return Math.min(creditIdr, getMissingIdr(month));
}

function creditMonth(month, creditedIdr) {
  if (creditedIdr === 0) return [month];
  if (creditedIdr === getMissingIdr(month)) return [];
  const settlement = month.settledIdr && { settledIdr: month.settledIdr - creditedIdr };
  return [{ ...month, ...settlement, paidIdr: month.paidIdr - creditedIdr, creditedIdr }];
}

/**
 * Returns `{ months, coveredIdrByPeriod }`. `months` omits each of `missingMonths` that credit covers,
 * and a partly covered one holds that part as `creditedIdr`. What the member's earlier `entries`
 * counted comes first. Any further credit goes to the latest months, so that a new bill takes no
 * credit that an omitted month needs.
 */
export function subtractStoredCredit(missingMonths, { account, entries, currentPeriod }) {
  const getEarlierIdr = (month) => getEarlierCreditIdr(month, { account, entries });
  const months = [];
  const coveredIdrByPeriod = {};
  let unusedIdr = Math.max(account.creditIdr - sumBy(missingMonths, getEarlierIdr), 0);
  for (const month of [...missingMonths].reverse()) {
    const { period } = month;
    const earlierIdr = getEarlierIdr(month);
    const availableIdr = earlierIdr + (period >= currentPeriod ? unusedIdr : 0);
    const creditedIdr = Math.min(availableIdr, getMissingIdr(month));
    unusedIdr -= creditedIdr - earlierIdr;
    months.unshift(...creditMonth(month, creditedIdr));
    if (creditedIdr > 0) {
      coveredIdrByPeriod[period] = getStoredPaidIdr(account, period) + creditedIdr;
    }
  }
  return { months, coveredIdrByPeriod };
}
