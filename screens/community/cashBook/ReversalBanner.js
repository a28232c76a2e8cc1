import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";
import CorrectionNotice from "./CorrectionNotice.js";

export default function ReversalBanner({
  reversal: { date, period, originalPeriod, reversalReason, staffName },
}) {
  const { t } = useTranslation();
  const { formatPeriod } = useCommunityFormatters();

  return (
    <>
      <Banner
        tone="neutral"
        icon="arrow-undo-outline"
        title={t("community.cashEntry.reversed", { date: formatPeriod(date, "date") })}
        message={joinDetails([reversalReason, staffName])}
      />
      <CorrectionNotice period={originalPeriod} reversalPeriod={period} />
    </>
  );
}
