import { useTranslation } from "react-i18next";
import { createOrder } from "../../data/orders/createOrder.js";
import { getOrderReference } from "../../data/orders/queries.js";
import { calculateOrderPricing } from "../../domain/orders/orderPricing.js";
import { formatLineSummary } from "../../utils/orderDisplay.js";
import { useRecoverableMutation } from "../useRecoverableMutation.js";

export function useCreateOrder(options) {
  const { t } = useTranslation();

  function describeInput(input) {
    const { customerName, lines, tender } = input;
    const paymentText = tender ? t(`paymentMethods.${tender.method}`) : t("orders.form.payLater");
    return {
      title: customerName,
      subtitle: `${formatLineSummary(lines)} · ${paymentText}`,
      amountIdr: calculateOrderPricing(input).totalIdr,
    };
  }

  return useRecoverableMutation(createOrder, {
    ...options,
    scope: "orders",
    getReference: (client, { orderId }) => getOrderReference(client, orderId),
    describeInput,
  });
}
