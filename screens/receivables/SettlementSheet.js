import { useState } from "react";
import { useTranslation } from "react-i18next";
import { sumBalances } from "../../domain/receivables/receivables.js";
import { usePayOrders } from "../../hooks/payments/usePayOrders.js";
import { useFrozenValue } from "../../hooks/useFrozenValue.js";
import BalanceBanner from "../payments/BalanceBanner.js";
import PaymentResultSheet from "../payments/PaymentResultSheet.js";
import PaymentSheet from "../payments/PaymentSheet.js";
import AllocationPreview from "./AllocationPreview.js";

/** Takes a payment for `selectedOrders`, whose balances follow the live `unpaidOrders`. */
export default function SettlementSheet({ customer, selectedOrders, unpaidOrders, onClose }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);
  const liveOrders = selectedOrders.map(
    (order) => unpaidOrders.find(({ id }) => id === order.id) ?? { ...order, balanceIdr: 0 },
  );
  const payOrders = usePayOrders(liveOrders, { onSuccess: (newResult) => setResult(newResult) });
  const orders = useFrozenValue(liveOrders, payOrders.isPending);

  if (result) {
    return (
      <PaymentResultSheet result={result} message={customer.name} onClose={onClose}>
        <BalanceBanner balanceIdr={customer.balanceIdr} />
      </PaymentResultSheet>
    );
  }

  return (
    <PaymentSheet
      balanceIdr={sumBalances(orders)}
      branchId={selectedOrders[0].branchId}
      customerId={customer.id}
      mutation={payOrders}
      submitLabel={t("receivables.record")}
      renderPreview={(amountIdr) => <AllocationPreview orders={orders} amountIdr={amountIdr} />}
      onSubmit={payOrders.run}
      onClose={onClose}
    />
  );
}
