import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import SaveButton from "../../../components/SaveButton.js";
import { resumeCommunityBilling } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";

export default function IncompleteRunBanner({ run }) {
  const { t } = useTranslation();
  const mutation = useCommunityMutation(resumeCommunityBilling, {
    successMessage: t("community.billing.issued"),
    onError: useErrorToast(),
  });
  if (run.isComplete) return null;

  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      message={t("community.billing.pendingCount", { count: run.pendingMemberIds.length })}
      action={
        <SaveButton
          mutation={mutation}
          size="small"
          variant="inverse"
          label={t("community.billing.resume")}
          onPress={mutation.run}
        />
      }
    />
  );
}
