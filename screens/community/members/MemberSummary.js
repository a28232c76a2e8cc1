import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import HeroCard from "../../../components/HeroCard.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { wasAdmitted } from "../../../domain/community/memberAccount.js";
import { getStanding } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import BalanceFigure from "./BalanceFigure.js";
import MemberContactCard from "./MemberContactCard.js";
import StandingBadge from "./StandingBadge.js";
import UnbilledDuesNotice from "./UnbilledDuesNotice.js";
import { useMemberDescription } from "./useMemberDescription.js";

export default function MemberSummary({ account }) {
  const { t } = useTranslation();
  const { isManager, today } = useCommunity();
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
          <StandingBadge standing={getStanding(account, today)} />
        </Row>
        {wasAdmitted(account) && (
          <BalanceFigure account={account} label={t("community.balance.label")} />
        )}
      </HeroCard>
      {isManager && <MemberContactCard account={account} />}
      {isManager && <UnbilledDuesNotice account={account} />}
    </>
  );
}
