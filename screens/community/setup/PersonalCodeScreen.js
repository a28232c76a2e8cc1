import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import { useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import JoinCodeView from "./JoinCodeView.js";

export default function PersonalCodeScreen({ route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const title = t("community.invite.personalTitle");

  return (
    <RecordScreen title={title} result={useMemberAccount(memberId)}>
      {({ name, joinCode, businessId }) =>
        businessId ? (
          <ScreenContainer title={title}>
            <SuccessHeader title={t("community.invite.linked")} message={name} />
          </ScreenContainer>
        ) : (
          <JoinCodeView
            title={title}
            name={name}
            hint={t("community.invite.personalHint")}
            joinCode={joinCode}
            memberId={memberId}
          />
        )
      }
    </RecordScreen>
  );
}
