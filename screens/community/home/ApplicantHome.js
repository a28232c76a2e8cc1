import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import IconButton from "../../../components/IconButton.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { leaveCommunity } from "../../../data/community/commands.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import SwitcherSheet from "./SwitcherSheet.js";

const APPLICATION_STYLES = {
  pending: { illustration: "clock" },
  removed: { icon: "close-circle-outline", tone: "danger" },
};

export default function ApplicantHome({ membership }) {
  const { t } = useTranslation();
  const [isSwitching, setIsSwitching] = useState(false);
  const mutation = useMutation(leaveCommunity, { onError: useErrorToast() });
  const { id: communityId, status, communityName } = membership;

  return (
    <ScreenContainer
      title={t("tabs.Community")}
      headerActions={
        <IconButton
          icon="swap-horizontal-outline"
          label={t("community.switcher.title")}
          onPress={() => setIsSwitching(true)}
        />
      }
    >
      <EmptyState
        {...APPLICATION_STYLES[status]}
        title={t(`community.application.${status}.title`)}
        hint={t(`community.application.${status}.hint`, { name: communityName })}
      >
        <SaveButton
          mutation={mutation}
          variant="tonal"
          label={t(`community.application.${status}.withdraw`)}
          onPress={() => mutation.run({ communityId })}
        />
      </EmptyState>
      {isSwitching && (
        <SwitcherSheet selectedId={communityId} onClose={() => setIsSwitching(false)} />
      )}
    </ScreenContainer>
  );
}
