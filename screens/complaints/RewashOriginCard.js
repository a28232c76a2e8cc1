import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { OUTCOME_TILES } from "./complaintDisplay.js";

/** Links a rewash order to the order that it repeats. */
export default function RewashOriginCard({ rewashOf: { orderId, code } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile {...OUTCOME_TILES.rewashed} />}
        title={t("complaints.rewash.origin", { code })}
        subtitle={t("complaints.rewash.originHint")}
        onPress={() => navigation.push("OrderDetail", { orderId })}
      />
    </ListCard>
  );
}
