import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { formatSignedRupiah } from "../../domain/money.js";

export const MOVEMENT_TILES = {
  in: { icon: "arrow-down-outline", tone: "aqua" },
  out: { icon: "arrow-up-outline", tone: "violet" },
};

export default function MovementRow({ movement: { amountIdr, reason, dropId, driverName }, time }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const direction = amountIdr > 0 ? "in" : "out";
  const note = driverName ? t("driverCash.shortfallOf", { name: driverName }) : reason;

  return (
    <ListRow
      leading={<IconTile {...MOVEMENT_TILES[direction]} />}
      title={t(`cashMovements.${direction}.${dropId ? "dropTitle" : "title"}`)}
      subtitle={[time, note].filter(Boolean).join(" · ")}
      value={formatSignedRupiah(amountIdr)}
      onPress={dropId && (() => navigation.navigate("CashDropDetail", { dropId }))}
    />
  );
}
