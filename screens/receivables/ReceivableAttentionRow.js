import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";

export default function ReceivableAttentionRow({ totals: { balanceIdr, orderCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="wallet-outline" />}
      title={t("dashboard.receivables", { balanceIdr })}
      subtitle={
        orderCount > 0 ? t("dashboard.unpaidCount", { count: orderCount }) : t("dashboard.allPaid")
      }
      onPress={() => navigation.navigate("ReceivableList")}
    />
  );
}
