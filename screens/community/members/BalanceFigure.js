import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import Text from "../../../components/Text.js";
import { getArrears, isBilled } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import AmountFigure from "../shared/AmountFigure.js";

/** A member's credit, or else their balance and when it is due, on a HeroCard. */
export default function BalanceFigure({ account, label }) {
  const { t } = useTranslation();
  const { community, currentPeriod, today } = useCommunity();
  const { formatDueDate } = useCommunityFormatters();
  const { balanceIdr, creditIdr, oldestDueDate } = account;
  const { amountIdr } = getArrears(account, today);

  function describeBalance() {
    if (balanceIdr === 0) {
      return isBilled(account, { community, currentPeriod })
        ? t("community.balance.settled")
        : t("community.standings.unbilled");
    }
    if (amountIdr > 0) return t("community.balance.overdue", { amountIdr });
    return t("community.bills.dueOn", { date: formatDueDate(oldestDueDate) });
  }

  if (creditIdr > 0) {
    return <AmountFigure isInverse label={t("community.balance.credit")} amountIdr={creditIdr} />;
  }
  return (
    <Column>
      <AmountFigure isInverse label={label} amountIdr={balanceIdr} />
      <Text variant="captionStrong" tone="inverse">
        {describeBalance()}
      </Text>
    </Column>
  );
}
