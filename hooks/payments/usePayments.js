import { useTranslation } from "react-i18next";
import { payOrders } from "../../data/orders/orderWorkflows.js";
import { refundOrder } from "../../data/payments/commands.js";
import { getSaveReference } from "../../data/saves/saveRecords.js";
import { useRecoverableMutation } from "../useRecoverableMutation.js";

/** The scope is the customer, because the order screens and Receivables pay the same orders. */
export function usePayOrders(customerId, options) {
  const { t } = useTranslation();

  function describeInput({ orders, tender }) {
    const [{ code, customerName }] = orders;
    const orderText = orders.length > 1 ? t("payments.orderCount", { count: orders.length }) : code;
    return {
      title: customerName,
      subtitle: `${orderText} · ${t(`paymentMethods.${tender.method}`)}`,
      amountIdr: tender.tenderedIdr,
    };
  }

  return useRecoverableMutation(payOrders, {
    ...options,
    scope: `payments/${customerId}`,
    getReference: (client, { saveId }) => getSaveReference(client, saveId),
    describeInput,
  });
}

export function useRefundOrder({ id, code, customerName }, options) {
  const { t } = useTranslation();
  return useRecoverableMutation(refundOrder, {
    ...options,
    scope: `refunds/${id}`,
    getReference: (client, { saveId }) => getSaveReference(client, saveId),
    describeInput: ({ method, expectedRefundDueIdr }) => ({
      title: customerName,
      subtitle: [t("payments.refund.title"), t(`paymentMethods.${method}`), code].join(" · "),
      amountIdr: expectedRefundDueIdr,
    }),
  });
}
