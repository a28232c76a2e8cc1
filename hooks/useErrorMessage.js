import { useTranslation } from "react-i18next";
import { showToast } from "./useToastStore.js";

// Firebase error codes that share a message.
const CODE_ALIASES = {
  "permission-denied": "access/denied",
  "functions/permission-denied": "access/denied",
  "functions/unauthenticated": "access/denied",
  unauthenticated: "access/denied",
  aborted: "save/conflict",
  "already-exists": "save/conflict",
  "failed-precondition": "save/conflict",
  unavailable: "network/unreachable",
  "deadline-exceeded": "network/unreachable",
  "auth/network-request-failed": "network/unreachable",
  internal: "server/fault",
  "resource-exhausted": "server/fault",
};

/** Returns `getErrorMessage(error)`, which translates `error.code` with `error.details`. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return (error, fallbackCode = "app/unexpected") => {
    const code = CODE_ALIASES[error.code] ?? error.code;
    if (error.mayHaveCommitted && code !== "server/fault") return t("errors.save/unconfirmed");
    return t([`errors.${code}`, `errors.${fallbackCode}`], { replace: error.details ?? {} });
  };
}

/** Returns `showErrorToast(error)`, for an action that has no form to show its error in. */
export function useErrorToast() {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error), "danger");
}
