import { signInUser, signOutUser } from "../data/auth.js";
import { useMutation } from "./useMutation.js";

export function useSignIn(options) {
  return useMutation(signInUser, options);
}

export function useSignOut(options) {
  return useMutation(signOutUser, options);
}
