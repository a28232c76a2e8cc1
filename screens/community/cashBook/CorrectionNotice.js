import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";

/**
 * Explains that reversing a record of `period` changes the statement of `reversalPeriod`, which
 * defaults to the current month. Renders nothing when both are the same month.
 */
export default function CorrectionNotice({ period, reversalPeriod }) {
  const { t } = useTranslation();
  const { currentPeriod } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const correctionPeriod = reversalPeriod ?? currentPeriod;
  if (period === correctionPeriod) return null;

  return (
    <Banner
      message={t("community.cashEntry.correctionNotice", {
        originalMonth: formatPeriod(period, "monthYear"),
        month: formatPeriod(correctionPeriod, "monthYear"),
      })}
    />
  );
}
