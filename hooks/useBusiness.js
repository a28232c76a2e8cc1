import { saveBranch } from "../data/branches.js";
import { createBusiness, saveBusinessProfile } from "../data/business.js";
import { useMutation } from "./useMutation.js";

export function useCreateBusiness(options) {
  return useMutation(createBusiness, options);
}

export function useSaveBusinessProfile(options) {
  return useMutation(saveBusinessProfile, options);
}

export function useSaveBranch(options) {
  return useMutation(saveBranch, options);
}
