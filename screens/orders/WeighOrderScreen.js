import { useState } from "react";
import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { getBalances } from "../../domain/prepaid/balances.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useWeighOrder } from "../../hooks/orders/useOrderMutations.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useServices } from "../../hooks/services/useServices.js";
import { combineResults } from "../../hooks/useLiveData.js";
import PackageUseProvider from "../prepaid/order/PackageUseProvider.js";
import OrderSaved from "./NewOrder/OrderSaved.js";
import WeighingForm from "./WeighOrder/WeighingForm.js";

function WeighingSteps({ order }) {
  const { t } = useTranslation();
  const result = combineResults({
    customer: useCustomer(order.customerId),
    services: useServices(),
  });
  const [savedOrder, setSavedOrder] = useState(null);
  const mutation = useWeighOrder(order, { onSuccess: (saleResult) => setSavedOrder(saleResult) });
  if (savedOrder) return <OrderSaved savedOrder={savedOrder} />;

  return (
    <RecordScreen title={t("weighing.title")} result={result}>
      {({ customer, services }) => (
        <PackageUseProvider
          customerId={customer.id}
          packages={getBalances(customer).packages}
          mutation={mutation}
        >
          <WeighingForm order={order} customer={customer} services={services} mutation={mutation} />
        </PackageUseProvider>
      )}
    </RecordScreen>
  );
}

/** Two steps in one route: the form and the saved order. */
export default function WeighOrderScreen({ route }) {
  const { t } = useTranslation();
  const result = useOrder(route.params.orderId);

  return (
    <RecordScreen title={t("weighing.title")} result={result}>
      {(order) => <WeighingSteps order={order} />}
    </RecordScreen>
  );
}
