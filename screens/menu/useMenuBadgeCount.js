import { sumBy } from "../../domain/collections.js";
import { useUnshippedSales } from "../../hooks/marketplace/useCheckouts.js";
import { useCourseNotices } from "../../hooks/training/useEnrollments.js";

/** Counts what only the menu leads to: sales to ship, and courses with an unread notice. */
export function useMenuBadgeCount() {
  return sumBy([useUnshippedSales(), useCourseNotices()], ({ data }) => data?.length ?? 0);
}
