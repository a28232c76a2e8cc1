import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../hooks/useErrorMessage.js";
import EmptyState from "./EmptyState.js";

export default function ErrorState({ title, hint, error, onRetry, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t("states.errorTitle")}
      // A load saves nothing, so `mayHaveCommitted` does not apply.
      hint={hint ?? getErrorMessage({ code: error.code, details: error.details })}
      action={{ variant: "tonal", label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
