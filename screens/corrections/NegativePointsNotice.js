import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useFrozenValue } from "../../hooks/useFrozenValue.js";

/** Says when cancelling `order` leaves its customer's points below 0. */
export default function NegativePointsNotice({ order, isSaving }) {
  const { t } = useTranslation();
  const customer = useCustomer(order.customerId).data;
  const points = useFrozenValue(
    customer ? customer.points + order.pointsRedeemed - order.pointsEarned : 0,
    isSaving,
  );
  if (points >= 0) return null;

  return (
    <Banner
      tone="warning"
      icon="star-outline"
      title={t("corrections.cancellation.negativePointsTitle", {
        name: order.customerName,
        points,
      })}
      message={t("corrections.cancellation.negativePointsMessage")}
    />
  );
}
