import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useCustomerUnpaidOrders } from "../../hooks/receivables/useReceivables.js";
import CustomerBalance from "./CustomerBalance.js";

export default function CustomerBalanceScreen({ route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const result = useCustomer(customerId);
  const unpaidOrders = useCustomerUnpaidOrders(customerId);

  return (
    <RecordScreen title={t("receivables.customerTitle")} result={result}>
      {(customer) => <CustomerBalance customer={customer} unpaidOrders={unpaidOrders} />}
    </RecordScreen>
  );
}
