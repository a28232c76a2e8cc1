import {
  getComplaintReference,
  queryComplaints,
  queryLatestUnresolvedComplaints,
  queryOrderComplaints,
} from "../../data/complaints/complaints.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useHasRole, useSession } from "../useSession.js";

export function useComplaints({ branchId, status }) {
  return usePaginatedQuery("complaints", queryComplaints, { branchId, status });
}

/** Disabled for roles that cannot read complaints. */
export function useOrderComplaints(orderId) {
  const canRead = useHasRole(CASHIER_ROLES);
  return useLiveQuery("orderComplaints", queryOrderComplaints, canRead ? orderId : null);
}

/** For the selected branch. Disabled for roles that cannot read complaints. */
export function useLatestUnresolvedComplaints() {
  const { selectedBranchId: branchId } = useSession();
  const params = useHasRole(CASHIER_ROLES) ? { branchId } : null;
  return useLiveQuery("latestUnresolvedComplaints", queryLatestUnresolvedComplaints, params);
}

export function useComplaint(complaintId) {
  return useLiveDocument("complaint", getComplaintReference, complaintId);
}
