import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { endDuesPlan } from "../../../data/community/commands.js";
import { hasIssuedDues, isDuesPlanPaused } from "../../../domain/community/duesPlan.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import PauseDuesSheet from "./PauseDuesSheet.js";

/** Pauses or ends the community's dues plan. */
export default function DuesPlanActions({ onEnded }) {
  const { t } = useTranslation();
  const { community, currentPeriod } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const [isPausing, setIsPausing] = useState(false);
  const [isEnding, setIsEnding] = useState(false);
  const mutation = useCommunityMutation(endDuesPlan, {
    successMessage: t("community.endPlan.done"),
    onSuccess() {
      setIsEnding(false);
      onEnded();
    },
  });
  const isPaused = isDuesPlanPaused(community, currentPeriod);
  const month = formatPeriod(community.nextDuesPeriod, "monthYear");

  return (
    <>
      <ListCard>
        {hasIssuedDues(community) && (
          <ListRow
            leading={<IconTile icon="pause" tone="warning" />}
            title={isPaused ? t("community.pausePlan.change") : t("community.pausePlan.open")}
            subtitle={
              isPaused ? t("community.pausePlan.status", { month }) : t("community.pausePlan.hint")
            }
            onPress={() => setIsPausing(true)}
          />
        )}
        <ListRow
          leading={<IconTile icon="stop-circle-outline" tone="danger" />}
          title={t("community.endPlan.confirm")}
          subtitle={t("community.endPlan.hint")}
          onPress={() => setIsEnding(true)}
        />
      </ListCard>
      {isPausing && <PauseDuesSheet onClose={() => setIsPausing(false)} />}
      {isEnding && (
        <ConfirmSheet
          isDestructive
          title={t("community.endPlan.title")}
          message={t("community.endPlan.message", { month })}
          confirmLabel={t("community.endPlan.confirm")}
          mutation={mutation}
          onConfirm={mutation.run}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}
