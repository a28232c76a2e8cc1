import { signOutUser } from "../../data/account/auth.js";
import { useErrorToast } from "../useErrorMessage.js";
import { useMutation } from "../useMutation.js";
import { hideToast } from "../useToastStore.js";

/** Returns a function that signs the user out, also offline. */
export function useSignOut() {
  return useMutation(signOutUser, { onSuccess: hideToast, onError: useErrorToast() }).run;
}
