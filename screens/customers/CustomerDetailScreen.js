import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import EmptySection from "../../components/EmptySection.js";
import GroupedList from "../../components/GroupedList.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useCustomer, useCustomerOrders } from "../../hooks/customers/useCustomers.js";
import CustomerOrderRow from "../orders/CustomerOrderRow.js";
import CustomerMenu from "./CustomerMenu.js";
import CustomerOverview from "./CustomerOverview.js";

export default function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const result = useCustomer(customerId);
  const orders = useCustomerOrders(customerId);

  return (
    <RecordScreen
      title={t("customers.singular")}
      result={result}
      skeletonHeights={[56, 68, 124, 150]}
    >
      {(customer) => (
        <ScreenContainer
          title={t("customers.singular")}
          isScrollable={false}
          headerActions={<CustomerMenu customer={customer} />}
          footer={
            !customer.deleted && (
              <Button
                icon="add"
                label={t("customers.createOrder")}
                onPress={() => navigation.navigate("NewOrder", { customerId })}
              />
            )
          }
        >
          <GroupedList
            result={orders}
            header={<CustomerOverview customer={customer} />}
            skeletonHeights={[150]}
            emptyState={
              <EmptySection
                illustration="basket"
                title={t("customers.noOrdersTitle")}
                hint={t("customers.noOrdersHint")}
              />
            }
            renderRow={(order) => <CustomerOrderRow order={order} />}
          />
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
