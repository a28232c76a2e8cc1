import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useOverview } from "../../../hooks/community/useCommunityRecords.js";
import JoinCodeView from "./JoinCodeView.js";

export default function InviteScreen() {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const title = t("community.invite.title");
  const hint = community.requiresApproval
    ? t("community.invite.approvalHint")
    : t("community.invite.openHint");

  return (
    <RecordScreen title={title} result={useOverview()}>
      {({ joinCode }) => (
        <JoinCodeView
          title={title}
          name={community.name}
          hint={hint}
          joinCode={joinCode}
          memberId={null}
        />
      )}
    </RecordScreen>
  );
}
