import {
  getComplaintReference,
  queryComplaints,
  queryOrderComplaints,
} from "../../data/complaints/complaints.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useHasRole } from "../useSession.js";

export function useComplaints({ branchId, status }) {
  return usePaginatedQuery("complaints", queryComplaints, { branchId, status });
}

/** Disabled for roles that cannot read complaints. */
export function useOrderComplaints(orderId) {
  const canRead = useHasRole(CASHIER_ROLES);
  return useLiveQuery("orderComplaints", queryOrderComplaints, canRead ? orderId : null);
}

export function useComplaint(complaintId) {
  return useLiveDocument("complaint", getComplaintReference, complaintId);
}
