import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../hooks/useErrorMessage.js";
import EmptyState from "./EmptyState.js";

export default function ErrorState({ title, error, onRetry, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t("states.errorTitle")}
      hint={getErrorMessage(error)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
