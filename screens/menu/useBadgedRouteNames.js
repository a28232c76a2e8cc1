import { useLatestUnresolvedComplaints } from "../../hooks/complaints/useComplaints.js";
import { useLatestFailedDeliveries } from "../../hooks/deliveries/useDeliveries.js";
import { useUnshippedSales } from "../../hooks/marketplace/useCheckouts.js";
import { useCourseNotices } from "../../hooks/training/useEnrollments.js";

/** Returns the menu's routes in which something needs attention. */
export function useBadgedRouteNames() {
  const results = {
    ComplaintList: useLatestUnresolvedComplaints(),
    DeliveryList: useLatestFailedDeliveries(),
    Marketplace: useUnshippedSales(),
    CourseList: useCourseNotices(),
  };
  return Object.keys(results).filter((routeName) => results[routeName].data?.length > 0);
}
