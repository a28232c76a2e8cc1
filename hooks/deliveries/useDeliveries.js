import {
  getDeliveryReference,
  queryBranchDeliveries,
  queryOrderDeliveries,
  queryOwnFinishedDeliveries,
  queryOwnOpenDeliveries,
} from "../../data/deliveries/deliveries.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useNow } from "../useNow.js";
import { useSession } from "../useSession.js";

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

export function useOwnDeliveriesFinishedToday() {
  const { timeZone } = useSession().activeBranch;
  const date = getBusinessDate(useNow(), timeZone);
  return useLiveQuery("ownFinishedDeliveries", queryOwnFinishedDeliveries, { date, timeZone });
}
