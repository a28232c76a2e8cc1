import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { canChangeDelivery } from "../../domain/deliveries/delivery.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import DeliverySummary from "./DeliverySummary.js";

export default function DeliveryCard({ delivery, onAssign }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staff, getBranch } = useSession();
  const { formatDate } = useFormatters(getBranch(delivery.branchId).timeZone);

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate("DeliveryDetail", { deliveryId: delivery.id })}>
        <DeliverySummary delivery={delivery} lineCount={2} />
      </Touchable>
      <Divider />
      <Row>
        <Column fill>
          <Text variant="label" numberOfLines={1}>
            {delivery.driverName ?? t("deliveries.noDriver")}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatDate(delivery.statusChangedAt, "dayMonthTime")}
          </Text>
        </Column>
        {canChangeDelivery(staff, delivery) && (
          <Button
            size="small"
            variant={delivery.needsDriver ? "tonal" : "outline"}
            label={delivery.needsDriver ? t("deliveries.assign") : t("deliveries.reassign")}
            onPress={() => onAssign(delivery)}
          />
        )}
      </Row>
    </Card>
  );
}
