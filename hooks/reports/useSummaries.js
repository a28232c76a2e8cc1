// A null `branchId` sums all branches.
import {
  listOwnerSummaryKinds,
  queryPeriodSummaries,
  queryReceivableTotals,
  queryStatusCounts,
} from "../../data/reports/summaries.js";
import { OPEN_STATUSES } from "../../domain/orders/orderStatus.js";
import { sumTotals } from "../../domain/reports/totals.js";
import { CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import { PINNED, useLiveQuery } from "../useLiveData.js";
import { useHasRole } from "../useSession.js";

const ZERO_STATUS_COUNTS = Object.fromEntries(OPEN_STATUSES.map((status) => [status, 0]));

function sumResult(result, defaults) {
  const data = result.data && {
    ...defaults,
    ...sumTotals(result.data.map(({ totals }) => totals)),
  };
  return { ...result, data };
}

/** `data` is the number of orders in each of OPEN_STATUSES. */
export function useStatusCounts(branchId) {
  const result = useLiveQuery("statusCounts", queryStatusCounts, { branchId }, PINNED);
  return sumResult(result, ZERO_STATUS_COUNTS);
}

/** `data` is `{ balanceIdr, orderCount }`. Disabled for roles that cannot read money. */
export function useReceivableTotals(branchId) {
  const params = useHasRole(CASHIER_ROLES) ? { branchId } : null;
  const result = useLiveQuery("receivableTotals", queryReceivableTotals, params, PINNED);
  return sumResult(result, { balanceIdr: 0, orderCount: 0 });
}

/** `data` is `{ expensesIdr, categoriesIdr }` for `period`, without voided expenses. */
export function useExpenseTotals({ branchId, period }) {
  const kinds = useHasRole(OWNER_ROLES) ? listOwnerSummaryKinds(period) : ["day"];
  const params = { kinds, branchId, firstPeriod: period, lastPeriod: period };
  const result = useLiveQuery("periodSummaries", queryPeriodSummaries, params);
  return sumResult(result, { expensesIdr: 0, categoriesIdr: {} });
}
