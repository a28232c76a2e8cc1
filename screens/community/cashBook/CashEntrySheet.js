import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import DetailRow from "../../../components/DetailRow.js";
import ReasonSheet from "../../../components/ReasonSheet.js";
import Sheet from "../../../components/Sheet.js";
import { reverseCashBookEntry } from "../../../data/community/commands.js";
import { isReversal } from "../../../domain/community/cashBook.js";
import { getVoidId } from "../../../domain/payments/payment.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useCashEntry } from "../../../hooks/community/useCommunityRecords.js";
import AmountFigure from "../shared/AmountFigure.js";
import { joinDetails } from "../shared/joinDetails.js";
import StoredPhoto from "../shared/StoredPhoto.js";
import CorrectionNotice from "./CorrectionNotice.js";
import ReversalBanner from "./ReversalBanner.js";

export default function CashEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useCommunity();
  const { formatDate, formatPeriod } = useCommunityFormatters();
  const [isReversing, setIsReversing] = useState(false);
  const { data: reversal } = useCashEntry(isReversal(entry) ? entry.id : getVoidId(entry.id));
  const mutation = useCommunityMutation(reverseCashBookEntry, {
    onSuccess: () => setIsReversing(false),
  });
  const label = joinDetails([
    t(`community.cashKinds.${isReversal(entry) ? "reversal" : entry.kind}`),
    formatPeriod(entry.date, "longDate"),
  ]);

  function openReceipt() {
    onClose();
    navigation.navigate("CommunityReceipt", { paymentId: entry.paymentId });
  }

  function renderAdminAction() {
    if (entry.kind === "dues") {
      return <Button variant="tonal" label={t("community.receipt.open")} onPress={openReceipt} />;
    }
    return (
      reversal === null && (
        <Button
          variant="dangerTonal"
          label={t("community.cashEntry.reverse")}
          onPress={() => setIsReversing(true)}
        />
      )
    );
  }

  return (
    <Sheet
      title={entry.description ?? t("community.cashEntry.voidedDues")}
      footer={isAdmin && renderAdminAction()}
      onClose={onClose}
    >
      <AmountFigure label={label} amountIdr={entry.amountIdr} />
      <DetailRow
        label={t("community.cashEntry.recordedAt")}
        value={formatDate(entry.createdAt, "dateTime")}
      />
      {entry.staffName && (
        <DetailRow label={t("community.receipt.recordedBy")} value={entry.staffName} />
      )}
      {entry.photoPath && (
        <StoredPhoto photoPath={entry.photoPath} label={t("community.cashEntry.photo")} />
      )}
      {reversal && <ReversalBanner reversal={reversal} />}
      {isReversing && (
        <ReasonSheet
          title={t("community.cashEntry.reverseTitle")}
          message={t("community.cashEntry.reverseMessage", { description: entry.description })}
          confirmLabel={t("community.cashEntry.reverse")}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ entryId: entry.id, reason })}
          onClose={() => setIsReversing(false)}
        >
          <CorrectionNotice period={entry.period} />
        </ReasonSheet>
      )}
    </Sheet>
  );
}
