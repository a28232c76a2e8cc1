import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import SuccessHeader from "../../components/SuccessHeader.js";
import { formatRupiah } from "../../domain/money.js";
import { sumBalances } from "../../domain/receivables.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { usePayOrders } from "../../hooks/useReceivables.js";
import BalanceBanner from "../payments/BalanceBanner.js";
import ChangeBanner from "../payments/ChangeBanner.js";
import PaymentSheet from "../payments/PaymentSheet.js";
import AllocationPreview from "./AllocationPreview.js";

/**
 * Takes one tender for `selectedOrders`, which keep their balances from when the sheet opened, so
 * that an interrupted settlement resumes with the same amount. `unpaidOrders` are the live records.
 */
export default function SettlementSheet({ customer, selectedOrders, unpaidOrders, onClose }) {
  const { t } = useTranslation();
  const settlementId = useDocumentId();
  const [result, setResult] = useState(null);
  const payOrders = usePayOrders({ onSuccess: (paymentResult) => setResult(paymentResult) });
  const orderIds = selectedOrders.map(({ id }) => id);

  if (result) {
    return (
      <Sheet
        title={t("receivables.recorded")}
        footer={<Button label={t("common.done")} onPress={onClose} />}
        onClose={onClose}
      >
        <SuccessHeader title={formatRupiah(result.amountIdr)} message={customer.name} />
        <ChangeBanner changeIdr={result.changeIdr} />
        <BalanceBanner balanceIdr={customer.balanceIdr} />
      </Sheet>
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
      onSubmit={(tender) => payOrders.run({ settlementId, orderIds, unpaidOrders, tender })}
      onClose={onClose}
    />
  );
}
