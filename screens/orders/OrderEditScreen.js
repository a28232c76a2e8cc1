import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useCustomerPackages } from "../../hooks/prepaid/usePrepaid.js";
import { useServices } from "../../hooks/services/useServices.js";
import { combineResults } from "../../hooks/useLiveData.js";
import { useSession } from "../../hooks/useSession.js";
import OrderEditForm from "./OrderEdit/OrderEditForm.js";

// Until the customer has loaded, the form offers only the points that the order already redeems.
const CUSTOMER_WITHOUT_POINTS = { points: 0 };

export default function OrderEditScreen({ route }) {
  const { t } = useTranslation();
  const { hasPrepaid } = useSession().business;
  const orderResult = useOrder(route.params.orderId);
  const customerId = orderResult.data?.customerId ?? null;
  const result = combineResults({
    order: orderResult,
    services: useServices(),
    packages: useCustomerPackages(hasPrepaid ? customerId : null),
  });
  const customer = useCustomer(customerId).data ?? CUSTOMER_WITHOUT_POINTS;

  return (
    <RecordScreen title={t("corrections.edit.title")} result={result}>
      {({ order, services, packages = [] }) => (
        <OrderEditForm order={order} customer={customer} services={services} packages={packages} />
      )}
    </RecordScreen>
  );
}
