import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { formatInteger } from "../../domain/money.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { getSourceRoute } from "../prepaid/getSourceRoute.js";

const REASON_TILES = {
  earned: { icon: "star-outline", tone: "success" },
  opening: { icon: "cloud-upload-outline", tone: "success" },
  redeemed: { icon: "gift-outline", tone: "violet" },
  returned: { icon: "arrow-undo-outline", tone: "aqua" },
  reversed: { icon: "close-circle-outline", tone: "danger" },
};

export default function PointsEntryRow({
  entry: { delta, reason, orderId, orderCode, prepaidEntryId, createdAt },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const route = getSourceRoute({ orderId, prepaidEntryId });

  return (
    <ListRow
      leading={<IconTile {...REASON_TILES[reason]} />}
      title={t(`loyalty.reasons.${reason}`)}
      subtitle={[orderCode, formatDate(createdAt, "dayMonthTime")].filter(Boolean).join(" · ")}
      value={`${delta > 0 ? "+" : ""}${formatInteger(delta)}`}
      valueTone={REASON_TILES[reason].tone}
      onPress={orderCode ? () => navigation.navigate(...route) : undefined}
    />
  );
}
