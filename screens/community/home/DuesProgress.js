import { useTranslation } from "react-i18next";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import RunProgress from "../billing/RunProgress.js";
import AmountFigure from "../shared/AmountFigure.js";

export default function DuesProgress({ duesRun }) {
  const { t } = useTranslation();
  const { formatPeriod } = useCommunityFormatters();
  const label = t("community.home.collected", { month: formatPeriod(duesRun.period, "month") });

  return (
    <>
      <AmountFigure isInverse label={label} amountIdr={duesRun.collectedIdr} />
      <RunProgress isInverse run={duesRun} />
    </>
  );
}
