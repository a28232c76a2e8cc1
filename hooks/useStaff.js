import {
  createInvite,
  leaveBusiness,
  queryPendingInvites,
  queryStaff,
  queryTwoActiveOwners,
  redeemInvite,
  revokeInvite,
  updateProfile,
  updateStaff,
} from "../data/staff.js";
import { useLiveQuery, usePaginatedQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

export function useStaffList({ active }) {
  return usePaginatedQuery("staffList", queryStaff, { active });
}

export function useTwoActiveOwners() {
  return useLiveQuery("twoActiveOwners", queryTwoActiveOwners);
}

export function usePendingInvites() {
  return usePaginatedQuery("pendingInvites", queryPendingInvites);
}

export function useCreateInvite(options) {
  return useMutation(createInvite, options);
}

export function useRevokeInvite(options) {
  return useMutation(revokeInvite, options);
}

export function useRedeemInvite(options) {
  return useMutation(redeemInvite, options);
}

export function useUpdateStaff(options) {
  return useMutation(updateStaff, options);
}

export function useUpdateProfile(options) {
  return useMutation(updateProfile, options);
}

export function useLeaveBusiness(options) {
  return useMutation(leaveBusiness, options);
}
