import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../components/IconTile.js";
import ListRow from "../../components/ListRow.js";
import { getFailureReason } from "../../domain/deliveries/attempts.js";
import { useLatestFailedDeliveries } from "../../hooks/deliveries/useDeliveries.js";

export default function FailedDeliveryAttentionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [delivery, otherDelivery] = useLatestFailedDeliveries().data ?? [];
  if (!delivery) return null;

  const { id: deliveryId, kind, customerName: name } = delivery;
  const rowProps = otherDelivery
    ? {
        title: t("deliveries.severalFailed"),
        subtitle: t("deliveries.andOthers", { name }),
        onPress: () => navigation.navigate("DeliveryList"),
      }
    : {
        title: t(`notifications.failed.${kind}`),
        subtitle: `${name} · ${getFailureReason(delivery)}`,
        onPress: () => navigation.navigate("DeliveryDetail", { deliveryId }),
      };

  return <ListRow leading={<IconTile icon="bicycle-outline" tone="danger" />} {...rowProps} />;
}
