import { getReceivableAge } from "../../domain/receivables/receivables.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

/** Returns `getOrderAge(order)`, which counts in the time zone of the order's branch. */
export function useOrderAge() {
  const { getBranch } = useSession();
  const now = useNow();
  return ({ createdAt, branchId }) =>
    getReceivableAge(createdAt, now, getBranch(branchId).timeZone);
}
