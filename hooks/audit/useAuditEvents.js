import { queryAuditEvents } from "../../data/audit/auditEvents.js";
import { usePaginatedQuery } from "../useLiveData.js";
import { useSession } from "../useSession.js";

export function useAuditEvents(period) {
  const branchId = useSession().selectedBranchId;
  return usePaginatedQuery("auditEvents", queryAuditEvents, { branchId, period });
}
