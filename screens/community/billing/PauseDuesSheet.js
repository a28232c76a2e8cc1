import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import Field from "../../../components/Field.js";
import PeriodStepper from "../../../components/PeriodStepper.js";
import { rescheduleDuesPlan } from "../../../data/community/commands.js";
import { shiftPeriod } from "../../../domain/businessDate.js";
import { getResumePeriodRange, isDuesPlanPaused } from "../../../domain/community/duesPlan.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function PauseDuesSheet({ onClose }) {
  const { t } = useTranslation();
  const { community, currentPeriod } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const { min, max } = getResumePeriodRange(community, currentPeriod);
  const [nextDuesPeriod, setNextDuesPeriod] = useState(
    isDuesPlanPaused(community, currentPeriod) ? community.nextDuesPeriod : shiftPeriod(min, 1),
  );
  const mutation = useCommunityMutation(rescheduleDuesPlan, {
    successMessage: t("community.pausePlan.saved"),
    onSuccess: onClose,
  });

  function describeSkippedMonths() {
    const lastPeriod = shiftPeriod(nextDuesPeriod, -1);
    const firstMonth = formatPeriod(min, "monthYear");
    if (lastPeriod < min) return t("community.pausePlan.skipsNone", { month: firstMonth });
    if (lastPeriod === min) return t("community.pausePlan.skipsOne", { firstMonth });
    const lastMonth = formatPeriod(lastPeriod, "monthYear");
    return t("community.pausePlan.skipsSeveral", { firstMonth, lastMonth });
  }

  return (
    <ConfirmSheet
      title={t("community.pausePlan.open")}
      message={t("community.pausePlan.message")}
      confirmLabel={t("community.pausePlan.save")}
      mutation={mutation}
      onConfirm={() => mutation.run({ nextDuesPeriod })}
      onClose={onClose}
    >
      <Field label={t("community.pausePlan.resumePeriod")}>
        <PeriodStepper value={nextDuesPeriod} min={min} max={max} onChange={setNextDuesPeriod} />
      </Field>
      <Banner
        tone={nextDuesPeriod > min ? "warning" : "success"}
        icon="calendar-outline"
        message={describeSkippedMonths()}
      />
    </ConfirmSheet>
  );
}
