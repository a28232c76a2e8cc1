import { useTranslation } from "react-i18next";
import { createOrder } from "../../data/orders/commands.js";
import { getSaveReference } from "../../data/saves/saveRecords.js";
import { formatLineSummary } from "../../utils/orderDisplay.js";
import { useRecoverableMutation } from "../useRecoverableMutation.js";

export function useCreateOrder(options) {
  const { t } = useTranslation();

  function describeInput({ input, customerName, lines }) {
    const [tender] = input.tenders;
    const paymentText = tender ? t(`paymentMethods.${tender.method}`) : t("orders.form.payLater");
    return {
      title: customerName,
      subtitle: `${formatLineSummary(lines)} · ${paymentText}`,
      amountIdr: input.expectedTotalIdr,
    };
  }

  return useRecoverableMutation((client, { input }) => createOrder(client, input), {
    ...options,
    scope: "orders",
    getReference: (client, { input }) => getSaveReference(client, input.saveId),
    describeInput,
  });
}
