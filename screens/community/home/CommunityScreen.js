import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useSelectedMembership } from "../../../hooks/community/useMemberships.js";
import { withCommunity } from "../withCommunity.js";
import AdminHome from "./AdminHome.js";
import ApplicantHome from "./ApplicantHome.js";
import MemberHome from "./MemberHome.js";
import WelcomeHome from "./WelcomeHome.js";

function RoleHome() {
  return useCommunity().isAdmin ? <AdminHome /> : <MemberHome />;
}

const CommunityHome = withCommunity(RoleHome, "admitted");

export default function CommunityScreen() {
  const { t } = useTranslation();
  const result = useSelectedMembership();

  if (result.data === null) return <WelcomeHome />;
  return (
    <RecordScreen title={t("tabs.Community")} result={result}>
      {(membership) =>
        wasAdmitted(membership) ? <CommunityHome /> : <ApplicantHome membership={membership} />
      }
    </RecordScreen>
  );
}
