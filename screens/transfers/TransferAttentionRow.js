import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { DASHBOARD_TRANSFER_LIMIT, formatBoundedCount } from "../../domain/dashboard/dashboard.js";

export default function TransferAttentionRow({ transfers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = transfers.length;
  const total = formatBoundedCount(count, DASHBOARD_TRANSFER_LIMIT);

  return (
    <ListRow
      leading={<IconTile icon="swap-horizontal-outline" tone="warning" />}
      title={t("dashboard.incomingTransfers", { count, total })}
      subtitle={t("dashboard.incomingTransfersHint")}
      onPress={() => navigation.navigate("TransferList")}
    />
  );
}
