import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { DASHBOARD_LOW_STOCK_LIMIT, formatBoundedCount } from "../../domain/dashboard/dashboard.js";

export default function LowStockAttentionRow({ items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = items.length;
  const total = formatBoundedCount(count, DASHBOARD_LOW_STOCK_LIMIT);

  return (
    <ListRow
      leading={<IconTile icon="cube-outline" tone={count > 0 ? "danger" : "success"} />}
      title={count > 0 ? t("dashboard.lowStock", { count, total }) : t("dashboard.noLowStock")}
      subtitle={[...new Set(items.map(({ name }) => name))].join(", ")}
      onPress={() => navigation.navigate("Equipment", { section: "stock" })}
    />
  );
}
