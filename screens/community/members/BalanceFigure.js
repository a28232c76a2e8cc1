import { useTranslation } from "react-i18next";
import { getArrears } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import AmountFigure from "../shared/AmountFigure.js";
import { joinDetails } from "../shared/joinDetails.js";

/** A member's balance with its oldest due date, and their credit, on a HeroCard. */
export default function BalanceFigure({ account, label }) {
  const { t } = useTranslation();
  const { today } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const { balanceIdr, creditIdr, oldestDueDate } = account;
  const arrears = getArrears(account, today);

  function describeBalance() {
    if (balanceIdr === 0) return t("community.balance.settled");
    if (arrears.amountIdr > 0)
      return t("community.balance.overdue", { amountIdr: arrears.amountIdr });
    return t("community.bills.dueOn", { date: formatPeriod(oldestDueDate, "dayMonth") });
  }

  if (creditIdr > 0)
    return <AmountFigure isInverse label={t("community.balance.credit")} amountIdr={creditIdr} />;
  return (
    <AmountFigure
      isInverse
      label={joinDetails([label, describeBalance()])}
      amountIdr={balanceIdr}
    />
  );
}
