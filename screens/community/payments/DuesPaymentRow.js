import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { formatSignedRupiah } from "../../../domain/money.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";
import { usePaymentTitle } from "./usePaymentTitle.js";

const KIND_TILES = {
  payment: { icon: "receipt-outline", tone: "success" },
  opening: { icon: "flag-outline", tone: "primary" },
  refund: { icon: "arrow-undo-outline", tone: "warning" },
};

export default function DuesPaymentRow({ payment, showsMember = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useCommunityFormatters();
  const paymentTitle = usePaymentTitle(payment);
  const { id: paymentId, kind, memberName, method, amountIdr, isVoided, createdAt } = payment;
  const tone = isVoided ? "neutral" : KIND_TILES[kind].tone;

  return (
    <ListRow
      leading={<IconTile icon={KIND_TILES[kind].icon} tone={tone} />}
      title={showsMember ? memberName : paymentTitle}
      subtitle={joinDetails(
        showsMember
          ? [formatDate(createdAt, "dayMonth"), paymentTitle]
          : [formatDate(createdAt, "date"), method && t(`paymentMethods.${method}`)],
      )}
      value={formatSignedRupiah(amountIdr)}
      valueTone={tone}
      trailing={isVoided && <StatusBadge label={t("community.billStates.voided")} />}
      onPress={() => navigation.navigate("CommunityReceipt", { paymentId })}
    />
  );
}
