import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import PrepaidHistory from "./history/PrepaidHistory.js";

export default function PrepaidHistoryScreen({ route }) {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t("prepaid.title")} result={useCustomer(route.params.customerId)}>
      {(customer) => <PrepaidHistory customer={customer} />}
    </RecordScreen>
  );
}
