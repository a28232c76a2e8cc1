import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import CardActions from "../../components/CardActions.js";
import DetailRow from "../../components/DetailRow.js";
import Text from "../../components/Text.js";
import { formatDropId } from "../../domain/cash/cashDrop.js";
import { formatRupiah } from "../../domain/money.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";

export default function ClosingDetailsCard({ cashSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, branchId, closingCountIdr, remainderIdr, closedAt, closedByName, closingNote } =
    cashSession;
  const { formatDate } = useFormatters(useSession().getBranch(branchId).timeZone);
  // A session that closed in format 1 has a null `remainderIdr`.
  const hasRemainder = remainderIdr !== null;
  const hasDrop = hasRemainder && remainderIdr < closingCountIdr;
  const dropAction = {
    label: t("cashDrops.open"),
    onPress: () => navigation.navigate("CashDropDetail", { dropId: formatDropId("closing", id) }),
  };

  return (
    <Card>
      <Text role="heading" variant="section">
        {t("cashSession.closingRecord")}
      </Text>
      {hasRemainder && (
        <DetailRow label={t("cashRemainders.amount")} value={formatRupiah(remainderIdr)} />
      )}
      {hasDrop && (
        <DetailRow
          label={t("cashDrops.dropped")}
          value={formatRupiah(closingCountIdr - remainderIdr)}
        />
      )}
      <DetailRow label={t("cashSession.closedAt")} value={formatDate(closedAt, "dateTime")} />
      <DetailRow label={t("cashSession.closedBy")} value={closedByName} />
      {Boolean(closingNote) && <DetailRow label={t("common.note")} value={closingNote} />}
      {hasDrop && <CardActions actions={[dropAction]} />}
    </Card>
  );
}
