import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import GroupedList from "../../../components/GroupedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { usePendingProofs } from "../../../hooks/community/useCommunityRecords.js";
import PendingProofRow from "./PendingProofRow.js";

export default function ProofQueueScreen() {
  const { t } = useTranslation();
  const proofs = usePendingProofs();

  return (
    <ScreenContainer title={t("community.proofs.queueTitle")} isScrollable={false}>
      <GroupedList
        result={proofs}
        emptyState={
          <EmptyState
            illustration="shield"
            tone="success"
            title={t("community.proofs.emptyTitle")}
            hint={t("community.proofs.emptyHint")}
          />
        }
        renderRow={(proof) => <PendingProofRow proof={proof} />}
      />
    </ScreenContainer>
  );
}
