import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { replaceJoinCode } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function MissingCodeView({ title, name, memberId }) {
  const { t } = useTranslation();
  const mutation = useCommunityMutation(replaceJoinCode, {
    successMessage: t("community.invite.replaced"),
  });

  return (
    <ScreenContainer
      title={title}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <SaveButton
            mutation={mutation}
            label={t("community.invite.create")}
            onPress={() => mutation.run({ memberId })}
          />
        </>
      }
    >
      <EmptyState
        illustration="people"
        title={t("community.invite.emptyTitle")}
        hint={t("community.invite.emptyHint", { name })}
      />
    </ScreenContainer>
  );
}
