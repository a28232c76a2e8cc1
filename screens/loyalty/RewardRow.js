import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import StatusBadge from "../../components/StatusBadge.js";

export default function RewardRow({ reward: { name, costPoints, discountIdr }, onPress }) {
  const { t } = useTranslation();
  const isGift = discountIdr === 0;

  return (
    <ListRow
      leading={
        <IconTile
          icon={isGift ? "gift-outline" : "ticket-outline"}
          tone={isGift ? "violet" : "warning"}
        />
      }
      title={name}
      subtitle={isGift ? t("rewards.gift") : t("rewards.discountValue", { discountIdr })}
      trailing={
        <StatusBadge tone="primary" label={t("loyalty.pointCount", { count: costPoints })} />
      }
      onPress={onPress}
    />
  );
}
