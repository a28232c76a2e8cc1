import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import QueryView from "../../components/QueryView.js";
import SectionHeader from "../../components/SectionHeader.js";
import { DELIVERY_KINDS } from "../../domain/deliveries/delivery.js";
import { servesOrder } from "../../domain/orders/orderAccess.js";
import { OPEN_STATUSES } from "../../domain/orders/orderStatus.js";
import { CASHIER_ROLES } from "../../domain/roles.js";
import { useOrderDeliveries } from "../../hooks/deliveries/useDeliveries.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import AddDeliverySheet from "./AddDeliverySheet.js";
import { KIND_STYLES } from "./deliveryDisplay.js";
import DeliveryStatusBadge from "./DeliveryStatusBadge.js";

export default function OrderDeliverySection({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff } = useSession();
  const isCashier = useHasRole(CASHIER_ROLES);
  const result = useOrderDeliveries(isCashier && order.delivery ? order.id : null);
  const [isAdding, setIsAdding] = useState(false);

  if (!isCashier) {
    return order.delivery ? (
      <Banner tone="aqua" icon="bicycle-outline" title={t("deliveries.operatorNotice")} />
    ) : null;
  }

  const deliveries = DELIVERY_KINDS.flatMap((kind) =>
    (result.data ?? []).filter((delivery) => delivery.kind === kind),
  );
  const missingKinds = DELIVERY_KINDS.filter(
    (kind) =>
      !deliveries.some((delivery) => delivery.kind === kind && delivery.status !== "cancelled"),
  );
  const canAdd =
    missingKinds.length > 0 &&
    servesOrder(staff, order) &&
    order.transferId === null &&
    OPEN_STATUSES.includes(order.status);
  const isLoaded = !result.isLoading && !result.error;
  if (isLoaded && deliveries.length === 0 && !canAdd) return null;

  return (
    <>
      <SectionHeader title={t("deliveries.title")} />
      {isLoaded ? (
        <ListCard>
          {deliveries.map((delivery) => (
            <ListRow
              key={delivery.id}
              leading={<IconTile {...KIND_STYLES[delivery.kind]} />}
              title={t(`deliveries.kinds.${delivery.kind}`)}
              subtitle={delivery.driverName ?? delivery.address}
              trailing={<DeliveryStatusBadge delivery={delivery} />}
              onPress={() => navigation.navigate("DeliveryDetail", { deliveryId: delivery.id })}
            />
          ))}
          {canAdd && (
            <ListRow
              leading={<IconTile icon="bicycle-outline" />}
              title={t("deliveries.add")}
              subtitle={t("deliveries.addHint")}
              onPress={() => setIsAdding(true)}
            />
          )}
        </ListCard>
      ) : (
        <QueryView result={result} skeletonHeights={[72]} />
      )}
      {isAdding && (
        <AddDeliverySheet order={order} kinds={missingKinds} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
