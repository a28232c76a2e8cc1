import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useCheckout } from "../../../hooks/marketplace/useCheckouts.js";
import CheckoutDetail from "./CheckoutDetail.js";

export default function CheckoutDetailScreen({ route }) {
  const { t } = useTranslation();
  const result = useCheckout(route.params.checkoutId);

  return (
    <RecordScreen title={t("checkouts.detailTitle")} result={result}>
      {(checkout) => <CheckoutDetail checkout={checkout} />}
    </RecordScreen>
  );
}
