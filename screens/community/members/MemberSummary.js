import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import HeroCard from "../../../components/HeroCard.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import LinkCandidates from "../links/LinkCandidates.js";
import BalanceFigure from "./BalanceFigure.js";
import MemberContactCard from "./MemberContactCard.js";
import StandingBadges from "./StandingBadges.js";
import UnbilledDuesNotice from "./UnbilledDuesNotice.js";
import { useMemberDescription } from "./useMemberDescription.js";

export default function MemberSummary({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useCommunity();
  const describeMember = useMemberDescription();

  return (
    <>
      <HeroCard>
        <Row>
          <Column fill>
            <Text variant="section" tone="inverse">
              {account.name}
            </Text>
            {wasAdmitted(account) && (
              <Text variant="caption" tone="inverse">
                {describeMember(account)}
              </Text>
            )}
          </Column>
          <StandingBadges account={account} />
        </Row>
        {wasAdmitted(account) && (
          <BalanceFigure account={account} label={t("community.balance.label")} />
        )}
      </HeroCard>
      {isAdmin && <MemberContactCard account={account} />}
      {isAdmin && (
        <LinkCandidates
          applicant={account}
          onLinked={(memberId) => navigation.setParams({ memberId })}
        />
      )}
      {isAdmin && <UnbilledDuesNotice account={account} />}
    </>
  );
}
