import { queryWorkers } from "../../data/orders/queries.js";
import { useLiveQuery } from "../useLiveData.js";
import { useSession } from "../useSession.js";

// The roles that most often do the work come first.
const ROLE_ORDER = ["operator", "cashier", "owner", "driver"];

/** Who can be credited with work in `branchId`, or in any branch for null. The user comes first. */
export function useWorkers(branchId) {
  const { staff } = useSession();
  const result = useLiveQuery("workers", queryWorkers, { branchId });
  const colleagues = result.data
    ?.filter(({ id }) => id !== staff.id)
    .sort((first, second) => ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role));
  return { ...result, data: colleagues && [staff, ...colleagues] };
}
