import { querySharedDevices } from "../../data/staff/sharedDevices.js";
import { queryPendingInvites, queryStaff, queryTwoActiveOwners } from "../../data/staff/staff.js";
import { getServerTime } from "../../utils/serverTime.js";
import { useLiveQuery, usePaginatedQuery } from "../useLiveData.js";

const PICKER_PAGE_SIZE = 300;

/** The active staff in one page, for a picker. */
export function useActiveStaff() {
  return usePaginatedQuery(
    "activeStaff",
    queryStaff,
    { active: true },
    { pageSize: PICKER_PAGE_SIZE },
  );
}

export function useInactiveStaff() {
  return usePaginatedQuery(
    "inactiveStaff",
    queryStaff,
    { active: false },
    { pageSize: PICKER_PAGE_SIZE },
  );
}

export function useStaffList({ active }) {
  return usePaginatedQuery("staffList", queryStaff, { active });
}

export function useTwoActiveOwners() {
  return useLiveQuery("twoActiveOwners", queryTwoActiveOwners);
}

function queryCurrentInvites(client) {
  return queryPendingInvites(client, getServerTime());
}

export function usePendingInvites() {
  return usePaginatedQuery("pendingInvites", queryCurrentInvites);
}

export function useSharedDevices() {
  return usePaginatedQuery("sharedDevices", querySharedDevices);
}
