import { useLatestUnresolvedComplaints } from "../../hooks/complaints/useComplaints.js";
import { useLatestFailedDeliveries } from "../../hooks/deliveries/useDeliveries.js";

/** Returns the menu's routes in which something needs attention. */
export function useBadgedRouteNames() {
  const results = {
    ComplaintList: useLatestUnresolvedComplaints(),
    DeliveryList: useLatestFailedDeliveries(),
  };
  return Object.keys(results).filter((routeName) => results[routeName].data?.length > 0);
}
