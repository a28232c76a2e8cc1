import { queryWorkers } from "../../data/orders/queries.js";
import { useLiveQuery } from "../useLiveData.js";
import { useSession } from "../useSession.js";

/** Who can be credited with work in `branchId`, or in any branch for null. The user comes first. */
export function useWorkers(branchId) {
  const { staff } = useSession();
  const result = useLiveQuery("workers", queryWorkers, { branchId });
  const data = result.data && [staff, ...result.data.filter(({ id }) => id !== staff.id)];
  return { ...result, data };
}
