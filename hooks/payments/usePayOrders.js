import { useState } from "react";
import { useTranslation } from "react-i18next";
import { recordPayment, settleOrders } from "../../data/payments/commands.js";
import { sumBy } from "../../domain/collections.js";
import { DEPOSIT_METHOD } from "../../domain/payments/payment.js";
import { sumBalances } from "../../domain/receivables/receivables.js";
import { getOrderScope } from "../../domain/saves/pendingSave.js";
import { formatTenderMethods } from "../../utils/formatTenderMethods.js";
import { useRecoverableMutation } from "../saves/useRecoverableMutation.js";

/** Pays one customer's `orders`: `run({ sessionId, tenders, surplusToDeposit })`. */
export function usePayOrders(orders, options) {
  const { t } = useTranslation();
  const [isLastSettlement, setIsLastSettlement] = useState(false);
  const [{ id: orderId, code, customerName }] = orders;
  const orderIds = orders.map(({ id }) => id);
  const expectedBalanceIdr = sumBalances(orders);

  function describeInput(_, tenders) {
    const subject = `${customerName} · ${formatTenderMethods(t, tenders)}`;
    const amountIdr = Math.min(
      sumBy(tenders, ({ tenderedIdr }) => tenderedIdr),
      expectedBalanceIdr,
    );
    return orders.length > 1
      ? { subject: `${subject} · ${orders.map((order) => order.code).join(", ")}`, amountIdr }
      : { subject, amountIdr, code };
  }

  const mutationOptions = { ...options, scopes: orderIds.map(getOrderScope), describeInput };
  const payment = useRecoverableMutation(recordPayment, mutationOptions);
  const settlement = useRecoverableMutation(settleOrders, mutationOptions);

  // Rules can check one ordinary tender on one order. The server records everything else.
  function submitTenders({ sessionId, tenders, surplusToDeposit }) {
    const changesDeposit = surplusToDeposit || tenders[0].method === DEPOSIT_METHOD;
    const isSettlement = orders.length > 1 || tenders.length > 1 || changesDeposit;
    setIsLastSettlement(isSettlement);
    return isSettlement
      ? settlement.run(
          { orderIds, sessionId, tenders, surplusToDeposit, expectedBalanceIdr },
          tenders,
        )
      : payment.run({ orderId, sessionId, ...tenders[0], expectedBalanceIdr }, tenders);
  }

  return { ...(isLastSettlement ? settlement : payment), run: submitTenders };
}
