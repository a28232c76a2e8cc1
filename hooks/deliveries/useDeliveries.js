import { useMemo } from "react";
import {
  getDeliveryReference,
  queryBranchDeliveries,
  queryHeldCash,
  queryLatestFailedDeliveries,
  queryOrderDeliveries,
  queryOwnAttemptedDeliveries,
  queryOwnHeldCash,
  queryOwnOpenDeliveries,
} from "../../data/deliveries/queries.js";
import { getBusinessDate, getPeriodRange } from "../../domain/businessDate.js";
import { listDriverAttempts } from "../../domain/deliveries/attempts.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useNow } from "../useNow.js";
import { useHasRole, useSession } from "../useSession.js";

export function useDelivery(deliveryId) {
  return useLiveDocument("delivery", getDeliveryReference, deliveryId);
}

export function useOrderDeliveries(orderId) {
  return useLiveQuery("orderDeliveries", queryOrderDeliveries, orderId);
}

export function useBranchDeliveries({ branchId, isOpen }) {
  return usePaginatedQuery("branchDeliveries", queryBranchDeliveries, { branchId, isOpen });
}

export function useOwnOpenDeliveries() {
  return useLiveQuery("ownOpenDeliveries", queryOwnOpenDeliveries);
}

export function useOwnOpenDeliveryCount() {
  return useOwnOpenDeliveries().data?.length ?? 0;
}

export function useLatestFailedDeliveries() {
  const { selectedBranchId: branchId } = useSession();
  const params = useHasRole(CASHIER_ROLES) ? { branchId } : null;
  return useLiveQuery("latestFailedDeliveries", queryLatestFailedDeliveries, params);
}

/** The selected branch's deliveries whose driver holds cash. Disabled for roles that cannot read them. */
export function useHeldCash(maxCount) {
  const { selectedBranchId: branchId } = useSession();
  const params = useHasRole(CASHIER_ROLES) ? { branchId, maxCount } : null;
  return useLiveQuery("heldCash", queryHeldCash, params);
}

export function useOwnHeldCash() {
  return useLiveQuery("ownHeldCash", queryOwnHeldCash);
}

/** `data` holds the driver's attempts that ended today, as `listDriverAttempts` returns them. */
export function useOwnAttemptsToday() {
  const { staff, activeBranch } = useSession();
  const { timeZone } = activeBranch;
  const date = getBusinessDate(useNow(), timeZone);
  const result = useLiveQuery("ownAttempts", queryOwnAttemptedDeliveries, { date, timeZone });
  const data = useMemo(
    () =>
      result.data &&
      listDriverAttempts(result.data, staff.id, getPeriodRange(date, timeZone).start),
    [result.data, staff.id, date, timeZone],
  );
  return { ...result, data };
}
