import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import Skeleton from "../../components/Skeleton.js";
import { getBalances } from "../../domain/prepaid/balances.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useOrderDraftStore } from "../../hooks/orders/useOrderDraftStore.js";
import { useCreateOrder } from "../../hooks/orders/useOrderMutations.js";
import { useServices } from "../../hooks/services/useServices.js";
import { useClient } from "../../hooks/useClient.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import PackageUseProvider from "../prepaid/order/PackageUseProvider.js";
import ServiceEmptyState from "../services/ServiceEmptyState.js";
import CustomerPicker from "./NewOrder/CustomerPicker.js";
import OrderForm from "./NewOrder/OrderForm.js";
import OrderSaved from "./NewOrder/OrderSaved.js";
import { useStartPointOfSaleListeners } from "./NewOrder/PointOfSaleListeners.js";

/** Three steps in one route: the customer, the form and the saved order. */
export default function NewOrderScreen({ route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const services = useServices();
  const client = useClient();
  const draftStore = useOrderDraftStore();
  const [draft] = useState(() => draftStore.getDraft(client));
  const [savedOrder, setSavedOrder] = useState(null);
  const createOrder = useCreateOrder({ onSuccess: (result) => setSavedOrder(result) });
  const [pickedCustomer, setPickedCustomer] = useState(draft?.customer);
  const liveCustomer = useCustomer(pickedCustomer?.id ?? route.params?.customerId ?? null);
  const customer = liveCustomer.data ?? pickedCustomer;
  useStartPointOfSaleListeners();

  if (savedOrder) return <OrderSaved savedOrder={savedOrder} />;
  if (customer && services.data?.length > 0) {
    return (
      <PackageUseProvider
        customerId={customer.id}
        packages={getBalances(customer).packages}
        initialChoice={draft && { customerId: draft.customer.id, usePackages: draft.usePackages }}
        mutation={createOrder}
      >
        <OrderForm
          customer={customer}
          services={services.data}
          draft={draft}
          createOrder={createOrder}
          onChangeCustomer={setPickedCustomer}
        />
      </PackageUseProvider>
    );
  }

  function renderContent() {
    if (services.error || services.data?.length === 0) {
      return <QueryView result={services} emptyState={<ServiceEmptyState />} />;
    }
    if (customer || liveCustomer.isLoading) return <Skeleton heights={[72, 128, 212]} />;
    return <CustomerPicker onSelect={setPickedCustomer} />;
  }

  return (
    <ScreenContainer
      isForm
      title={t("orders.form.title")}
      footer={!isOnline && <Button disabled label={t("orders.form.continue")} />}
    >
      {renderContent()}
    </ScreenContainer>
  );
}
