import {
  changePassword,
  deleteAccount,
  registerUser,
  sendPasswordReset,
  signInUser,
  signOutUser,
} from "../data/auth.js";
import { useMutation } from "./useMutation.js";

export function useSignIn(options) {
  return useMutation(signInUser, options);
}

export function useSignOut(options) {
  return useMutation(signOutUser, options);
}

export function useRegister(options) {
  return useMutation(registerUser, options);
}

export function useSendPasswordReset(options) {
  return useMutation(sendPasswordReset, options);
}

export function useChangePassword(options) {
  return useMutation(changePassword, options);
}

export function useDeleteAccount(options) {
  return useMutation(deleteAccount, options);
}
