import { useTranslation } from "react-i18next";
import Text from "../../../components/Text.js";
import { isDuesPlanPaused } from "../../../domain/community/duesPlan.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";

/** The future month in which dues are next issued, on a HeroCard. */
export default function DuesSchedule() {
  const { t } = useTranslation();
  const { community, currentPeriod } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const { nextDuesPeriod } = community;
  if (nextDuesPeriod === null || nextDuesPeriod <= currentPeriod) return null;

  return (
    <Text variant="captionStrong" tone="inverse">
      {isDuesPlanPaused(community, currentPeriod)
        ? t("community.pausePlan.status", { month: formatPeriod(nextDuesPeriod, "monthYear") })
        : t("community.plan.nextIssue", { date: formatPeriod(nextDuesPeriod, "longDate") })}
    </Text>
  );
}
