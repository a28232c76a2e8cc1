import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import EmptySection from "../../components/EmptySection.js";
import GroupedList from "../../components/GroupedList.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useCustomer, useCustomerOrders } from "../../hooks/customers/useCustomers.js";
import CustomerOrderRow from "../orders/CustomerOrderRow.js";
import CustomerActions from "./CustomerActions.js";
import CustomerHero from "./CustomerHero.js";

export default function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const result = useCustomer(customerId);
  const orders = useCustomerOrders(customerId);

  function renderHeader(customer) {
    return (
      <>
        <CustomerHero customer={customer} />
        {customer.deleted ? (
          <Banner tone="neutral" icon="trash-outline" title={t("errors.customer/not-found")} />
        ) : (
          <CustomerActions customer={customer} />
        )}
        <SectionHeader title={t("customers.orderHistory")} />
      </>
    );
  }

  return (
    <RecordScreen title={t("customers.singular")} result={result}>
      {(customer) => (
        <ScreenContainer
          title={t("customers.singular")}
          isScrollable={false}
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
            header={renderHeader(customer)}
            skeletonHeights={[130, 130]}
            emptyState={
              <EmptySection
                icon="basket-outline"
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
