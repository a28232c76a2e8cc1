import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { useHeldCash } from "../../../hooks/deliveries/useDeliveries.js";

/** Renders nothing unless a driver holds cash for the selected branch. */
export default function HeldCashAttentionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: deliveries = [] } = useHeldCash(1);
  if (deliveries.length === 0) return null;

  return (
    <ListRow
      leading={<IconTile icon="cash-outline" tone="aqua" />}
      title={t("driverCash.attentionTitle")}
      subtitle={t("driverCash.attentionHint")}
      onPress={() => navigation.navigate("DriverCash")}
    />
  );
}
