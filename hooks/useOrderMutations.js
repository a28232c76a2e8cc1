import { useTranslation } from "react-i18next";
import { createOrder } from "../data/money/createOrder.js";
import { cancelOrder, correctOrderLines } from "../data/money/orderCorrections.js";
import { setRackCode } from "../data/money/orderUpdates.js";
import { getOrderReference } from "../data/money/references.js";
import { addOrderPhotos, advanceOrders } from "../data/orderWorkflows.js";
import { calculateOrderPricing } from "../domain/orderPricing.js";
import { formatLineSummary } from "../utils/orderDisplay.js";
import { useMutation } from "./useMutation.js";
import { useRecoverableMutation } from "./useRecoverableMutation.js";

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

export function useAddOrderPhotos(options) {
  return useMutation(addOrderPhotos, options);
}

export function useAdvanceOrders(options) {
  return useMutation(advanceOrders, options);
}

export function useSetRackCode(options) {
  return useMutation(setRackCode, options);
}

export function useCorrectOrderLines(options) {
  return useMutation(correctOrderLines, options);
}

export function useCancelOrder(options) {
  return useMutation(cancelOrder, options);
}
