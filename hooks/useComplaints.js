import {
  createComplaint,
  getComplaintReference,
  queryComplaints,
  queryOrderComplaints,
  resolveComplaint,
  startComplaint,
} from "../data/complaints.js";
import { CASHIER_ROLES } from "../domain/roles.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";
import { useHasRole } from "./useSession.js";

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

export function useCreateComplaint(options) {
  return useMutation(createComplaint, options);
}

export function useStartComplaint(options) {
  return useMutation(startComplaint, options);
}

export function useResolveComplaint(options) {
  return useMutation(resolveComplaint, options);
}
