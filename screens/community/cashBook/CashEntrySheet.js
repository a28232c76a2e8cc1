import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import ReasonSheet from "../../../components/ReasonSheet.js";
import Sheet from "../../../components/Sheet.js";
import { isReversal } from "../../../domain/community/cashBook.js";
import { getVoidId } from "../../../domain/payment.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useReverseCashEntry } from "../../../hooks/community/useCommunityMutations.js";
import { useCashEntry } from "../../../hooks/community/useCommunityRecords.js";
import AmountFigure from "../shared/AmountFigure.js";
import { joinDetails } from "../shared/joinDetails.js";
import StoredPhoto from "../shared/StoredPhoto.js";

export default function CashEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { isManager } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const [isReversing, setIsReversing] = useState(false);
  const { data: reversal } = useCashEntry(isReversal(entry) ? entry.id : getVoidId(entry.id));
  const reverseEntry = useReverseCashEntry({ onSuccess: () => setIsReversing(false) });
  const label = joinDetails([
    t(`community.cashKinds.${entry.kind}`),
    formatPeriod(entry.date, "longDate"),
  ]);

  return (
    <Sheet
      title={entry.description}
      footer={
        isManager &&
        reversal === null && (
          <Button
            variant="dangerTonal"
            label={t("community.cashEntry.reverse")}
            onPress={() => setIsReversing(true)}
          />
        )
      }
      onClose={onClose}
    >
      <AmountFigure label={label} amountIdr={entry.amountIdr} />
      {entry.photoPath && (
        <StoredPhoto photoPath={entry.photoPath} label={t("community.cashEntry.photo")} />
      )}
      {reversal && (
        <Banner
          tone="neutral"
          icon="arrow-undo-outline"
          title={t("community.cashEntry.reversed")}
          message={reversal.reversalReason}
        />
      )}
      {isReversing && (
        <ReasonSheet
          title={t("community.cashEntry.reverseTitle")}
          message={t("community.cashEntry.reverseMessage", { description: entry.description })}
          confirmLabel={t("community.cashEntry.reverse")}
          mutation={reverseEntry}
          onConfirm={(reason) => reverseEntry.run({ entryId: entry.id, reason })}
          onClose={() => setIsReversing(false)}
        />
      )}
    </Sheet>
  );
}
