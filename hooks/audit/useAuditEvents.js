import { queryAuditEvents } from "../../data/audit/auditEvents.js";
import { usePaginatedQuery } from "../useLiveData.js";
import { useSession } from "../useSession.js";

export function useAuditEvents(period) {
  const { selectedBranchId: branchId, activeBranch } = useSession();
  const { timeZone } = activeBranch;
  return usePaginatedQuery("auditEvents", queryAuditEvents, { branchId, period, timeZone });
}
