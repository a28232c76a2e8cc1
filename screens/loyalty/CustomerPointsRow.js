import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { useRewards } from "../../hooks/loyalty/useRewards.js";

export default function CustomerPointsRow({ customer: { id: customerId, points } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: rewards = [] } = useRewards();
  const count = rewards.filter(({ costPoints }) => costPoints <= points).length;
  const pointsText = t("loyalty.pointCount", { count: points });

  return (
    <ListRow
      aria-label={t("customers.points")}
      aria-valuetext={pointsText}
      leading={<IconTile icon="gift-outline" tone="violet" />}
      title={pointsText}
      subtitle={count > 0 && t("customers.affordableRewards", { count })}
      onPress={() => navigation.navigate("PointsHistory", { customerId })}
    />
  );
}
