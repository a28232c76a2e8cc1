import { useState } from "react";
import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useCart, useCartSummary } from "../../../hooks/marketplace/useCart.js";
import { useLatestCheckout } from "../../../hooks/marketplace/useCheckouts.js";
import { combineResults } from "../../../hooks/useLiveData.js";
import CheckoutForm from "./CheckoutForm.js";

export default function CheckoutScreen({ route }) {
  const { t } = useTranslation();
  // A checkout removes its lines from the cart, and the form must outlive that.
  const [lines] = useState(useCart().lines);
  const result = combineResults({
    summary: useCartSummary(lines),
    lastCheckout: useLatestCheckout("buyer", "all"),
  });
  const sellerGroup = result.data?.summary.sellerGroups.find(
    ({ sellerBusinessId }) => sellerBusinessId === route.params.sellerBusinessId,
  );

  return (
    <RecordScreen title={t("checkouts.formTitle")} result={{ ...result, data: sellerGroup }}>
      {() => (
        <CheckoutForm sellerGroup={sellerGroup} lastShipping={result.data.lastCheckout?.shipping} />
      )}
    </RecordScreen>
  );
}
