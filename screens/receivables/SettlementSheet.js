import { useState } from "react";
import { useTranslation } from "react-i18next";
import { sumBalances } from "../../domain/receivables/receivables.js";
import { usePayOrders } from "../../hooks/payments/usePayOrders.js";
import BalanceBanner from "../payments/BalanceBanner.js";
import PaymentResultSheet from "../payments/PaymentResultSheet.js";
import PaymentSheet from "../payments/PaymentSheet.js";
import AllocationPreview from "./AllocationPreview.js";

/**
 * Takes one tender for `selectedOrders`, which keep their balances from when the sheet opened, so
 * that the preview is stable during the save. `unpaidOrders` are the live records.
 */
export default function SettlementSheet({ customer, selectedOrders, unpaidOrders, onClose }) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);
  const orders = selectedOrders.map(
    (order) => unpaidOrders.find(({ id }) => id === order.id) ?? { ...order, balanceIdr: 0 },
  );
  const payOrders = usePayOrders(orders, { onSuccess: (newResult) => setResult(newResult) });

  if (result) {
    return (
      <PaymentResultSheet result={result} message={customer.name} onClose={onClose}>
        <BalanceBanner balanceIdr={customer.balanceIdr} />
      </PaymentResultSheet>
    );
  }

  return (
    <PaymentSheet
      balanceIdr={sumBalances(selectedOrders)}
      branchId={selectedOrders[0].branchId}
      mutation={payOrders}
      submitLabel={t("receivables.record")}
      renderPreview={(amountIdr) => (
        <AllocationPreview orders={selectedOrders} amountIdr={amountIdr} />
      )}
      onSubmit={payOrders.run}
      onClose={onClose}
    />
  );
}
