import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { formatOrderSummary } from "../../utils/orderDisplay.js";
import OrderRowLayout from "./OrderRowLayout.js";

/** An order in the history of one customer, so its title is the laundry. */
export default function CustomerOrderRow({ order }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(order.branchId).timeZone);

  return (
    <OrderRowLayout
      order={order}
      title={formatOrderSummary(t, order)}
      details={[formatDate(order.createdAt, "date")]}
    />
  );
}
