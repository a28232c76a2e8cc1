import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useDelivery } from "../../hooks/deliveries/useDeliveries.js";
import DeliveryDetail from "./DeliveryDetail.js";

export default function DeliveryDetailScreen({ route }) {
  const { t } = useTranslation();
  const result = useDelivery(route.params.deliveryId);

  return (
    <RecordScreen title={t("deliveries.title")} result={result}>
      {(delivery) => <DeliveryDetail delivery={delivery} />}
    </RecordScreen>
  );
}
