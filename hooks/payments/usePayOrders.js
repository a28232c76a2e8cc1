import { useTranslation } from "react-i18next";
import { recordPayment, settleOrders } from "../../data/payments/commands.js";
import { sumBalances } from "../../domain/receivables/receivables.js";
import { getOrderScope } from "../../domain/saves/pendingSave.js";
import { useRecoverableMutation } from "../saves/useRecoverableMutation.js";

/** Pays one customer's `orders` with one tender: `run({ sessionId, method, tenderedIdr })`. */
export function usePayOrders(orders, options) {
  const { t } = useTranslation();
  const [{ id: orderId, code, customerName }] = orders;
  const orderIds = orders.map(({ id }) => id);
  const balanceIdr = sumBalances(orders);
  const isSettlement = orders.length > 1;

  function describeInput(_, { method, tenderedIdr }) {
    const subject = `${customerName} · ${t(`paymentMethods.${method}`)}`;
    const amountIdr = Math.min(tenderedIdr, balanceIdr);
    return isSettlement
      ? { subject: `${subject} · ${orders.map((order) => order.code).join(", ")}`, amountIdr }
      : { subject, amountIdr, code };
  }

  const mutation = useRecoverableMutation(isSettlement ? settleOrders : recordPayment, {
    ...options,
    scopes: orderIds.map(getOrderScope),
    describeInput,
  });

  function submitTender({ sessionId, ...tender }) {
    const input = isSettlement
      ? { orderIds, sessionId, tenders: [tender], expectedBalanceIdr: balanceIdr }
      : { orderId, sessionId, ...tender };
    return mutation.run(input, tender);
  }

  return { ...mutation, run: submitTender };
}
