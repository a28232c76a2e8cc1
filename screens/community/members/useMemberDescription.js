import { useTranslation } from "react-i18next";
import { formatMemberNumber } from "../../../domain/community/memberAccount.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";

/** Returns `describeMember(account)`: the member number and the month of joining. */
export function useMemberDescription() {
  const { t } = useTranslation();
  const { formatPeriod } = useCommunityFormatters();

  return ({ memberNumber, joinedPeriod }) =>
    joinDetails([
      t("community.members.number", { number: formatMemberNumber(memberNumber) }),
      t("community.members.since", { month: formatPeriod(joinedPeriod, "monthYear") }),
    ]);
}
