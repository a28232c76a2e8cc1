import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useServices } from "../../hooks/services/useServices.js";
import { combineResults } from "../../hooks/useLiveData.js";
import CorrectionForm from "./OrderCorrection/CorrectionForm.js";

export default function OrderCorrectionScreen({ route }) {
  const { t } = useTranslation();
  const result = combineResults({ order: useOrder(route.params.orderId), services: useServices() });

  return (
    <RecordScreen title={t("orders.correction.title")} result={result}>
      {({ order, services }) => <CorrectionForm order={order} services={services} />}
    </RecordScreen>
  );
}
