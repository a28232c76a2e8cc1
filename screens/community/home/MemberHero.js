import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import { isCommunityClosed } from "../../../domain/community/community.js";
import { paysDues } from "../../../domain/community/memberAccount.js";
import { projectOpenBills } from "../../../domain/community/paymentProof.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import BalanceFigure from "../members/BalanceFigure.js";
import { useMemberDescription } from "../members/useMemberDescription.js";
import { joinDetails } from "../shared/joinDetails.js";
import CommunityHero from "./CommunityHero.js";

export default function MemberHero({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community } = useCommunity();
  const describeMember = useMemberDescription();
  const hasPayableBills = projectOpenBills(account).length > 0;
  const hasFutureDues = paysDues(account) && community.duesPlan !== null;
  const canPay = (hasPayableBills || hasFutureDues) && !isCommunityClosed(community);

  return (
    <CommunityHero
      subtitle={joinDetails([
        describeMember(account),
        account.isExempt && t("community.standings.exempt"),
      ])}
    >
      <BalanceFigure account={account} label={t("community.home.ownBalance")} />
      {canPay && (
        <Button
          variant="inverse"
          label={
            hasPayableBills ? t("community.proofs.payAndSend") : t("community.proofs.payInAdvance")
          }
          onPress={() => navigation.navigate("CommunityProofForm")}
        />
      )}
    </CommunityHero>
  );
}
