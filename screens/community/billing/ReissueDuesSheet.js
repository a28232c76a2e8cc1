import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import DetailRow from "../../../components/DetailRow.js";
import TextButton from "../../../components/TextButton.js";
import { reissueDues } from "../../../data/community/commands.js";
import { getReissueTerms } from "../../../domain/community/billingRun.js";
import { formatRupiah } from "../../../domain/money.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import AmountFigure from "../shared/AmountFigure.js";

export default function ReissueDuesSheet({ run, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, today } = useCommunity();
  const { formatBillTitle, formatPeriod } = useCommunityFormatters();
  const mutation = useCommunityMutation(reissueDues, {
    successMessage: t("community.billing.issued"),
    onSuccess: onClose,
  });
  const { amountIdr, dueDate } = getReissueTerms(run, community.duesPlan, today);

  function openDuesPlan() {
    onClose();
    navigation.navigate("CommunityDuesPlan");
  }

  return (
    <ConfirmSheet
      title={t("community.reissueRun.title", { title: formatBillTitle(run) })}
      message={t("community.reissueRun.message")}
      confirmLabel={t("community.billing.issue")}
      mutation={mutation}
      onConfirm={() => mutation.run({ period: run.period })}
      onClose={onClose}
    >
      <Card>
        <AmountFigure label={t("community.billing.amountEach")} amountIdr={amountIdr} />
        {amountIdr !== run.amountIdr && (
          <DetailRow
            label={t("community.reissueRun.previousAmount")}
            value={formatRupiah(run.amountIdr)}
          />
        )}
        <DetailRow label={t("community.bills.dueDate")} value={formatPeriod(dueDate, "date")} />
        <TextButton label={t("community.reissueRun.changeAmount")} onPress={openDuesPlan} />
      </Card>
    </ConfirmSheet>
  );
}
