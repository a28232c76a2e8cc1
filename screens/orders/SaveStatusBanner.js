import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import TextButton from "../../components/TextButton.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";

/** The progress or failure of a `mutation` that runs without a button of its own. */
export default function SaveStatusBanner({ mutation, pendingTitle, errorTitle, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (mutation.isPending) return <Banner icon="cloud-upload-outline" title={pendingTitle} />;
  if (!mutation.error) return null;
  // The retry is idempotent, so the warning about a duplicate does not apply.
  const { code, details } = mutation.error;

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={errorTitle}
      message={getErrorMessage({ code, details })}
      action={
        <TextButton
          tone="danger"
          label={t("common.retry")}
          disabled={mutation.isDisabled}
          onPress={onRetry}
        />
      }
    />
  );
}
