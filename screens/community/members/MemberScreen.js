import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import ApplicationActions from "./ApplicationActions.js";
import MemberHistory from "./MemberHistory.js";
import MemberMenu from "./MemberMenu.js";
import MemberSummary from "./MemberSummary.js";

/** A member's standing and statement, for an admin or for that member. */
export default function MemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isAdmin } = useCommunity();
  const { memberId } = route.params;
  const result = useMemberAccount(memberId);
  const title = isAdmin ? t("community.members.detailTitle") : t("community.history.ownTitle");

  function renderAdminFooter(account) {
    if (account.status === "pending") return <ApplicationActions account={account} />;
    if (!wasAdmitted(account)) return null;
    return (
      <Button
        label={t("community.payments.record")}
        onPress={() => navigation.navigate("CommunityPaymentForm", { memberId })}
      />
    );
  }

  return (
    <RecordScreen title={title} result={result}>
      {(account) => (
        <ScreenContainer
          title={title}
          isScrollable={false}
          headerActions={isAdmin && <MemberMenu account={account} />}
          footer={isAdmin && renderAdminFooter(account)}
        >
          <MemberHistory account={account} header={<MemberSummary account={account} />} />
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
