import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useServices } from "../../hooks/services/useServices.js";
import { combineResults } from "../../hooks/useLiveData.js";
import OrderEditForm from "./OrderEdit/OrderEditForm.js";

// Until the customer has loaded, the form offers only the points that the order already redeems.
const CUSTOMER_WITHOUT_POINTS = { points: 0 };

export default function OrderEditScreen({ route }) {
  const { t } = useTranslation();
  const result = combineResults({ order: useOrder(route.params.orderId), services: useServices() });
  const customer =
    useCustomer(result.data?.order?.customerId ?? null).data ?? CUSTOMER_WITHOUT_POINTS;

  return (
    <RecordScreen title={t("corrections.edit.title")} result={result}>
      {({ order, services }) => (
        <OrderEditForm order={order} customer={customer} services={services} />
      )}
    </RecordScreen>
  );
}
