import { queryPendingInvites, queryStaff, queryTwoActiveOwners } from "../../data/staff/staff.js";
import { useLiveQuery, usePaginatedQuery } from "../useLiveData.js";

export function useStaffList({ active }) {
  return usePaginatedQuery("staffList", queryStaff, { active });
}

export function useTwoActiveOwners() {
  return useLiveQuery("twoActiveOwners", queryTwoActiveOwners);
}

export function usePendingInvites() {
  return usePaginatedQuery("pendingInvites", queryPendingInvites);
}
